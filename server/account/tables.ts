import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from 'server/db/columns';

const role = () => text({ enum: ['patient', 'professional'] }).notNull();
const owner = () => uuid().references(() => users.id, { onDelete: 'cascade' });

/** People whose address is verified. */
export const users = pgTable('users', {
    id: uuid().primaryKey(),
    role: role(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    passwordHash: text().notNull(),
    careCode: text().unique('users_care_code_unique'),
    createdAt: moment().notNull(),
    disabledAt: moment(),
});

export type UserRow = typeof users.$inferSelect;

/** See `userIds.ts`. */
export const idSeeds = pgTable('id_seeds', {
    bucket: smallint().primaryKey(),
    seed: uuid().notNull().defaultRandom(),
});

/** Unused invites for professionals. */
export const invites = pgTable('invites', {
    id: text().primaryKey(),
    codeHash: text().notNull().unique('invites_code_hash_unique'),
    note: text().notNull(),
    expiresAt: moment().notNull(),
});

/** Attempts to register. An address can have several, so that a stranger's spoils nobody's. */
export const registrations = pgTable(
    'registrations',
    {
        id: uuid().primaryKey().defaultRandom(),
        email: text().notNull(),
        role: role(),
        displayName: text().notNull(),
        passwordHash: text().notNull(),
        inviteId: text(),
        codeHash: text().notNull(),
        codeExpiresAt: moment().notNull(),
        expiresAt: moment().notNull(),
    },
    (table) => [index().on(table.email)],
);

export const passwordResets = pgTable('password_resets', {
    userId: owner().primaryKey(),
    codeHash: text().notNull(),
    expiresAt: moment().notNull(),
});

/** Each row is one reply's pair of tokens. The rows of one device share a `signInId`. */
export const tokens = pgTable(
    'tokens',
    {
        refreshHash: text().primaryKey(),
        accessHash: text().notNull().unique('tokens_access_hash_unique'),
        /** The refresh token that was exchanged for this pair. */
        parentHash: text(),
        signInId: uuid().notNull(),
        userId: owner().notNull(),
        accessExpiresAt: moment().notNull(),
        expiresAt: moment().notNull(),
    },
    (table) => [index().on(table.userId), index().on(table.signInId)],
);

/** Hashes of random tokens, tied to nobody: how a device learns that its account was deleted. */
export const orphanedTokens = pgTable('orphaned_tokens', { refreshHash: text().primaryKey() });

/** Hashes of deleted accounts' ids: how a device learns the same after its sign-in has ended. */
export const deletedAccounts = pgTable('deleted_accounts', { idHash: text().primaryKey() });

export const attempts = pgTable('attempts', {
    key: text().primaryKey(),
    count: smallint().notNull(),
    expiresAt: moment().notNull(),
});
