import { Directory, File, Paths } from 'expo-file-system';

import { excludeFromBackup } from './excludeFromBackup';
import type { PictureFiles } from './pictures';

// Not the cache directory, which the system may empty while the phone is offline.
const folderOf = (accountId: string): Directory =>
    new Directory(Paths.document, 'label-pictures', accountId);

/** Pictures give away the medicines, so their folder is kept out of backups whenever it is used. */
export const pictureFiles: PictureFiles = {
    async find(accountId, name) {
        const file = new File(folderOf(accountId), name);
        if (!file.exists) return null;
        await excludeFromBackup(folderOf(accountId).uri);
        return file.uri;
    },
    async keep(accountId, name, bytes) {
        const file = new File(folderOf(accountId), name);
        if (file.exists) return;
        // Written aside first, so that a full disk leaves no half picture to be found.
        const draft = new File(folderOf(accountId), 'draft');
        draft.create({ intermediates: true, overwrite: true });
        draft.write(new Uint8Array(bytes));
        draft.move(file);
        await excludeFromBackup(folderOf(accountId).uri);
    },
    erase: (accountId) =>
        Promise.resolve(folderOf(accountId)).then((folder) => {
            if (folder.exists) folder.delete();
        }),
};
