import { readdirSync, readFileSync, rmSync } from 'node:fs';

import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { platformDocuments } from '../platformDocuments';

// The phone's cache is a temporary folder here.
jest.mock('expo-file-system', () => {
    const fs = jest.requireActual('node:fs');
    class Entry {
        constructor(...parts) {
            this.uri = parts.map((part) => part.uri ?? part).join('/');
        }
        get exists() {
            return fs.existsSync(this.uri);
        }
        create = () => fs.mkdirSync(this.uri);
        delete = () => fs.rmSync(this.uri, { recursive: true });
        move = (to) => fs.renameSync(this.uri, to.uri);
    }
    const cache = fs.mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/cache-`);
    return { Directory: Entry, File: Entry, Paths: { cache } };
});
jest.mock('expo-print', () => ({
    printToFileAsync: async ({ html }) => {
        await new Promise((resolve) => setTimeout(resolve, html.length));
        const uri = `${jest.requireMock('expo-file-system').Paths.cache}/${html.length}.pdf`;
        jest.requireActual('node:fs').writeFileSync(uri, html);
        return { uri };
    },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = () =>
    readdirSync(Paths.cache, { recursive: true }).filter((name) => name.endsWith('.pdf'));

afterAll(() => rmSync(Paths.cache, { recursive: true }));

test('a phone keeps only the PDF asked for last, shares it by name, and can erase it', async () => {
    const [, last] = await Promise.all([
        platformDocuments.prepare('a long summary that takes more time to print', 'year'),
        platformDocuments.prepare('a short one', 'week'),
    ]);
    expect(files()).toEqual(['documents/week.pdf']);
    expect(readFileSync(last.fileUri, 'utf8')).toBe('a short one');

    await last.shareOrPrint();
    expect(shareAsync).toHaveBeenCalledWith(
        last.fileUri,
        expect.objectContaining({ mimeType: 'application/pdf' }),
    );

    platformDocuments.erase();
    expect(files()).toEqual([]);
});
