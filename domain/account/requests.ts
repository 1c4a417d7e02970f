import { z } from 'zod';

import { inputError } from 'domain/input/errors';
import { requiredText, text } from 'domain/input/fields';

import { accountError } from './errors';

const EMAIL = accountError('email');

export const emailAddress = z
    .string(EMAIL)
    .trim()
    .toLowerCase()
    .max(254, EMAIL)
    .pipe(z.email(EMAIL));

export const SHORTEST_PASSWORD = 10;

const anyPassword = z
    .string(accountError('password'))
    .max(200, inputError('tooLong', { max: 200 }));
const password = anyPassword.min(1, accountError('password'));
const newPassword = anyPassword.min(
    SHORTEST_PASSWORD,
    accountError('shortPassword', { min: SHORTEST_PASSWORD }),
);

/** A code as people copy it: in either case, with or without its spaces and dashes. */
export function typedCode(whenWrong: string): z.ZodString {
    return z
        .string(whenWrong)
        .overwrite((typed) => typed.replace(/[^\p{L}\p{N}]/gu, '').toUpperCase())
        .max(40, whenWrong);
}

const SIX_DIGITS = accountError('code');
const mailedCode = typedCode(SIX_DIGITS).regex(/^\d{6}$/, SIX_DIGITS);

const INVITE_CODE = accountError('inviteCode');

export const registerRequest = z
    .object({
        email: emailAddress,
        password: newPassword,
        role: z.enum(['patient', 'professional'], accountError('role')),
        displayName: text(100).nullish(),
        inviteCode: typedCode(INVITE_CODE).nullish(),
    })
    .refine(({ role, inviteCode }) => role === 'patient' || inviteCode, {
        path: ['inviteCode'],
        error: INVITE_CODE,
    });

/** Asks for a mail: another verification code, or a code to reset the password. */
export const emailRequest = z.object({ email: emailAddress });

/** The password is the one given when registering, so that nobody can claim another's address. */
export const verifyRequest = z.object({ email: emailAddress, code: mailedCode, password });

export const signInRequest = z.object({ email: emailAddress, password });

export const resetPasswordRequest = z.object({
    email: emailAddress,
    code: mailedCode,
    password: newPassword,
});

export const changePasswordRequest = z.object({ currentPassword: password, newPassword });

export const renameRequest = z.object({ displayName: requiredText(100, accountError('name')) });

export const deleteAccountRequest = z.object({ password });
