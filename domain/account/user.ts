import type { Role } from 'domain/records/recordType';

export interface User {
    id: string;
    role: Role;
    email: string;
    displayName: string;
    createdAt: string;
    /** A professional's code, which a patient types to grant them access. */
    careCode?: string;
}

/** What a device has to know about the clinic even while offline. */
export interface Clinic {
    emergencyNumber: string;
    /** The care team's own number, if the clinic gives one out. */
    phone?: string;
}

/** The reply to verifying, signing in and refreshing. */
export interface SignIn {
    accessToken: string;
    /** Absent for a browser, which gets it as an HttpOnly cookie. */
    refreshToken?: string;
    user: User;
    clinic: Clinic;
}

/** Sent with this header, a request gets and gives its refresh token as a cookie. */
export const COOKIE_HEADER = 'x-refresh-cookie';

/** The `code` of a refused refresh when the account is gone, which tells a device to wipe it. */
export const ACCOUNT_DELETED = 'account-deleted';

/** The `code` of a refused sign-in when the password is right and the mailed code is still due. */
export const EMAIL_UNVERIFIED = 'email-unverified';
