import { randomUUID } from 'node:crypto';

import { inArray, ne } from 'drizzle-orm';

import { deleteAccount } from 'server/account/closing';
import { invites, passwordResets, registrations, tokens, users } from 'server/account/tables';
import { saveLink } from 'server/care-links/links';
import type { DataContext } from 'server/context';
import { withFolder } from 'server/records/folder';
import { folders } from 'server/records/tables';

import { clinic } from './tables';

/**
 * A backup knows nothing of what was withdrawn after it, so all that gives access is withdrawn
 * again. The new epoch then has each patient's device send what it holds. Safe to run twice.
 */
export async function afterRestore(context: DataContext, deletedIds: string[] = []): Promise<void> {
    const { database, clock } = context;
    const deleted = await database.select().from(users).where(inArray(users.id, deletedIds));
    for (const user of deleted) await deleteAccount(context, user);

    for (const table of [tokens, passwordResets, registrations, invites])
        await database.delete(table);

    const shared = await database.select().from(folders).where(ne(folders.careTeam, []));
    for (const { patientId } of shared) {
        await withFolder(context, patientId, async (folder) => {
            for (const id of folder.careTeam) await saveLink(folder, id, { status: 'pending' }, id);
        });
    }
    await database.update(clinic).set({ epoch: randomUUID(), restoredAt: clock.now() });
}
