import swagger from '@fastify/swagger';
import fastify from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { recordType, TYPE_NAMES } from 'domain/records/registry';
import { MODULES } from 'server/modules';
import type { ServerContext } from 'server/context';
import { serveApi } from 'server/http/api';

import { version } from '../../package.json';

const refusal = z.object({
    message: z.string().describe('A sentence fit to show'),
    field: z.string().optional().describe('What a 422 is about'),
    code: z.string().optional(),
});

const REFUSED = {
    description: 'A refusal',
    content: { 'application/json': { schema: { $ref: '#/components/schemas/refusal' } } },
};

/** The fields of each record type, under the type's name. */
function namedSchemas(): Record<string, object> {
    const named = TYPE_NAMES.map((name) => [name, recordType(name).fields] as const);
    return Object.fromEntries(
        [['refusal', refusal] as const, ...named].map(([name, schema]) => {
            const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input' });
            return [name, described];
        }),
    );
}

/** zod spells out each format as a long pattern, and bounds each integer by what a double holds. */
function withoutNoise(this: { format?: string }, key: string, value: unknown): unknown {
    const isWidestBound = typeof value === 'number' && Math.abs(value) === Number.MAX_SAFE_INTEGER;
    return isWidestBound || (key === 'pattern' && this.format) ? undefined : value;
}

/** The OpenAPI document as JSON, from the routes' own schemas. */
export async function describeApi(): Promise<string> {
    const app = fastify();
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: {
                title: 'Mendbeat',
                version,
                description: 'See api.md for sync and the socket.',
            },
            security: [{ accessToken: [] }],
            components: {
                securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
                schemas: namedSchemas(),
            },
        },
        transform: (input) => {
            const { url, schema } = jsonSchemaTransform(input);
            const { access } = input.route.config ?? {};
            const who =
                access === 'anyone'
                    ? { security: [] }
                    : { description: access && `For a ${access}.` };
            return { url, schema: { ...schema, ...who } };
        },
    });
    // No request is served, so the routes need no database, mailer or clock.
    await app.register((api) => serveApi(api, {} as ServerContext, MODULES), {
        prefix: '/api',
    });
    await app.ready();

    const document = app.swagger();
    for (const path of Object.values(document.paths ?? {}) as Record<
        string,
        { responses: object }
    >[]) {
        for (const { responses } of Object.values(path))
            Object.assign(responses, { default: REFUSED });
    }
    return JSON.stringify(document, withoutNoise);
}
