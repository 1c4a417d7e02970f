import { z } from 'zod';

import { text } from 'domain/input/fields';
import type { Label, LabelFacts } from 'domain/labels/label';
import { LONGEST_QUERY } from 'domain/labels/query';
import { bestMatches } from 'domain/labels/search';
import type { DataContext } from 'server/context';
import type { Api } from 'server/http/api';
import { notFound } from 'server/http/refusal';

import { bundled } from './bundled/bundled';
import { readImported, searchImported } from './imported/readImported';
import { findPicture, withPictures } from './pictures';

function factsOf(label: Label): LabelFacts {
    const { origin, sections, imageUrls, pictures, officialUrl, ...facts } = label;
    return facts;
}

export function labelRoutes(api: Api, { database }: DataContext): void {
    api.get('/labels', {
        schema: {
            summary: 'The labels that best match a name',
            querystring: z.object({ q: text(LONGEST_QUERY).default('') }),
        },
        handler: async ({ query: { q } }) => {
            const matches = bestMatches(bundled.search(q), await searchImported(database, q));
            return withPictures(
                database,
                matches.map(({ label }) => label),
            );
        },
    });

    api.get('/labels/catalogue', {
        schema: { summary: 'What a device needs to search and check the bundled labels offline' },
        handler: () => ({ labels: bundled.labels.map(factsOf) }),
    });

    api.get('/labels/:labelSetId', {
        schema: { summary: 'One whole label', params: z.object({ labelSetId: z.string() }) },
        handler: async ({ params: { labelSetId } }) => {
            const label =
                bundled.find(labelSetId) ?? (await readImported(database, [labelSetId]))[0];
            if (!label) throw notFound('There is no such label.');
            return (await withPictures(database, [label]))[0];
        },
    });

    api.get('/labels/pictures/:name', {
        schema: { summary: 'A picture of a label', params: z.object({ name: text(100) }) },
        handler: async ({ params: { name } }, reply) => {
            const file = await findPicture(database, name);
            if (!file) throw notFound('There is no such picture.');
            return reply.type(file.mediaType).send(file.bytes);
        },
    });
}
