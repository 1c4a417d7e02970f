import { opendir, readFile, realpath, stat } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';

import { type PictureFile, pictureFile } from '../pictureFile';
import { BadFile } from './outcome';

const MEGABYTE = 1024 * 1024;
const LARGEST_PICTURE_MB = 5;
const SIGNATURES = { jpg: 'ffd8ff', png: '89504e47' };

/** Paths relative to `root`, one at a time: a full release has too many to list first. */
export async function* filesUnder(root: string, folder = ''): AsyncGenerator<string> {
    for await (const entry of await opendir(join(root, folder))) {
        if (entry.name.startsWith('.')) continue;
        const path = join(folder, entry.name);
        if (entry.isDirectory()) yield* filesUnder(root, path);
        else yield path;
    }
}

/** Reads nothing outside `root`, wherever a document, an index or a link points. */
export async function readWithin(root: string, path: string, megabytes: number): Promise<Buffer> {
    try {
        const file = await realpath(resolve(root, path.replaceAll('\\', '/')));
        if (!file.startsWith(join(await realpath(root), sep))) {
            throw new BadFile('it is outside the folder');
        }
        if ((await stat(file)).size > megabytes * MEGABYTE) {
            throw new BadFile(`it is larger than ${megabytes} MB`);
        }
        return await readFile(file);
    } catch (error) {
        if (error instanceof BadFile) throw error;
        const { code } = error as NodeJS.ErrnoException;
        throw new BadFile(code === 'ENOENT' ? 'it is missing' : `it cannot be read (${code})`);
    }
}

export async function readPicture(root: string, path: string): Promise<PictureFile> {
    const bytes = await readWithin(root, path, LARGEST_PICTURE_MB);
    const start = bytes.toString('hex', 0, 4);
    if (start.startsWith(SIGNATURES.jpg)) return pictureFile(bytes, 'jpg');
    if (start.startsWith(SIGNATURES.png)) return pictureFile(bytes, 'png');
    throw new BadFile('it is not a JPEG or PNG picture');
}
