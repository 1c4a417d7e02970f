import { File, Paths } from 'expo-file-system';

import type { Actor } from 'domain/records/recordType';

import { keychain } from '../keychain';
import type { Credentials, SavedSignIn } from './credentials';

const NAME = 'sign-in';
const KEPT = 'kept-copies';

/** An iPhone keeps the keychain when the app is deleted. This empty file goes with the app. */
const installMark = (): File => new File(Paths.document, 'installed');

export const savedCredentials: Credentials = {
    usesCookie: false,
    load: async () => {
        const saved = JSON.parse((await keychain.read(NAME)) ?? 'null') as SavedSignIn | null;
        // Whoever installs the app again may be someone else, so a sign-in left behind is ended.
        return saved && !installMark().exists ? { ...saved, leaving: true } : saved;
    },
    save: async (signIn) => {
        if (!installMark().exists) {
            await keychain.write(KEPT, '[]');
            installMark().create();
        }
        await keychain.write(NAME, JSON.stringify(signIn));
    },
    loadKept: async () =>
        JSON.parse((installMark().exists && (await keychain.read(KEPT))) || '[]') as Actor[],
    saveKept: (owners) => keychain.write(KEPT, JSON.stringify(owners)),
};
