import type { Command } from 'commander';
import { desc, eq, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import Papa from 'papaparse';

import { emailAddress } from 'domain/account/requests';
import { users } from 'server/account/tables';
import { findUser } from 'server/account/users';
import type { DataContext } from 'server/context';

import { folderReads } from './tables';

export function folderReadCommands(program: Command, { database }: DataContext): void {
    program
        .command('folder-reads')
        .description('list, as CSV, who opened a patient’s folder, or whose a professional opened')
        .argument('<email>', 'of the patient or the professional')
        .action(async (email: string) => {
            const user = await findUser(database, emailAddress.safeParse(email).data ?? '');
            if (!user) throw new Error(`No account has the address ${email}.`);

            const { day, patientId, professionalId, professionalName } = folderReads;
            const professionals = alias(users, 'professionals');
            const rows = await database
                .select({
                    day,
                    patient: users.email,
                    professionalName,
                    professional: professionals.email,
                })
                .from(folderReads)
                .innerJoin(users, eq(users.id, patientId))
                .leftJoin(professionals, eq(professionals.id, professionalId))
                .where(or(eq(patientId, user.id), eq(professionalId, user.id)))
                .orderBy(desc(day), users.email, professionalName);
            const table = Papa.unparse(rows, { newline: '\n', escapeFormulae: true });
            console.log(table || 'No reading of a folder is on record for this account.');
        });
}
