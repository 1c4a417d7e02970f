import { and, eq, gt } from 'drizzle-orm';
import type { z } from 'zod';

import type { resetPasswordRequest, signInRequest } from 'domain/account/requests';
import { EMAIL_UNVERIFIED } from 'domain/account/user';
import { type DataContext, fromNow, type ServerContext } from 'server/context';
import { inTransaction, type Queries } from 'server/db/database';
import { Refusal } from 'server/http/refusal';
import { LIFETIMES } from 'server/limits';

import { forgetAttempts } from './attempts';
import type { Caller } from './caller';
import { resetMail } from './mails';
import { awaitsCode, resendCode, verifyWithNewPassword } from './registration';
import { digest, hashPassword, isPassword, randomSixDigits } from './secrets';
import { endSignIns, type Issued, issueTokens } from './signIns';
import { passwordResets, users } from './tables';
import { findUser } from './users';

const wrongPassword = () => new Refusal(401, 'The e-mail address or the password is not right.');

const unverified = () =>
    new Refusal(403, 'First enter the code that we e-mailed you.', { code: EMAIL_UNVERIFIED });

export async function signInWithPassword(
    context: DataContext,
    { email, password }: z.output<typeof signInRequest>,
): Promise<Issued> {
    const user = await findUser(context.database, email);
    if (!(await isPassword(password, user?.passwordHash)) || !user) {
        throw (await awaitsCode(context, email, password)) ? unverified() : wrongPassword();
    }
    return inTransaction(context.database, async (database) => {
        // A password that was replaced while it was being checked must not leave a sign-in behind.
        const unchanged = and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash));
        const [current] = await database.select().from(users).where(unchanged).for('share');
        if (!current) throw wrongPassword();
        return issueTokens({ database, clock: context.clock }, current);
    });
}

export async function mailResetCode(context: ServerContext, email: string): Promise<void> {
    const { database, clock, mailer, settings } = context;
    const user = await findUser(database, email);
    if (!user) return resendCode(context, email, resetMail);

    const code = randomSixDigits();
    const reset = { codeHash: digest(code), expiresAt: fromNow(clock, LIFETIMES.mailedCode) };
    // Together, so that the write adds no time by which to tell that the account exists.
    await Promise.all([
        mailer.send(resetMail(settings, email, code)),
        database
            .insert(passwordResets)
            .values({ userId: user.id, ...reset })
            .onConflictDoUpdate({ target: passwordResets.userId, set: reset }),
    ]);
}

/** Whoever knew the old password may be signed in, so every other device is signed out. */
async function replacePassword(
    database: Queries,
    userId: string,
    passwordHash: string,
    keptSignInId?: string,
): Promise<void> {
    await database.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await database.delete(passwordResets).where(eq(passwordResets.userId, userId));
    await endSignIns(database, userId, keptSignInId);
}

export async function resetPassword(
    context: DataContext,
    { email, code, password }: z.output<typeof resetPasswordRequest>,
): Promise<Issued> {
    const { clock } = context;
    const { userId, codeHash, expiresAt } = passwordResets;
    const passwordHash = await hashPassword(password);
    const issued = await inTransaction(context.database, async (database) => {
        const [found] = await database
            .select({ user: users })
            .from(users)
            .innerJoin(passwordResets, eq(userId, users.id))
            .where(
                and(eq(users.email, email), eq(codeHash, digest(code)), gt(expiresAt, clock.now())),
            )
            .for('no key update');
        if (!found) return undefined;

        await replacePassword(database, found.user.id, passwordHash);
        await forgetAttempts(database, email);
        return issueTokens({ database, clock }, found.user);
    });
    return issued ?? verifyWithNewPassword(context, { email, code, passwordHash });
}

export async function changePassword(
    context: DataContext,
    caller: Caller,
    password: string,
): Promise<void> {
    const passwordHash = await hashPassword(password);
    await inTransaction(context.database, (database) =>
        replacePassword(database, caller.id, passwordHash, caller.signInId),
    );
}
