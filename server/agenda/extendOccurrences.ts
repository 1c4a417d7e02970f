import { and, eq, lte, sql } from 'drizzle-orm';

import { DAY } from 'domain/time/units';
import type { DataContext } from 'server/context';
import { type LockedFolder, withFolder } from 'server/records/folder';

import { AHEAD, generate } from './generate';
import { agendaRolls } from './tables';

/** Notes that some of a patient's plan has been generated only as far ahead as from now. */
export async function noteGenerated({ database, patientId, now }: LockedFolder): Promise<void> {
    await database
        .insert(agendaRolls)
        .values({ patientId, rolledAt: now })
        .onConflictDoUpdate({
            target: agendaRolls.patientId,
            set: { rolledAt: now },
            setWhere: sql`${agendaRolls.rolledAt} > excluded.rolled_at`,
        });
}

/** Adds the days that have come into view for each patient who has had none added within `age`. */
export async function extendOccurrences(context: DataContext, age = DAY): Promise<void> {
    const isBehind = lte(agendaRolls.rolledAt, new Date(context.clock.now().getTime() - age));
    const behind = await context.database.select().from(agendaRolls).where(isBehind);
    const failures: unknown[] = [];
    for (const { patientId, rolledAt } of behind) {
        await withFolder(context, patientId, async (folder) => {
            // Asked again under the lock, since another server process may have got here first.
            const { rowCount } = await folder.database
                .update(agendaRolls)
                .set({ rolledAt: folder.now })
                .where(and(eq(agendaRolls.patientId, patientId), isBehind));
            if (rowCount) await generate(folder, { since: rolledAt.getTime() + AHEAD });
        }).catch((error: unknown) => failures.push(error));
    }
    if (failures.length) throw new AggregateError(failures, 'Some agendas were not extended');
}
