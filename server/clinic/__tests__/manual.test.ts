import { exec } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
    cpSync,
    mkdtempSync,
    readdirSync,
    readFileSync,
    rmSync,
    statSync,
    truncateSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { databaseUrl } from 'dev/postgres';
import { createInvite, openInvites } from 'server/account/invites';
import { systemClock } from 'server/context';
import { openDatabase } from 'server/db/database';
import { migrateDatabase } from 'server/db/migrate';
import { createThrowawayDatabase } from 'test/support/database';

const ROOT = join(__dirname, '../../..');

let cwd;
beforeEach(() => (cwd = mkdtempSync(join(tmpdir(), 'mendbeat-'))));
afterEach(() => rmSync(cwd, { recursive: true }));

const run = (script, variables) =>
    promisify(exec)(script, { cwd, env: { ...process.env, ...variables } });

/** The manual's shell block that begins with this command. */
function fromManual(command) {
    const pages = readdirSync(join(ROOT, 'docs'), { recursive: true }).filter((name) =>
        name.endsWith('.md'),
    );
    const text = pages.map((name) => readFileSync(join(ROOT, 'docs', name), 'utf8')).join('');
    return new RegExp(`\`\`\`sh\\s+(${command} [^\`]+)`).exec(text)[1];
}

/** A database whose owner may do nothing else, where the tests' own role can make such a one. */
async function ordinaryDatabase() {
    const throwaway = await createThrowawayDatabase();
    const { $client: admin } = openDatabase(databaseUrl('postgres'));
    const url = new URL(throwaway.url);
    const name = url.pathname.slice(1);
    const mayMakeRoles = (await admin.query('SHOW is_superuser')).rows[0].is_superuser === 'on';
    if (mayMakeRoles) {
        Object.assign(url, { username: name, password: randomUUID() });
        await admin.query(`CREATE ROLE ${name} LOGIN PASSWORD '${url.password}'`);
        await admin.query(`ALTER DATABASE ${name} OWNER TO ${name}`);
    }
    async function drop() {
        await throwaway.drop();
        if (mayMakeRoles) await admin.query(`DROP ROLE ${name}`);
        await admin.end();
    }
    return { url: url.href, drop };
}

test('the manual’s restore works for the database’s owner, and a damaged backup changes nothing', async () => {
    const { url, drop } = await ordinaryDatabase();
    const context = { database: openDatabase(url), clock: systemClock };
    const follow = (command) => run(fromManual(command), { DATABASE_URL: url });
    const notes = async () => (await openInvites(context)).map(({ note }) => note).sort();
    try {
        await migrateDatabase(context.database);
        await createInvite(context, 'before');

        // Twice, since the second backup is of a restored database.
        for (let round = 0; round < 2; round += 1) {
            await follow('pg_dump');
            await createInvite(context, 'since');
            await context.database.execute(
                'CREATE TABLE of_a_later_release (id uuid REFERENCES users)',
            );
            await follow('pg_restore');
            await migrateDatabase(context.database);
            expect(await notes()).toEqual(['before']);
        }

        await createInvite(context, 'since');
        const dump = join(cwd, 'mendbeat.dump');
        truncateSync(dump, statSync(dump).size - 100);
        await expect(follow('pg_restore')).rejects.toThrow('pg_restore: error');
        expect(await notes()).toEqual(['before', 'since']);
    } finally {
        await context.database.$client.end();
        await drop();
    }
});

test('installing without the development tools needs none of them', async () => {
    for (const name of ['package.json', '.husky'])
        cpSync(join(ROOT, name), join(cwd, name), { recursive: true });
    const { stderr } = await run('npm run prepare --omit=dev --silent');
    expect(stderr).toBe('');
});
