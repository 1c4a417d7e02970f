import { Command } from 'commander';

import { MODULES } from 'server/modules';
import { systemClock } from 'server/context';
import { openDatabase } from 'server/db/database';
import { migrateDatabase } from 'server/db/migrate';
import { runProgram } from 'server/runProgram';
import { databaseVariables, readEnvironment } from 'server/settings';

runProgram(async () => {
    const database = openDatabase(readEnvironment(databaseVariables).DATABASE_URL);
    const context = { database, clock: systemClock, modules: MODULES };
    const program = new Command('npm run admin --')
        .description('Clinic commands, on the database at DATABASE_URL.')
        .hook('preAction', () => migrateDatabase(database));

    for (const module of MODULES) module.commands?.(program, context);
    await program.parseAsync();
    await database.$client.end();
});
