import { desc, eq, inArray, like, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Label } from 'domain/labels/label';
import { queryWords } from 'domain/labels/query';
import { type LabelMatch, MOST_MATCHES, searchLabels } from 'domain/labels/search';
import { prepared, type Queries } from 'server/db/database';

import { bundled } from '../bundled/bundled';
import { importedLabels, labelProducts } from '../tables';
import { importedLabel } from './importedLabel';
import { SHORTEST_KEY, slipKeys } from './searchKeys';

const { setId, facts, sections, openings } = importedLabels;

export async function readImported(database: Queries, labelSetIds: string[]): Promise<Label[]> {
    const setIds = labelSetIds.filter((id) => z.regexes.guid.test(id));
    if (!setIds.length) return [];
    const rows = await database
        .select({ setId, facts, sections })
        .from(importedLabels)
        .where(inArray(setId, setIds));
    return rows.map(importedLabel);
}

/** `@>` finds the products that have all of the keys, and `&&` those that have any. */
const productSearch = (operator: '@>' | '&&') =>
    prepared((database) => {
        const { product, searchKeys } = labelProducts;
        const found = database
            .select({ product })
            .from(labelProducts)
            .where(sql`${searchKeys} ${sql.raw(operator)} ${sql.placeholder('keys')}`)
            .orderBy(desc(like(product, sql.placeholder('start'))), sql`length(${product})`)
            .limit(MOST_MATCHES)
            .as('found');
        const fullest = database
            .select({ setId, facts, openings })
            .from(importedLabels)
            .where(eq(importedLabels.product, found.product))
            .orderBy(desc(importedLabels.strengthCount))
            .limit(1)
            .as('fullest');
        return database
            .select({ setId: fullest.setId, facts: fullest.facts, sections: fullest.openings })
            .from(found)
            .crossJoinLateral(fullest)
            .prepare(`label products ${operator}`);
    });

const withAllKeys = productSearch('@>');
const withAnyKey = productSearch('&&');

/** The labels found hold only the opening of each section. */
export async function searchImported(
    database: Queries,
    typed: string,
): Promise<LabelMatch<Label>[]> {
    const words = queryWords(typed).filter(({ length }) => length >= SHORTEST_KEY);
    if (!words.length) return [];
    const start = `${words[0]}%`;
    const sure = await withAllKeys(database).execute({ keys: words, start });
    const rows = sure.length
        ? sure
        : await withAnyKey(database).execute({ keys: words.flatMap(slipKeys), start });
    if (!rows.length) return [];
    return searchLabels(rows.map(importedLabel), typed, bundled.tellingWords(typed));
}
