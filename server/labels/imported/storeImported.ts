import { eq, lte, notExists, sql } from 'drizzle-orm';

import { SECTION_NAMES } from 'domain/labels/label';
import { phraseOf } from 'domain/labels/words';
import { type Database, inTransaction } from 'server/db/database';

import type { SplDocument } from '../import/splDocument';
import type { PictureFile } from '../pictureFile';
import { storePicture } from '../pictures';
import { importedLabels, labelPictureFiles, labelPictures, labelProducts } from '../tables';
import { searchKeys } from './searchKeys';

/** Well within what an index entry can hold. */
const LONGEST_PRODUCT = 500;

interface Rows {
    label: typeof importedLabels.$inferInsert;
    product: typeof labelProducts.$inferInsert;
}

export function rowsOf({ setId, version, facts, sections }: SplDocument): Rows {
    const { title, names, forms, substances, strengths } = facts;
    const bases = substances.map(({ base }) => base).sort();
    const product = phraseOf([title, ...forms, ...bases].join(' ')).slice(0, LONGEST_PRODUCT);
    const openings = { ...sections };
    for (const name of SECTION_NAMES) openings[name] = sections[name].slice(0, 1);
    return {
        label: {
            setId,
            version,
            product,
            strengthCount: strengths.length,
            facts,
            openings,
            sections,
        },
        product: { product, searchKeys: searchKeys([title, ...names]) },
    };
}

/** Stores a label with its pack pictures, unless a later version of it is there already. */
export function storeImported(
    database: Database,
    document: SplDocument,
    pictures: PictureFile[],
): Promise<void> {
    const { label, product } = rowsOf(document);
    const subject = label.setId;
    return inTransaction(database, async (transaction) => {
        const { rowCount } = await transaction
            .insert(importedLabels)
            .values(label)
            .onConflictDoUpdate({
                target: importedLabels.setId,
                set: label,
                setWhere: lte(importedLabels.version, label.version),
            });
        if (!rowCount) return;
        await transaction.insert(labelProducts).values(product).onConflictDoNothing();

        // A copy of the document that came without its pictures leaves those that are there.
        if (!pictures.length) return;
        await transaction.delete(labelPictures).where(eq(labelPictures.subject, subject));
        for (const file of pictures) {
            await storePicture(transaction, file, {
                subject,
                kind: 'pack',
                caption: label.facts.maker,
            });
        }
    });
}

/** Removes what newer versions have left behind, and tells the planner how the tables have grown. */
export async function tidyImported(database: Database): Promise<void> {
    const labels = database
        .select()
        .from(importedLabels)
        .where(eq(importedLabels.product, labelProducts.product));
    const uses = database
        .select()
        .from(labelPictures)
        .where(eq(labelPictures.name, labelPictureFiles.name));
    await database.delete(labelProducts).where(notExists(labels));
    await database.delete(labelPictureFiles).where(notExists(uses));
    await database.execute(sql`ANALYZE ${labelProducts}, ${importedLabels}, ${labelPictures}`);
}
