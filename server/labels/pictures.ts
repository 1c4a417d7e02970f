import { eq, sql } from 'drizzle-orm';

import type { Label, LabelPicture } from 'domain/labels/label';
import { prepared, type Queries } from 'server/db/database';

import { pictureUrl } from './addresses';
import { drawings } from './bundled/bundled';
import { ingredientKeys } from './ingredients';
import type { PictureFile } from './pictureFile';
import { labelPictureFiles, labelPictures } from './tables';

/** A phone downloads all of a label's pictures, and a pack picture can weigh a megabyte. */
const MOST_PHOTOS = 30;
const MOST_PACK_PICTURES = 8;

type PictureRow = typeof labelPictures.$inferSelect;

export async function storePicture(
    database: Queries,
    file: PictureFile,
    use: Omit<PictureRow, 'name'>,
): Promise<void> {
    await database.insert(labelPictureFiles).values(file).onConflictDoNothing();
    await database
        .insert(labelPictures)
        .values({ ...use, name: file.name })
        .onConflictDoUpdate({ target: [labelPictures.subject, labelPictures.name], set: use });
}

export async function findPicture(
    database: Queries,
    name: string,
): Promise<PictureFile | undefined> {
    const stored = database
        .select()
        .from(labelPictureFiles)
        .where(eq(labelPictureFiles.name, name));
    return drawings.get(name) ?? (await stored)[0];
}

const picturesOf = prepared((database) =>
    database
        .select()
        .from(labelPictures)
        .where(sql`${labelPictures.subject} = ANY(${sql.placeholder('subjects')})`)
        // A caption starts with the strength. One of each comes before a second of any.
        .orderBy(
            sql`row_number() OVER (PARTITION BY subject, split_part(caption, ' ', 1) ORDER BY name)`,
            labelPictures.caption,
        )
        .prepare('label pictures'),
);

const shown = ({ name, kind, caption }: PictureRow): LabelPicture => ({
    url: pictureUrl(name),
    kind,
    caption,
});

/** Puts the photos and pack pictures that the clinic has imported before each label's own. */
export async function withPictures(database: Queries, labels: Label[]): Promise<Label[]> {
    if (!labels.length) return [];
    const keys = labels.map(({ ingredients }) => ingredientKeys(ingredients));
    const subjects = [...keys.flat(), ...labels.map(({ labelSetId }) => labelSetId)];
    const rows = await picturesOf(database).execute({ subjects });
    const of = (kind: LabelPicture['kind'], own: string[]): LabelPicture[] =>
        rows.filter((row) => row.kind === kind && own.includes(row.subject)).map(shown);

    return labels.map((label, at) => {
        const pictures = [
            ...of('pack', [label.labelSetId]).slice(0, MOST_PACK_PICTURES),
            ...of('pill', keys[at] ?? []).slice(0, MOST_PHOTOS),
            ...label.pictures,
        ];
        return { ...label, pictures, imageUrls: pictures.map(({ url }) => url) };
    });
}
