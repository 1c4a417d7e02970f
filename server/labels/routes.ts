import { z } from 'zod';

import { text } from 'domain/input/fields';
import type { Label, LabelFacts } from 'domain/labels/label';
import { LONGEST_QUERY } from 'domain/labels/query';
import { bestMatches, MOST_MATCHES } from 'domain/labels/search';
import { distinct } from 'domain/labels/words';
import type { DataContext } from 'server/context';
import type { Api } from 'server/http/api';
import { notFound } from 'server/http/refusal';

import { bundled, bundledData } from './bundled/bundled';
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
            const imported = await searchImported(database, q);
            // A medicine that has no leaflet gives nothing here, but keeps its lookalikes away.
            const labels = bestMatches(bundled.search(q), imported).flatMap(
                (match) =>
                    bundled.find(match.label.labelSetId ?? '') ??
                    imported.find((one) => one === match)?.label ??
                    [],
            );
            return withPictures(database, distinct(labels).slice(0, MOST_MATCHES));
        },
    });

    api.get('/labels/catalogue', {
        schema: {
            summary: 'The bundled labels without their text, or the vocabulary and its rules',
            querystring: z.object({ shape: z.enum(['labels', 'vocabulary']).default('labels') }),
        },
        handler: ({ query: { shape } }) =>
            shape === 'vocabulary' ? bundledData : { labels: bundled.labels.map(factsOf) },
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
