import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { put } from 'domain/records/writes';
import { MINUTE } from 'domain/time/units';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { at } from 'test/support/agenda';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { cutOff, setTime } from 'test/support/portal';
import { seed, seedHistory } from 'test/support/seed';

test('an urgent reading rises to the top of an open list, leads to its record and is reviewed', async ({
    server,
    open,
}) => {
    const nurse = await newProfessional(server);
    const unwell = await newPatient(server, { displayName: 'Sample Patient Z' });
    await link(await newPatient(server, { displayName: 'Sample Patient A' }), nurse);
    await link(unwell, nurse);
    const portal = await open(nurse, { width: 1280 });
    await expect(portal.getByText('2 patients, no alerts')).toBeVisible();

    const [id, takenAt] = [randomUUID(), server.clock.now().toISOString()];
    const values = { systolic: 185, diastolic: 112 };
    await seed(unwell, unwell.user.id, put('measurements', id, { kind: 'bp', values, takenAt }));
    const rows = portal.getByRole('button', { name: 'Sample Patient' });
    await expect(rows).toHaveText([/Patient Z.*Blood pressure 185\/112/, /Patient A/]);
    await expectAccessible(portal);

    await portal.getByLabel('Search by name').fill(' z');
    await rows.click();
    await portal.getByRole('button', { name: /^Blood pressure 185/ }).click();
    await expect(portal).toHaveURL(new RegExp(id));
    await portal.reload();
    await expect(portal.getByRole('banner')).toContainText('Sample Patient Z');
    await portal.goBack();
    await expect(portal.getByRole('heading', { name: 'Alerts' })).toBeVisible();
    await expectAccessible(portal);

    await portal.getByRole('button', { name: 'Mark reviewed' }).click();
    await expect(portal.getByText('Nothing to review')).toBeVisible();
    await portal.getByRole('button', { name: 'Back to the list' }).click();
    await expect(portal.getByText('2 patients, no alerts')).toBeVisible();
});

test('on a slow connection, with patients writing all the time, an urgent reading still shows', async ({
    server,
    open,
}) => {
    const [nurse, busy, unwell] = await Promise.all([
        newProfessional(server),
        newPatient(server),
        newPatient(server),
    ]);
    await Promise.all([link(busy, nurse), link(unwell, nurse)]);
    const log = ({ api, user }, kind, values) => {
        const takenAt = server.clock.now();
        return api.put(`patients/${user.id}/measurements/${randomUUID()}`, {
            kind,
            values,
            takenAt,
            updatedAt: takenAt,
        });
    };
    const portal = await open(nurse, {
        width: 1280,
        prepare: (page) =>
            page.route(/api\/patients(\?|$)/, async (route) => {
                await sleep(1100);
                await route.continue();
            }),
    });

    let isBusy = true;
    const writing = (async () => {
        while (isBusy) await Promise.all([log(busy, 'hr', { bpm: 43 }), sleep(200)]);
    })();
    try {
        await expect(portal.getByText('Heart rate 43')).toBeVisible();
        await log(unwell, 'bp', { systolic: 223, diastolic: 130 });
        await expect(portal.getByRole('button', { name: 'Sample Patient' }).first()).toContainText(
            '223/130',
        );
    } finally {
        isBusy = false;
        await writing;
    }
});

test('a desktop 900 px high has 15 patients in view, each with an alert', async ({
    server,
    open,
}) => {
    const nurse = await newProfessional(server);
    for (const name of ['Søren', ...'ABCDEFGHIJKLMN']) {
        const patient = await newPatient(server, { displayName: `Sample Patient ${name}` });
        await link(patient, nurse);
        const reading = {
            kind: 'hr',
            values: { bpm: 130 },
            takenAt: server.clock.now().toISOString(),
        } as const;
        await seed(patient, patient.user.id, put('measurements', randomUUID(), reading));
    }
    const portal = await open(nurse, {
        prepare: (page) => page.setViewportSize({ width: 1280, height: 900 }),
    });
    const rows = portal.getByRole('button', { name: 'Sample Patient' });
    await expect(rows.nth(14)).toBeInViewport({ ratio: 1 });
    await portal.getByLabel('Search by name').fill('soren');
    await expect(rows).toHaveText([/Søren/]);
});

test('a review shows to a colleague, and the alert can be brought back', async ({
    server,
    open,
}) => {
    const [patient, nurse, doctor] = await Promise.all([
        newPatient(server),
        newProfessional(server),
        newProfessional(server, 'Sample Doctor'),
    ]);
    await link(patient, nurse);
    await link(patient, doctor);
    const takenAt = server.clock.now().toISOString();
    await seed(
        patient,
        patient.user.id,
        ...[130, 131].map((bpm) =>
            put('measurements', randomUUID(), { kind: 'hr', values: { bpm }, takenAt }),
        ),
    );
    const path = `/patients/${patient.user.id}`;
    const [hers, his] = await Promise.all([
        open(nurse, { path }),
        open(doctor, { path, width: 1280 }),
    ]);
    const toReview = (page) => page.getByRole('button', { name: 'Mark reviewed:' });

    await toReview(hers).first().click();
    await expect(hers.getByText(/Reviewed by you · .*\d\d:\d\d/)).toBeVisible();
    await expect(his.getByText(/Reviewed by Sample Nurse · .*\d\d:\d\d/)).toBeVisible();
    await expect(toReview(hers)).toHaveCount(1);
    await expect(toReview(his)).toHaveCount(2);
    await expectAccessible(hers);

    await hers.getByRole('button', { name: 'Bring back' }).click();
    await expect(toReview(hers)).toHaveCount(2);
    await expect(his.getByText('Reviewed by')).toBeHidden();
});

test('Overview has the figures that a call needs', async ({ server, open }) => {
    server.clock.set(at('12:00', 2));
    const patient = await newPatient(server, { phone: '07700 900123' });
    const nurse = await newProfessional(server);
    await link(patient, nurse);
    await seedHistory(server, patient, nurse, 30);
    const portal = await open(nurse, { path: `/patients/${patient.user.id}`, width: 1280 });
    // The notice about a change that has not arrived offers the number too.
    const ofOverview = portal.locator('button:not([role=alert] *)');
    for (const name of [
        /^Call 07700 900123/,
        /^Blood pressure .* \d+\/\d+/,
        /^Heart rate .* \d+ ?bpm/,
        /^Weight .* kg/,
        /^Doses taken \d+ of \d+ in 7 days \d+%/,
        /^Training .* \d+ of \d+/,
        /^Last questionnaire .*(check-in|PHQ-9|GAD-7)/,
        /^Next appointment Cardiology follow-up 18 January, 10:15/,
    ]) {
        await expect(portal.getByRole('button', { name }).and(ofOverview)).toBeVisible();
    }
    await expectAccessible(portal);
});

test('an idle portal signs out, and its unsent change still reaches the patient', async ({
    server,
    open,
}) => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    const portal = await open(nurse, { path: `/patients/${patient.user.id}/questionnaires` });
    const wait = (minutes) =>
        setTime(server, new Date(server.clock.now().getTime() + minutes * MINUTE), portal);

    await portal.getByRole('button', { name: 'Assign a questionnaire' }).click();
    await wait(29);
    await portal.getByRole('radio', { name: 'Weekly check-in' }).click();
    await wait(29);
    const reconnect = await cutOff(portal);
    await portal.getByRole('button', { name: 'Assign', exact: true }).click();
    await expect(portal.getByRole('region', { name: 'Pending' })).toBeVisible();
    await wait(31);
    const password = portal.getByLabel('Password', { exact: true });
    await expect(password).toBeVisible();

    await reconnect();
    await password.fill(nurse.password);
    await portal.getByRole('button', { name: 'Sign in' }).click();
    const undelivered = portal.getByText('has not reached the patient’s device yet');
    await expect(undelivered).toBeVisible();
    const phone = await open(patient);
    await expect(phone.getByRole('button', { name: 'Weekly check-in' })).toBeVisible();
    await expect(undelivered).toBeHidden();
});

test('a portal reopened after half an hour asks for the password before it reads anything', async ({
    server,
    open,
}) => {
    const portal = await open(await newProfessional(server));
    await expect(portal.getByText('No patients yet')).toBeVisible();
    await portal.goto('about:blank');
    await portal.clock.fastForward(31 * MINUTE);

    const requests = [];
    portal.on('request', (request) => requests.push(request.url()));
    await portal.goto('/patients');
    await expect(portal.getByLabel('Password', { exact: true })).toBeVisible();
    expect(requests.filter((url) => /api\/(patients|inbox)/.test(url))).toEqual([]);
});
