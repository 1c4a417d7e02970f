import { join } from 'node:path';

import { z } from 'zod';

import type { WordList } from 'domain/labels/vocabulary';

import { listIn, readSections } from './readSections';

const listKind = z.enum(['salt', 'form', 'class', 'plain', 'joiner', 'misleading']);

export function readWordLists(): WordList[] {
    return readSections(join(__dirname, 'words.txt')).map(({ heading, lines }) => {
        const [kind, meant] = listIn(heading, ':');
        return {
            kind: listKind.parse(kind),
            meant: listIn(meant, ','),
            words: listIn(lines.join(), ','),
        };
    });
}
