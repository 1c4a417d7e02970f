import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { buildServer } from './buildServer';
import { systemClock } from './context';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { smtpMailer } from './mailer';
import { runProgram } from './runProgram';
import { readEnvironment, serverVariables } from './settings';

const PORTAL = join(__dirname, '../dist');

runProgram(async () => {
    const environment = readEnvironment(serverVariables);
    const database = openDatabase(environment.DATABASE_URL);
    await migrateDatabase(database);

    const server = buildServer({
        database,
        mailer: smtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
        clock: systemClock,
        settings: {
            publicUrl: environment.PUBLIC_URL,
            emergencyNumber: environment.EMERGENCY_NUMBER,
            clinicPhone: environment.CLINIC_PHONE,
            iosApp: environment.IOS_APP,
            androidApp: environment.ANDROID_APP,
            portalDirectory: existsSync(PORTAL) ? PORTAL : undefined,
            trustProxy: environment.TRUST_PROXY,
            logLevel: environment.LOG_LEVEL,
        },
    });
    await server.listen({ host: environment.HOST, port: environment.PORT });

    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    server.log.info('finishing the requests under way');
    await server.close();
    await database.$client.end();
});
