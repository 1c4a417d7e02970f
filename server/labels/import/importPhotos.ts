import { type Database, inTransaction } from 'server/db/database';

import { ingredientKey, ingredientsOf } from '../ingredients';
import { storePicture } from '../pictures';
import { readPicture, readWithin } from './files';
import { BadFile, type Outcome, outcomeOf } from './outcome';
import { describePhoto, type PhotoRow, readPhotoIndex } from './photoIndex';

const INDEX = 'index.csv';
const LARGEST_INDEX_MB = 50;
const LONGEST_NAME = 500;

async function importPhoto(database: Database, root: string, row: PhotoRow): Promise<void> {
    if (!row.file) throw new BadFile('it names no file');
    if (row.name && row.name.length > LONGEST_NAME) throw new BadFile('its name is too long');
    const { substances, caption } = describePhoto(row);
    const subject = ingredientKey(ingredientsOf(substances));
    const file = await readPicture(root, row.file);
    await inTransaction(database, (transaction) =>
        storePicture(transaction, file, { subject, kind: 'pill', caption }),
    );
}

/** A photo goes with every label of the same ingredients, also one that is imported later. */
export async function* importPhotos(database: Database, root: string): AsyncGenerator<Outcome> {
    const rows = await readWithin(root, INDEX, LARGEST_INDEX_MB)
        .then((bytes) => readPhotoIndex(new TextDecoder().decode(bytes)))
        .catch(({ message }: Error) => Promise.reject(new Error(`${INDEX}: ${message}.`)));

    for (const [index, row] of rows.entries()) {
        const source = row.file || `row ${index + 1}`;
        yield await outcomeOf(source, () => importPhoto(database, root, row));
    }
}
