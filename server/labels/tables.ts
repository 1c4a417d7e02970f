import {
    customType,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core';

import type { LabelPicture, Sections } from 'domain/labels/label';

import type { SplFacts } from './import/splDocument';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** One row for all the repackagers' copies of a product, so that search offers it once. */
export const labelProducts = pgTable(
    'label_products',
    { product: text().primaryKey(), searchKeys: text().array().notNull() },
    (table) => [
        // A list of pending entries would speed up imports, but every search would have to read it.
        index('label_products_search').using('gin', table.searchKeys).with({ fastupdate: false }),
    ],
);

/** As the document has them. Classes and warnings are added on reading, so they never go stale. */
export const importedLabels = pgTable(
    'imported_labels',
    {
        setId: uuid().primaryKey(),
        version: integer().notNull(),
        product: text().notNull(),
        /** Of a product's copies, search offers the one with the most strengths. */
        strengthCount: integer().notNull(),
        facts: jsonb().$type<SplFacts>().notNull(),
        /** The first paragraph of each section. */
        openings: jsonb().$type<Sections>().notNull(),
        sections: jsonb().$type<Sections>().notNull(),
    },
    (table) => [index('imported_labels_product').on(table.product, table.strengthCount)],
);

export const labelPictureFiles = pgTable('label_picture_files', {
    name: text().primaryKey(),
    mediaType: text().notNull(),
    bytes: bytea().notNull(),
});

export const labelPictures = pgTable(
    'label_pictures',
    {
        /** A pack picture's set id, or the `ingredientKey` of a pill photo. */
        subject: text().notNull(),
        name: text()
            .notNull()
            .references(() => labelPictureFiles.name),
        kind: text().$type<LabelPicture['kind']>().notNull(),
        caption: text().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.subject, table.name] }),
        index('label_pictures_name').on(table.name),
    ],
);
