import type { SignIn } from 'domain/account/user';
import type { Actor } from 'domain/records/recordType';

/** Stored as one value, so that a token can never end up beside another account's user. */
export interface SavedSignIn extends Omit<SignIn, 'accessToken'> {
    /** Signed out on this device, and kept only until the server has been told. */
    leaving?: boolean;
}

export interface Credentials {
    /** The refresh token stays in an HttpOnly cookie, out of the app's reach. */
    usesCookie: boolean;
    load: () => Promise<SavedSignIn | null>;
    save: (signIn: SavedSignIn | null) => Promise<void>;
    /** The accounts whose sign-in has ended and whose records are still on this device. */
    loadKept: () => Promise<Actor[]>;
    saveKept: (owners: Actor[]) => Promise<void>;
}
