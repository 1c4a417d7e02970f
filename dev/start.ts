import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';

import { MINUTE } from 'domain/time/units';
import { createInvite } from 'server/account/invites';
import { MODULES } from 'server/modules';
import { buildServer } from 'server/buildServer';
import { systemClock } from 'server/context';
import { openDatabase } from 'server/db/database';
import { migrateDatabase } from 'server/db/migrate';
import type { Mailer } from 'server/mailer';
import { runProgram } from 'server/runProgram';

import { databaseUrl, ensureDatabase } from './postgres';
import {
    loadSampleClinic,
    NURSE,
    PATIENTS,
    SAMPLE_PASSWORD,
    takeSampleDoses,
} from './sample/clinic';

const DATABASE = 'mendbeat_dev';

const printingMailer: Mailer = {
    send: ({ to, subject, text }) =>
        Promise.resolve(console.log(`\nMail to ${to}: ${subject}\n${text}`)),
};

runProgram(async () => {
    if (existsSync('.env')) process.loadEnvFile();
    const variables: NodeJS.Dict<string> = process.env;
    const { HOST = 'localhost', PORT = '3000', APP_PORT = '8081' } = variables;
    const publicUrl = `http://localhost:${APP_PORT}`;

    await ensureDatabase(DATABASE);
    const context = {
        database: openDatabase(databaseUrl(DATABASE)),
        clock: systemClock,
        modules: MODULES,
    };
    await migrateDatabase(context.database);
    await loadSampleClinic(context, Intl.DateTimeFormat().resolvedOptions().timeZone);
    await takeSampleDoses(context);
    setInterval(() => void takeSampleDoses(context).catch(console.error), 20 * MINUTE);

    const settings = {
        publicUrl,
        emergencyNumber: '112',
        clinicPhone: '020 7946 0123',
        logLevel: 'warn',
    };
    const server = buildServer({ ...context, mailer: printingMailer, settings });
    await server.listen({ host: HOST, port: Number(PORT) });

    console.log(`
Mendbeat      ${publicUrl}
API           http://localhost:${PORT}/api
Patients      ${PATIENTS.map(({ email }) => email).join(', ')}
Professional  ${NURSE.email}
Password      ${SAMPLE_PASSWORD}
Invite code   ${(await createInvite(context)).code}

Mail is printed here instead of being sent.
`);

    const command = [
        require.resolve('expo/bin/cli'),
        'start',
        __dirname,
        '--dev-client',
        '--port',
        APP_PORT,
    ];
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: PORT };
    const bundler = spawn(process.execPath, command, { env, stdio: 'inherit' });
    bundler.on('exit', (code) => process.exit(code));
    process.on('SIGTERM', () => bundler.kill());
});
