import type { Actor } from 'domain/records/recordType';

import type { Credentials, SavedSignIn } from './credentials';

const NAME = 'mendbeat-sign-in';
const KEPT = 'mendbeat-kept-copies';

export const savedCredentials: Credentials = {
    usesCookie: true,
    load: () =>
        Promise.resolve(JSON.parse(localStorage.getItem(NAME) ?? 'null') as SavedSignIn | null),
    save: (signIn) => Promise.resolve(localStorage.setItem(NAME, JSON.stringify(signIn))),
    loadKept: () => Promise.resolve(JSON.parse(localStorage.getItem(KEPT) ?? '[]') as Actor[]),
    saveKept: (owners) => Promise.resolve(localStorage.setItem(KEPT, JSON.stringify(owners))),
};
