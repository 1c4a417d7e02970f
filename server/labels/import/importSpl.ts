import { dirname, extname, join } from 'node:path';

import type { Database } from 'server/db/database';

import { storeImported, tidyImported } from '../imported/storeImported';
import type { PictureFile } from '../pictureFile';
import { filesUnder, readPicture, readWithin } from './files';
import { type Outcome, outcomeOf } from './outcome';
import { readSplDocument } from './splDocument';

const LARGEST_DOCUMENT_MB = 20;

async function importDocument(
    database: Database,
    root: string,
    path: string,
): Promise<string | void> {
    const bytes = await readWithin(root, path, LARGEST_DOCUMENT_MB);
    const document = readSplDocument(new TextDecoder().decode(bytes));
    const pictures: PictureFile[] = [];
    const faults: string[] = [];
    for (const name of document.packPictures) {
        await readPicture(root, join(dirname(path), name)).then(
            (picture) => pictures.push(picture),
            ({ message }: Error) => faults.push(`${name}: ${message}`),
        );
    }
    await storeImported(database, document, pictures);
    if (faults.length) return `imported without ${faults.length} of its pictures (${faults[0]})`;
}

/** One document at a time, each in its own transaction, so it can be stopped and run again. */
export async function* importSpl(database: Database, root: string): AsyncGenerator<Outcome> {
    for await (const path of filesUnder(root)) {
        const kind = extname(path).toLowerCase();
        if (kind === '.xml')
            yield await outcomeOf(path, () => importDocument(database, root, path));
        if (kind === '.zip') yield { source: path, problem: 'unzip it first' };
    }
    await tidyImported(database);
}
