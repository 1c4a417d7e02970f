import { Directory, File, Paths } from 'expo-file-system';

import type { PictureFiles } from './pictures';

// Not the cache directory, which the system may empty while the phone is offline.
const folderOf = (accountId: string): Directory =>
    new Directory(Paths.document, 'label-pictures', accountId);

/** The file system's calls are synchronous; this turns what they throw into a rejection. */
const attempt = <Result>(work: () => Result): Promise<Result> => Promise.resolve().then(work);

export const pictureFiles: PictureFiles = {
    find: (accountId, name) =>
        attempt(() => {
            const file = new File(folderOf(accountId), name);
            return file.exists ? file.uri : null;
        }),
    keep: (accountId, name, bytes) =>
        attempt(() => {
            const file = new File(folderOf(accountId), name);
            if (file.exists) return;
            // Written aside first, so that a full disk leaves no half picture to be found.
            const draft = new File(folderOf(accountId), 'draft');
            draft.create({ intermediates: true, overwrite: true });
            draft.write(new Uint8Array(bytes));
            draft.move(file);
        }),
    erase: (accountId) =>
        attempt(() => {
            const folder = folderOf(accountId);
            if (folder.exists) folder.delete();
        }),
};
