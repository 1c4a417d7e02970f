import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import { HOUR, SECOND } from 'domain/time/units';
import type { Settings } from 'server/settings';

const SELF = "'self'";
const NONE = "'none'";

/** Tells browsers what the portal may load, and that no other site may call the API. */
export async function setBrowserRules(
    app: FastifyInstance,
    { publicUrl }: Settings,
): Promise<void> {
    const { origin, protocol } = new URL(publicUrl);
    await app.register(helmet, {
        strictTransportSecurity: protocol === 'https:',
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: [SELF],
                // SQLite is WebAssembly.
                scriptSrc: [SELF, "'wasm-unsafe-eval'"],
                // react-native-web writes its styles into the page, as does the printed summary.
                styleSrc: [SELF, "'unsafe-inline'"],
                imgSrc: [SELF, 'data:', 'blob:'],
                fontSrc: [SELF, 'data:'],
                connectSrc: [SELF, origin.replace(/^http/, 'ws'), 'data:', 'blob:'],
                objectSrc: [NONE],
                baseUri: [NONE],
                formAction: [SELF],
                frameAncestors: [NONE],
            },
        },
    });
    await app.register(cors, {
        origin: [origin],
        credentials: true,
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        maxAge: (2 * HOUR) / SECOND,
    });
}
