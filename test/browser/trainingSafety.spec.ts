import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';
import { HOUR } from 'domain/time/units';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible } from 'test/support/fixtures';
import { setTime } from 'test/support/portal';
import { seed } from 'test/support/seed';
import {
    heartRate,
    pairStrap,
    play,
    sessionsOnServer,
    showing,
    startSession,
    tap,
    test,
    ZONE_90_TO_120,
} from 'test/support/training';

const MORNING = new Date('2027-03-04T09:00:00Z');

test.beforeEach(({ server }) => server.clock.set(MORNING));

const minutesField = (page) => page.getByRole('textbox', { name: 'Time trained' });

test('228 tells the patient to stop, heads the summary, and stays with the care team', async ({
    server,
    open,
    strap,
}) => {
    const [patient, nurse] = [
        await newPatient(server, ZONE_90_TO_120),
        await newProfessional(server),
    ];
    await link(patient, nurse);
    const page = await open(patient, { path: '/training/start', prepare: strap.wearAt });
    await pairStrap(page);
    await showing(page, 'is no ECG');
    await startSession(page);
    await play(page, strap, 125, 5);
    await expect(page.getByText('Slow down')).toHaveCSS('font-size', '36px');
    await page.getByText('is no ECG').scrollIntoViewIfNeeded();
    await play(page, strap, 228, 20);
    await expect(page.getByText('Stop and sit down')).toBeInViewport();
    await expect(page.getByRole('button', { name: /^Call / })).toBeInViewport();
    await expectAccessible(page);

    await play(page, strap, 100, 2);
    const episode = /Very fast heart rate for .*, up to 228/;
    const portal = await open(nurse, { path: `/patients/${patient.user.id}`, width: 1280 });
    await showing(portal, episode);
    await tap(page, 'I feel fine');
    await showing(page, 'No more today');
    await expect(heartRate(page)).not.toContainText('In your zone');
    await tap(page, 'Stop', 'Stop and save');
    await showing(page, episode);
    await expect(page.getByText('Well done')).toBeHidden();

    await tap(page, 'Delete this session');
    await showing(page, 'it stays with them, marked as deleted');
    await tap(page, 'Delete');
    await showing(portal, 'Record since deleted');
});

test('a slow rate in the minute after Stop is told on any screen, and cautions the next start', async ({
    server,
    open,
    strap,
}) => {
    const patient = await newPatient(server, ZONE_90_TO_120);
    const page = await open(patient, { path: '/training/start', prepare: strap.wearAt });
    await pairStrap(page);
    await startSession(page);
    await play(page, strap, 100, 3);
    await tap(page, 'Stop', 'Stop and save', 'Done');
    await play(page, strap, 34, 26);
    await showing(page, 'Stop and sit down');
    await expectAccessible(page);
    await tap(page, 'I feel unwell');
    await showing(page, 'What do you feel?');
    await expect
        .poll(sessionsOnServer(patient))
        .toMatchObject([{ episodes: [{ kind: 'slow', bpm: 34 }], symptoms: ['unwell'] }]);

    await page.goto('/training/start');
    await showing(page, 'an unusual heart rate in training');
});

test('a silent strap is lost, and not also connected', async ({ server, open, strap }) => {
    const page = await open(await newPatient(server), {
        path: '/training/start',
        prepare: strap.wearAt,
    });
    await pairStrap(page);
    await startSession(page);
    await strap.beat(100);
    await page.evaluate(() => delete window.subscribed);
    await page.clock.runFor(11_000);
    await page.waitForFunction(() => window.subscribed);
    await page.clock.runFor(6000);
    await showing(page, 'Monitor lost — reconnecting');
    expect(await page.getByText(/Connected|No heartbeat/).count()).toBe(0);
});

test('a high pressure advises rest, the patient may go on, and a tick is saved at once', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    const reading = {
        kind: 'bp',
        values: { systolic: 182, diastolic: 96 },
        takenAt: server.clock.now().toISOString(),
    };
    await seed(patient, patient.user.id, put('measurements', randomUUID(), reading));
    const page = await open(patient, { path: '/training/start' });
    await showing(page, 'isn’t advised with a high blood pressure of 182/96');
    await tap(page, 'Start', 'No, rest first');
    await startSession(page);
    await tap(page, 'Stop', 'Stop and save');

    await page.getByRole('checkbox', { name: 'Chest pain' }).click();
    await tap(page, 'See what to do');
    await page.reload();
    await expect
        .poll(sessionsOnServer(patient))
        .toMatchObject([{ symptoms: ['chestPain'], cautions: [{ kind: 'high-pressure' }] }]);
});

test('a false start is questioned, and deleting it opens the task again', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    const task = { type: 'training', title: 'My walk', startAt: server.clock.now().toISOString() };
    await seed(patient, patient.user.id, put('tasks', randomUUID(), task));
    const page = await open(patient, { path: '/agenda' });
    await tap(page, /^My walk/);
    await startSession(page);
    await tap(page, 'Stop');
    await showing(page, 'Keep this session?');
    await tap(page, 'Discard it');

    await startSession(page);
    await tap(page, 'Stop', 'Stop and save');
    await showing(page, 'No heart rate was recorded');
    await expect(page.getByText('Well done')).toBeHidden();
    await tap(page, 'Delete this session', 'Delete', /^My walk(?!.*Done)/);
    await showing(page, 'How long today?');
});

test('a session left running is asked its length, which can be corrected, and another can be added', async ({
    server,
    open,
}) => {
    const page = await open(await newPatient(server), { path: '/training' });
    await tap(page, 'Start training');
    await expect(page.getByRole('radio', { name: '10 min' })).toBeChecked();
    await page.getByRole('radio', { name: '40 min' }).click();
    await startSession(page);
    // In one jump the app would count as having slept.
    for (let step = 1; step <= 8; step += 1) {
        await setTime(server, new Date(+MORNING + (step * HOUR) / 2), page);
    }

    await tap(page, 'Stop', 'Stop and save');
    await showing(page, 'How long did you train?');
    await expect(minutesField(page)).toHaveValue('40');
    await tap(page, 'Save session');
    await showing(page, '40 min 0 s');
    await minutesField(page).fill('35');
    await tap(page, 'Done', /^Add a session/);

    await page.getByRole('radio', { name: 'Exercise class' }).click();
    await minutesField(page).fill('45');
    await expectAccessible(page);
    await tap(page, 'Save session', 'Done');
    await showing(page, '80 minutes');
});

test('a patient who types a high zone is asked who gave it', async ({ server, open }) => {
    const page = await open(await newPatient(server, { birthYear: 1957 }), {
        path: '/account/profile',
    });
    await page.getByRole('textbox', { name: 'Lowest in training' }).fill('120');
    await page.getByRole('textbox', { name: 'Highest in training' }).fill('160');
    await page.getByRole('button', { name: /^Save/ }).click();
    await showing(page, 'Who gave you this zone?');
    await tap(page, 'Someone else: leave it out');
    await expect(page).toHaveURL(/account$/);
    await page.goto('/training');
    await showing(page, 'An estimate from age');
});
