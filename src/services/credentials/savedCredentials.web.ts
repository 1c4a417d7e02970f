import type { Credentials, SavedSignIn } from './credentials';

const NAME = 'mendbeat-sign-in';

export const savedCredentials: Credentials = {
    usesCookie: true,
    load: () =>
        Promise.resolve(JSON.parse(localStorage.getItem(NAME) ?? 'null') as SavedSignIn | null),
    save: (signIn) => Promise.resolve(localStorage.setItem(NAME, JSON.stringify(signIn))),
};
