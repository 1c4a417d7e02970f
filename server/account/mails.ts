import { MINUTE } from 'domain/time/units';
import { LIFETIMES } from 'server/limits';
import type { Mail } from 'server/mailer';
import type { Settings } from 'server/settings';

/*
 * Whoever asks for a mail gets one, whether or not the address has an account. Only its reader
 * learns which: the reply, the time it takes and the way it fails are the same.
 */

const CODE_LASTS = `The code and the link work for ${LIFETIMES.mailedCode / MINUTE} minutes.`;
const NOT_YOU = 'If you did not ask for this, you can ignore this e-mail.';

function letter(to: string, subject: string, ...paragraphs: string[]): Mail {
    return { to, subject, text: [...paragraphs, NOT_YOU].join('\n\n') };
}

function linkTo({ publicUrl }: Settings, page: string, email: string, code: string): string {
    return new URL(`${page}?${new URLSearchParams({ email, code }).toString()}`, publicUrl).href;
}

export function verificationMail(settings: Settings, email: string, code: string): Mail {
    return letter(
        email,
        'Confirm your e-mail address for Mendbeat',
        `Welcome to Mendbeat. Your code is ${code}`,
        `Type it in the app, or open this link:\n${linkTo(settings, '/verify', email, code)}`,
        CODE_LASTS,
    );
}

export function resetMail(settings: Settings, email: string, code: string): Mail {
    return letter(
        email,
        'Choose a new Mendbeat password',
        `Your code to choose a new password is ${code}`,
        `Type it in the app, or open this link:\n${linkTo(settings, '/reset-password', email, code)}`,
        `${CODE_LASTS} Do not give them to anyone, not even your care team.`,
    );
}

export function alreadyRegisteredMail({ publicUrl }: Settings, email: string): Mail {
    return letter(
        email,
        'You already have a Mendbeat account',
        'This address already has a Mendbeat account, so you need no code.',
        `Sign in with your password, in the app or at ${publicUrl}`,
        'If you have forgotten your password, you can choose a new one there.',
    );
}

export function noAccountMail({ publicUrl }: Settings, email: string): Mail {
    return letter(
        email,
        'This address has no Mendbeat account',
        'We were asked to send you a code, but this address has no Mendbeat account.',
        `You may have used another address. If not, create an account in the app or at ${publicUrl}`,
    );
}
