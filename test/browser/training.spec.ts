import { link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible } from 'test/support/fixtures';
import { cutOff } from 'test/support/portal';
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

test("a professional's plan reaches the Agenda, and the session comes back to them", async ({
    server,
    open,
    strap,
}) => {
    server.clock.set(new Date('2027-03-04T07:00:00Z'));
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);

    const portal = await open(nurse, {
        path: `/patients/${patient.user.id}/training`,
        width: 1280,
    });
    await showing(portal, 'An estimate from age');
    await tap(portal, 'Set a plan');
    await portal.getByLabel('Lowest').fill(' 90 ');
    await portal.getByRole('radio', { name: 'The same session each time' }).click();
    await portal.getByRole('textbox', { name: 'Main' }).fill('34');
    await portal.getByRole('checkbox', { name: 'Thu' }).click();
    await tap(portal, 'Save plan');
    await showing(portal, 'Enter both numbers, or neither');
    await expectAccessible(portal);
    await portal.getByLabel('Highest').fill('210');
    await tap(portal, 'Save plan', 'Change it');
    await portal.getByLabel('Highest').fill('120');
    await tap(portal, 'Save plan');
    await showing(portal, '0 of 40 minutes');

    strap.stream(104);
    const page = await open(patient, { path: '/training/monitor', prepare: strap.wearAt });
    await showing(page, 'Put your strap on first');
    await expectAccessible(page);
    await tap(page, 'Find my monitor');
    await showing(page, '104');
    await expectAccessible(page);
    await tap(page, 'Yes, use this monitor');
    await showing(page, 'Set by Sample Nurse');
    await tap(page, 'Back');
    await page.getByRole('link', { name: 'Agenda' }).click();

    await tap(page, /^Walk, 40 minutes/, 'Start', 'Yes, start');
    await expect(heartRate(page)).toContainText('In your zone104');
    await play(page, strap, 104, 30);

    await tap(page, 'Back');
    strap.stream(118);
    await showing(page, '118 bpm');
    await expectAccessible(page);
    strap.stream(104);
    await showing(page, '104 bpm');
    await tap(page, /Back to training/, 'Stop', 'Cool down first');
    await showing(page, 'Cool-down phase');
    await tap(page, 'Stop', 'Stop and save');

    await expect(page.getByRole('group', { name: 'Highest 118' })).toBeVisible();
    await page.getByRole('radio', { name: 'Moderate' }).click();
    await page.getByLabel('Note').fill('<b>Windy</b> by the river');
    await tap(page, 'Done');
    await expect(page.getByRole('button', { name: /Walk, 40 minutes.*Done/ })).toBeVisible();

    await showing(portal, /^[1-3] of 40 minutes/);
    await expectAccessible(portal);
    await portal
        .getByRole('row', { name: /Walk, [1-3] of 40 min .* 4 of 10/ })
        .getByRole('button')
        .click();
    await expect(portal.getByRole('group', { name: 'In zone 100%' })).toBeVisible();
    await showing(portal, '4 of 10');
    await showing(portal, '<b>Windy</b> by the river');
    await expectAccessible(portal);
});

test('offline, a session outlives a reload, and feeling unwell brings help and is recorded', async ({
    server,
    open,
    strap,
}) => {
    const patient = await newPatient(server, ZONE_90_TO_120);
    const page = await open(patient, { path: '/training/start', prepare: strap.wearAt });
    strap.stream(125);
    await pairStrap(page);
    await expectAccessible(page);
    const reconnect = await cutOff(page);
    await startSession(page);
    await expect(page.getByRole('timer')).toHaveText(/0:(0[6-9]|[1-5]\d)/);

    strap.stream(95);
    await page.goto('/agenda');
    await strap.setUpRadio();
    await tap(page, /Your training was interrupted/, 'Resume', 'Connect');
    await expect(heartRate(page)).toContainText('In your zone95');

    await tap(page, 'I feel unwell');
    await expect(page.getByRole('button', { name: /^Call / })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Felt unwell' })).toBeInViewport({ ratio: 1 });
    // Both ticks come before the first can have been saved.
    await page.getByRole('checkbox', { name: /Dizzy|sick/ }).evaluateAll(async (boxes) => {
        for (const box of boxes) await box.click();
    });
    await expectAccessible(page);

    await reconnect();
    await expect
        .poll(sessionsOnServer(patient))
        .toMatchObject([{ maxBpm: 125, symptoms: ['dizzy', 'nausea', 'unwell'] }]);
});

test('without Bluetooth, training works by effort, and a session can be deleted', async ({
    server,
    open,
}) => {
    const page = await open(await newPatient(server), {
        path: '/training',
        prepare: (opening) => opening.addInitScript(() => delete Navigator.prototype.bluetooth),
    });
    await tap(page, 'Start training', 'Start', 'No, not today');
    await expect(page.getByRole('button', { name: /^Call / })).toBeVisible();
    await expectAccessible(page);

    await tap(page, 'Back', 'Start training', /Add a heart-rate monitor/);
    await showing(page, 'Monitors can’t connect here');
    await tap(page, 'Go on without a monitor');
    await page.getByRole('radio', { name: '40 min' }).click();
    await startSession(page);
    await page.clock.fastForward('25:00');
    await showing(page, 'Main phase');
    await tap(page, 'Stop', 'Stop and save');
    await showing(page, 'No heart rate was recorded');
    await page.getByRole('radio', { name: 'Light' }).click();
    await tap(page, 'Done', /Walk, 25 minutes.*Effort 2 of 10/, 'Delete this session', 'Delete');
    await showing(page, 'No sessions yet');
});
