import { hash as digestOf, randomBytes, randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

/** Without 0, 1, I, L and O, which people take for one another. */
const UNMISTAKABLE = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function randomToken(): string {
    return randomBytes(32).toString('base64url');
}

export function randomSixDigits(): string {
    return String(randomInt(1_000_000)).padStart(6, '0');
}

/** A code for one person to read out and another to type. */
export function randomCode(length: number): string {
    return Array.from({ length }, () => UNMISTAKABLE[randomInt(UNMISTAKABLE.length)]).join('');
}

/** `ABCD-EFGH` */
export function inFours(code: string): string {
    return code.replace(/.{4}(?=.)/g, '$&-');
}

export function digest(value: string): string {
    return digestOf('sha256', value, 'base64url');
}

/** Argon2id, at the library's cost. Keyboards encode accents differently, hence `normalize`. */
export function hashPassword(password: string): Promise<string> {
    return hash(password.normalize('NFKC'));
}

/** Takes as long without a hash, so that the time does not tell whether there is an account. */
export async function isPassword(password: string, passwordHash?: string): Promise<boolean> {
    if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
    await hashPassword(password);
    return false;
}
