import { randomUUID } from 'node:crypto';

import { MINUTE, SECOND } from 'domain/time/units';
import { buildServer } from 'server/buildServer';
import { openDatabase } from 'server/db/database';
import { invalid } from 'server/http/refusal';
import { smtpMailer } from 'server/mailer';
import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { syncAs } from 'test/support/changes';
import { startInbox } from 'test/support/inbox';
import { freePort, startTestServer } from 'test/support/server';

let server, patient, nurse, folder, others;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
    [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    folder = `patients/${patient.user.id}`;
    others = [];
});
afterEach(() => Promise.all(others.map((database) => database.$client.end())));

/** The jobs of another server process, which has its own connections and a clock `ahead`. */
function runJobsIn(ahead, mailer = server.mailer) {
    const database = openDatabase(server.databaseUrl);
    others.push(database);
    const clock = { now: () => new Date(server.clock.now().getTime() + ahead) };
    return buildServer({
        database,
        mailer,
        clock,
        settings: { ...server.settings, logLevel: 'silent' },
    }).runJobs();
}

const mailsTo = ({ email }, { mails } = server) => mails.filter(({ to }) => to === email);
const save = async ({ api }, type, fields) =>
    bodyOf(
        await api.put(`${folder}/${type}/${randomUUID()}`, {
            ...fields,
            updatedAt: server.clock.now(),
        }),
    );

const prescribe = () => save(nurse, 'medicines', { name: 'Ticagrelor', strength: '90 mg' });

async function openTheApp() {
    const { until } = await syncAs(patient, patient);
    await syncAs(patient, patient, { since: until });
}

function logUrgentPressure() {
    const values = { systolic: 223, diastolic: 130 };
    return save(patient, 'measurements', { kind: 'bp', values, takenAt: server.clock.now() });
}

async function review({ api } = nurse) {
    const { alerts } = bodyOf(await api.get(`${folder}/overview`));
    bodyOf(await api.post(`${folder}/reviews`, { alerts, reviewed: true }));
}

describe.each([
    ['an undelivered change', 15 * MINUTE, prescribe, openTheApp, () => patient],
    ['an unreviewed urgent alert', 10 * MINUTE, logUrgentPressure, review, () => nurse],
])('%s', (_, wait, cause, resolve, recipient) => {
    test('is mailed once at its deadline, by one of several processes, and so is the next', async () => {
        const started = server.clock.now();
        await cause();
        server.clock.set(started);
        await runJobsIn(wait - 30 * SECOND);
        expect(mailsTo(recipient())).toHaveLength(0);

        await Promise.all([1, 2, 3].map(() => runJobsIn(wait + 30 * SECOND)));
        await runJobsIn(wait + MINUTE);
        expect(mailsTo(recipient())).toHaveLength(1);

        server.clock.set(started.getTime() + 2 * wait);
        await resolve();
        await cause();
        await runJobsIn(wait);
        expect(mailsTo(recipient())).toHaveLength(2);
    });

    test('names no patient, medicine or figure', async () => {
        await cause();
        await runJobsIn(wait);
        const [{ subject, text }] = mailsTo(recipient());
        const words = subject + text.replace(server.url, '');
        expect(words).not.toMatch(new RegExp(`Sample|Ticagrelor|90|223|130|${patient.user.id}`));
    });

    test('is not mailed when it is dealt with in time', async () => {
        await cause();
        await resolve();
        await runJobsIn(wait);
        expect(mailsTo(recipient())).toHaveLength(0);
    });

    test('is mailed once when the mail server is back', async () => {
        const port = await freePort();
        const mailer = smtpMailer(`smtp://127.0.0.1:${port}`, 'clinic@example.org');
        await cause();
        await runJobsIn(wait, mailer);

        const inbox = await startInbox(port);
        for (const later of [MINUTE, 2 * MINUTE]) await runJobsIn(wait + later, mailer);
        await inbox.stop();
        expect(mailsTo(recipient(), inbox)).toHaveLength(1);
    });

    test('is not tried again at an address that does not exist', async () => {
        await cause();
        await runJobsIn(wait, { send: () => Promise.reject(invalid('email', 'No such address')) });
        await runJobsIn(wait + MINUTE);
        expect(mailsTo(recipient())).toHaveLength(0);
    });
});

test('several changes make one mail, counted from the first', async () => {
    await prescribe();
    server.clock.set(server.clock.now().getTime() + 10 * MINUTE);
    await prescribe();
    await runJobsIn(5 * MINUTE);
    expect(mailsTo(patient)).toMatchObject([{ text: expect.stringContaining('open Mendbeat') }]);
    await runJobsIn(20 * MINUTE);
    expect(mailsTo(patient)).toHaveLength(1);
});

test('a patient whose app is too old to sync is asked to update it', async () => {
    await prescribe();
    await patient.api.post(`${folder}/sync`, { since: 0, asStored: true });
    await runJobsIn(15 * MINUTE);
    expect(mailsTo(patient)[0].text).toContain('update the Mendbeat app');
});

test('a phone of release 1.0.0 cannot say that it is too old, so its patient is mailed, once', async () => {
    const syncOldApp = () => patient.api.post(`${folder}/sync`, { since: 0, asStored: true });
    await syncOldApp();
    await runJobsIn(15 * MINUTE);
    server.clock.set(server.clock.now().getTime() + 20 * MINUTE);
    await syncOldApp();
    await runJobsIn(15 * MINUTE);
    expect(mailsTo(patient)).toMatchObject([{ subject: 'Please update Mendbeat' }]);
    expect(mailsTo(patient)[0].text).not.toContain('changed your plan');
});

test('a walk test is no change of plan', async () => {
    await save(nurse, 'walk-tests', { date: '2026-02-01', metres: 400 });
    await runJobsIn(15 * MINUTE);
    expect(mailsTo(patient)).toEqual([]);
});

test('an alert’s link goes to each linked professional, and a colleague’s review stops it', async () => {
    const [doctor, former] = await Promise.all([newProfessional(server), newProfessional(server)]);
    await link(patient, doctor);
    const formerLink = await link(patient, former);
    const counts = () => [nurse, doctor, former, patient].map((each) => mailsTo(each).length);

    await logUrgentPressure();
    await review(doctor);
    await runJobsIn(10 * MINUTE);
    expect(counts()).toEqual([0, 0, 0, 0]);

    await logUrgentPressure();
    await patient.api.delete(`care-links/${formerLink.id}`);
    await runJobsIn(10 * MINUTE);
    expect(counts()).toEqual([1, 1, 0, 0]);
    expect(mailsTo(doctor)[0].text).toContain(`${server.url}/patients`);
});
