import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible } from 'test/support/fixtures';
import { seed, seedHistory } from 'test/support/seed';
import {
    heartRate,
    pairStrap,
    play,
    sessionsOnServer,
    showing,
    startSession,
    tap,
    test,
} from 'test/support/training';

/** On a Thursday morning. */
async function patientAndNurse(server) {
    server.clock.set(new Date('2027-03-04T07:00:00Z'));
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);
    return {
        patient,
        nurse,
        inPortal: { path: `/patients/${patient.user.id}/training`, width: 1280 },
    };
}

const field = (within, name) => within.getByRole('textbox', { name });

test('an interval session from the template programme, from the plan to the recovery reading', async ({
    server,
    open,
    strap,
}) => {
    const { patient, nurse, inPortal } = await patientAndNurse(server);
    const portal = await open(nurse, inPortal);
    await tap(portal, 'Set a plan');
    await field(portal, 'Lowest').fill('90');
    await field(portal, 'Highest').fill('120');
    await tap(portal, 'Edit stage 2');
    await field(portal, 'Instructions').fill('Keep to <b>flat</b> ground');
    await expectAccessible(portal);
    await tap(portal, 'Save plan');
    await showing(portal, 'Week 1 of 12');
    await tap(portal, 'Advance today');
    await showing(portal, 'Week 1 of 11');
    await tap(portal, 'Hold for a week');
    await showing(portal, 'Week 1 of 12');

    strap.stream(72);
    const page = await open(patient, { path: '/agenda', prepare: strap.wearAt });
    await tap(page, /^Walk, 15 minutes/);
    await showing(page, 'Warm up for 3 minutes. Then 3 rounds');
    await showing(page, 'Keep to <b>flat</b> ground');
    await pairStrap(page);
    await showing(page, 'resting rate 72 bpm');
    await startSession(page);

    await tap(page, 'Next phase');
    await showing(page, /^Walk \d:\d\d$/);
    await play(page, strap, 104, 121);
    await showing(page, /^Rest \d:\d\d$/);
    await expectAccessible(page);
    await play(page, strap, 98, 60);
    await showing(page, 'Round 2 of 3');

    await tap(page, 'Stop', 'Stop and save');
    await showing(page, /Recovery reading in \d+ s/);
    await play(page, strap, 81, 60);
    await showing(page, '98 bpm at Stop, and 81 a minute later');
    await field(page, 'Distance').fill('0,2');
    await tap(page, 'Done');
    await expect(page.getByRole('button', { name: /Walk, 15 minutes.*Done/ })).toBeVisible();
    await expect.poll(sessionsOnServer(patient)).toMatchObject([
        {
            intervals: { count: 3, work: 2, rest: 1 },
            plannedMinutes: 15,
            restingBpm: 72,
            recovery: { atStop: 98, after: 81 },
            distanceMetres: 200,
            episodes: [],
        },
    ]);
});

test('a plan with four bad fields shows four messages, also inside a closed stage', async ({
    server,
    open,
}) => {
    const { nurse, inPortal } = await patientAndNurse(server);
    const portal = await open(nurse, inPortal);
    await tap(portal, 'Set a plan', 'Edit stage 1');
    const typed = { Lowest: '120', Highest: '90', Lasts: '', 'Warm-up': 'ten', Main: '500' };
    for (const [name, text] of Object.entries(typed)) await field(portal, name).fill(text);
    await tap(portal, 'Close stage 1', 'Save plan');
    for (const message of [
        'above the lowest',
        'days from 1 to 365',
        'from 1 to 30',
        'from 1 to 180',
    ]) {
        await showing(portal, message);
    }
    await expectAccessible(portal);
});

test('guided by effort, the talk test leads and is asked midway', async ({
    server,
    open,
    strap,
}) => {
    const { patient, nurse } = await patientAndNurse(server);
    const plan = { stopBpm: 140, phaseMinutes: { warmUp: 5, main: 3, coolDown: 5 } };
    await seed(nurse, patient.user.id, put('training-plans', randomUUID(), plan));
    const page = await open(patient, { path: '/training/start', prepare: strap.wearAt });
    await showing(page, 'Stop and rest at 140 bpm');
    await pairStrap(page);
    await startSession(page);
    await showing(page, 'Can you talk?');

    await tap(page, 'Next phase');
    await play(page, strap, 132, 90);
    await expect(heartRate(page)).toBeHidden();
    await expectAccessible(page);
    await tap(page, 'Only a few words');
    await showing(page, 'Slow down');
    await tap(page, 'Stop', 'Stop and save');
    await expect
        .poll(sessionsOnServer(patient))
        .toMatchObject([{ talkTest: 'words', timeInZonePct: null }]);
});

test('both see the progress, and a walk result that the professional enters', async ({
    server,
    open,
}) => {
    const { patient, nurse, inPortal } = await patientAndNurse(server);
    await seedHistory(server, patient, nurse, 20);
    const portal = await open(nurse, inPortal);
    await expect(
        portal.getByRole('row', { name: /Week of 22 February · \d of 3 sessions/ }),
    ).toBeVisible();
    await tap(portal, 'Add a result');
    await field(portal, 'Distance walked').fill('372');
    await tap(portal, 'Save result');

    const page = await open(patient, { path: '/training' });
    await showing(page, 'Week 3 of 12');
    await showing(page, 'Next: Walk, 30 minutes');
    await showing(page, /^Sessions have grown from 1\d to \d\d minutes/);
    await showing(page, '32 m further than the first');
    for (const [name, chart] of [
        ['Effort', 'Effort'],
        ['At rest', 'Resting rate'],
        ['Pace', 'Pace'],
    ]) {
        await page.getByRole('radio', { name }).click();
        await expect(page.getByRole('img', { name: `${chart} each week` })).toBeVisible();
    }
});

test('a second activity has its own task, which a walk does not complete', async ({
    server,
    open,
}) => {
    const { patient, nurse, inPortal } = await patientAndNurse(server);
    const portal = await open(nurse, inPortal);
    await tap(portal, 'Set a plan', 'Edit stage 1');
    await portal.getByRole('checkbox', { name: 'Sat' }).click();
    await tap(
        portal,
        /in later stages/,
        'Close stage 1',
        'Add a stage',
        'Edit stage 2',
        'Remove this stage',
    );
    await expect(portal.getByRole('group', { name: 'Stage 6' })).toContainText(
        'Walk, 40 minutesMon, Tue, Thu and Fri',
    );
    await portal.getByRole('switch', { name: 'A second activity' }).click();
    await portal.getByRole('checkbox', { name: 'Thu' }).click();
    await field(portal, 'Main').fill('14');
    await tap(portal, 'Save plan');
    await showing(portal, 'Next: Walk, 20 minutes');

    const page = await open(patient, { path: '/agenda' });
    await tap(page, /^Strength exercises, 20 minutes/);
    await showing(page, 'train for 14 minutes');
    await page.getByRole('radio', { name: 'Walk' }).click();
    await showing(page, 'train for 4 minutes');
    await startSession(page);
    await tap(page, 'Stop', 'Stop and save', 'Done');
    await expect(page.getByRole('button', { name: /^Walk, 10 minutes.*Done/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Strength(?!.*Done)/ })).toBeVisible();
});
