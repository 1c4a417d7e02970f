import type { Mail } from 'server/mailer';

/** A mail that is called for now. It names no patient, medicine or figure: e-mail is not private. */
export interface DueMail extends Mail {
    /** After this it is no longer due. */
    markSent: () => Promise<unknown>;
}
