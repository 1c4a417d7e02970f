import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import type { z } from 'zod';

import { accountError } from 'domain/account/errors';
import type { registerRequest, verifyRequest } from 'domain/account/requests';
import { type DataContext, fromNow, type ServerContext } from 'server/context';
import { inTransaction } from 'server/db/database';
import { invalid } from 'server/http/refusal';
import { LIFETIMES } from 'server/limits';

import { closeInvite, findInvite } from './invites';
import { alreadyRegisteredMail, noAccountMail, verificationMail } from './mails';
import { digest, hashPassword, isPassword, randomSixDigits } from './secrets';
import { type Issued, issueTokens } from './signIns';
import { registrations } from './tables';
import { createUser, findUser } from './users';

type Registration = typeof registrations.$inferSelect;

const INVITE_GONE = accountError('inviteGone');

/** Each costs a password check, so only so many of an address's attempts are tried. */
const LATEST_ATTEMPTS = 5;

function attemptsOf({ database, clock }: DataContext, email: string, ...conditions: SQL[]) {
    const { email: address, expiresAt } = registrations;
    return database
        .select()
        .from(registrations)
        .where(and(eq(address, email), gt(expiresAt, clock.now()), ...conditions))
        .orderBy(desc(expiresAt))
        .limit(LATEST_ATTEMPTS);
}

async function madeWith(
    password: string,
    among: Registration[],
): Promise<Registration | undefined> {
    for (const attempt of among) {
        if (await isPassword(password, attempt.passwordHash)) return attempt;
    }
}

async function mailCode(
    context: ServerContext,
    email: string,
    code: string,
    letter = verificationMail,
): Promise<void> {
    const { database, mailer, settings } = context;
    const write = (await findUser(database, email)) ? alreadyRegisteredMail : letter;
    await mailer.send(write(settings, email, code));
}

/** The attempt is kept for a taken address too, so that what follows looks the same for both. */
export async function register(
    context: ServerContext,
    { email, password, role, displayName, inviteCode }: z.output<typeof registerRequest>,
): Promise<void> {
    const { database, clock } = context;
    const isProfessional = role === 'professional';
    const invite = isProfessional ? await findInvite(context, inviteCode ?? '') : undefined;
    if (isProfessional && !invite) throw invalid('inviteCode', INVITE_GONE);

    const code = randomSixDigits();
    await database.insert(registrations).values({
        email,
        role,
        // A patient confirms a professional by name, so there has to be one to show.
        displayName: displayName || (isProfessional ? email.slice(0, 100) : ''),
        passwordHash: await hashPassword(password),
        inviteId: invite?.id,
        codeHash: digest(code),
        codeExpiresAt: fromNow(clock, LIFETIMES.mailedCode),
        expiresAt: fromNow(clock, LIFETIMES.registration),
    });
    await mailCode(context, email, code);
}

export async function resendCode(
    context: ServerContext,
    email: string,
    letter = verificationMail,
): Promise<void> {
    const { database, clock, mailer, settings } = context;
    const waiting = await attemptsOf(context, email);
    if (!waiting.length && !(await findUser(database, email))) {
        await mailer.send(noAccountMail(settings, email));
        return;
    }
    // Mailed first: if that fails, the code that they may already have stays good.
    const code = randomSixDigits();
    await mailCode(context, email, code, letter);
    await database
        .update(registrations)
        .set({ codeHash: digest(code), codeExpiresAt: fromNow(clock, LIFETIMES.mailedCode) })
        .where(eq(registrations.email, email));
}

export async function awaitsCode(
    context: DataContext,
    email: string,
    password: string,
): Promise<boolean> {
    return Boolean(await madeWith(password, await attemptsOf(context, email)));
}

/** The attempts that this code is good for, latest first. */
async function registrationsWithCode(
    context: DataContext,
    email: string,
    code: string,
): Promise<[Registration, ...Registration[]]> {
    const { codeHash, codeExpiresAt } = registrations;
    const isFresh = gt(codeExpiresAt, context.clock.now());
    const [latest, ...earlier] = await attemptsOf(
        context,
        email,
        eq(codeHash, digest(code)),
        isFresh,
    );
    if (!latest) throw invalid('code', accountError('wrongCode'));
    return [latest, ...earlier];
}

function complete({ database: pool, clock }: DataContext, attempt: Registration): Promise<Issued> {
    const now = clock.now();
    return inTransaction(pool, async (database) => {
        if (attempt.inviteId && !(await closeInvite(database, attempt.inviteId, now))) {
            throw invalid('inviteCode', INVITE_GONE);
        }
        await database.delete(registrations).where(eq(registrations.email, attempt.email));
        return issueTokens({ database, clock }, await createUser(database, attempt, now));
    });
}

export async function verifyEmail(
    context: DataContext,
    { email, code, password }: z.output<typeof verifyRequest>,
): Promise<Issued> {
    const attempt = await madeWith(password, await registrationsWithCode(context, email, code));
    if (!attempt) throw invalid('password', accountError('registeredPassword'));
    return complete(context, attempt);
}

/** For someone who forgot their password before verifying. Whoever chose the old one gains nothing. */
export async function verifyWithNewPassword(
    context: DataContext,
    { email, code, passwordHash }: { email: string; code: string; passwordHash: string },
): Promise<Issued> {
    const [latest] = await registrationsWithCode(context, email, code);
    return complete(context, { ...latest, passwordHash });
}
