import { readFileSync, rmSync } from 'node:fs';

import { File, Paths } from 'expo-file-system';
import files from 'react-native-blob-util';

import { pictureFiles } from '../pictureFiles';

// A temporary folder that, like a phone's, refuses to replace a file or to delete what is not there.
jest.mock('expo-file-system', () => {
    const fs = jest.requireActual('node:fs');
    const { dirname, join } = jest.requireActual('node:path');
    class Entry {
        constructor(...parts) {
            this.uri = join(...parts.map((part) => part.uri ?? part));
        }
        create({ intermediates, overwrite }) {
            if (intermediates) fs.mkdirSync(dirname(this.uri), { recursive: true });
            fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
        }
        write(bytes) {
            fs.writeFileSync(this.uri, bytes);
        }
        move(to) {
            fs.linkSync(this.uri, to.uri);
            this.delete();
            this.uri = to.uri;
        }
        delete() {
            fs.rmSync(this.uri, { recursive: true });
        }
        get exists() {
            return fs.existsSync(this.uri);
        }
    }
    const document = fs.mkdtempSync(join(jest.requireActual('node:os').tmpdir(), 'pictures-'));
    return { Directory: Entry, File: Entry, Paths: { document } };
});

jest.mock('../excludeFromBackup', () => jest.requireActual('../excludeFromBackup.ios'));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const keep = (accountId: string) =>
    pictureFiles.keep(accountId, 'pill.jpg', Uint8Array.of(255, 216, 0).buffer, 'image/jpeg');

const bytesKept = async (accountId: string) => {
    const uri = await pictureFiles.find(accountId, 'pill.jpg');
    return uri && [...readFileSync(uri)];
};

afterAll(() => rmSync(Paths.document, { recursive: true }));

test('a phone keeps each account’s pictures until that account’s are erased', async () => {
    await Promise.all([keep('a'), keep('a'), keep('b')]);
    expect(await bytesKept('a')).toEqual([255, 216, 0]);

    await Promise.all([pictureFiles.erase('a'), pictureFiles.erase('has-none')]);
    expect([await bytesKept('a'), await bytesKept('b')]).toEqual([null, [255, 216, 0]]);
});

test('a full disk leaves no half picture, and the next try works', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
        throw new Error('No space left');
    });
    await expect(keep('c')).rejects.toThrow('No space left');
    expect(await bytesKept('c')).toBeNull();

    await keep('c');
    expect(await bytesKept('c')).toEqual([255, 216, 0]);
});

test('an iPhone keeps pictures out of its backups, also those that are there already', async () => {
    const { excludeFromBackupKey } = files.ios;
    excludeFromBackupKey.mockClear();
    await keep('d');
    await pictureFiles.find('d', 'pill.jpg');
    const folder = [`${Paths.document}/label-pictures/d`];
    expect(excludeFromBackupKey.mock.calls).toEqual([folder, folder]);
});
