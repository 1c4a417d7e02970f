import { eq, lte } from 'drizzle-orm';

import type { Profile } from 'domain/account/records';
import type { ServerModule } from 'server/module';

import { authRoutes } from './authRoutes';
import { accountCommands } from './commands';
import { meRoutes } from './meRoutes';
import { attempts, invites, passwordResets, registrations, tokens, users } from './tables';

export const accountModule: ServerModule = {
    routes(api, context) {
        authRoutes(api, context);
        meRoutes(api, context);
    },
    commands: accountCommands,

    async afterWrite({ database, patientId }, changes) {
        const profile = changes.find(({ type }) => type === 'profiles')?.record;
        const { displayName } = (profile ?? {}) as Partial<Profile>;
        if (!displayName) return;
        await database.update(users).set({ displayName }).where(eq(users.id, patientId));
    },

    async job({ database, clock }) {
        for (const table of [attempts, invites, passwordResets, registrations, tokens]) {
            await database.delete(table).where(lte(table.expiresAt, clock.now()));
        }
    },
};
