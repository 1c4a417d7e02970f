import { keychain } from '../keychain';
import type { Credentials, SavedSignIn } from './credentials';

const NAME = 'sign-in';

export const savedCredentials: Credentials = {
    usesCookie: false,
    load: async () => JSON.parse((await keychain.read(NAME)) ?? 'null') as SavedSignIn | null,
    save: (signIn) => keychain.write(NAME, JSON.stringify(signIn)),
};
