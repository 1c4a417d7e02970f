import { leaveOut } from 'domain/agenda/commands';

import { link, newPatient, newProfessional } from '../support/accounts';
import { at, day, prescribe, tablets } from '../support/agenda';
import { expect, expectAccessible, test } from '../support/fixtures';
import { cutOff, setTime } from '../support/portal';
import { seed } from '../support/seed';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const alert = (page, hasText) => page.getByRole('alert').filter({ hasText });

const ticagrelor = () => prescribe('Ticagrelor', tablets('90 mg', ['08:00', '20:00']));
const spray = () =>
    prescribe('Nitroglycerin', {
        ...tablets('400 mcg', []),
        form: 'spray',
        unit: 'puff',
        asNeeded: { amount: 1, upTo: 2, dailyMax: 3, minGapMinutes: 5 },
    });

async function patientOn(server, time, ...medicines) {
    server.clock.set(time);
    const patient = await newPatient(server);
    await seed(patient, patient.user.id, ...medicines.flatMap(({ writes }) => writes));
    return patient;
}

test('a nitrate is followed through offline: sit down, at rest, and has it gone', async ({
    server,
    open,
}) => {
    const patient = await patientOn(server, at('14:00'), spray());
    const page = await open(patient, { path: '/treatment' });
    await expect(button(page, 'Log 2 puffs of Nitroglycerin')).toBeEnabled();
    const reconnect = await cutOff(page);
    await setTime(server, at('14:02'), page);
    await button(page, 'Log 2 puffs of Nitroglycerin').click();
    await expect(page.getByText('Sit down and rest')).toBeVisible();
    await expect(button(page, /^Call \d/)).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'Yes, at rest or asleep' }).click();
    await expect(alert(page, 'Pain at rest can be serious')).toBeVisible();

    await button(page, 'Back').click();
    await setTime(server, at('14:07'), page);
    await button(alert(page, 'Has the chest pain gone?'), 'Answer').click();
    await button(page, 'No, I still have it').click();
    await expect(alert(page, 'could be a heart attack')).toBeVisible();
    await expectAccessible(page);

    await reconnect();
    const stored = async () =>
        JSON.stringify((await patient.api.get(`patients/${patient.user.id}/occurrences`)).data);
    await expect.poll(stored).toContain('"gone":false');
    expect(await stored()).toContain('"atRest":true');
    expect(await stored()).toContain('"amount":2');
});

test('a device that could never fetch the labels says so, with the advice for chest pain', async ({
    server,
    open,
}) => {
    const page = await open(await patientOn(server, at('14:00'), spray()), {
        prepare: (opening) => opening.route('**/labels/catalogue*', (route) => route.abort()),
    });
    await expect(alert(page, 'if you miss a heart medicine')).toBeVisible();
    await page.goto('/treatment');
    await expect(button(alert(page, 'For chest pain, sit down'), /^Call \d/)).toBeVisible();
    await expect(button(page, 'Log 1 puff of Nitroglycerin')).toBeEnabled();
});

test('a nitrate after sildenafil warns on its row, and says to call once it is logged', async ({
    server,
    open,
}) => {
    const asNeeded = { amount: 1, dailyMax: 1, minGapMinutes: null };
    const sildenafil = prescribe('Sildenafil', { ...tablets('50 mg', []), asNeeded });
    const page = await open(await patientOn(server, at('20:50'), spray(), sildenafil), {
        path: '/treatment',
    });
    await expect(button(page, 'Log a use of Sildenafil')).toBeEnabled();
    await setTime(server, at('21:00'), page);
    await button(page, 'Log a use of Sildenafil').click();
    const warning = alert(page, 'Don’t take Nitroglycerin before tomorrow at 21:00');
    await expect(button(warning, /^Call \d/)).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Log 1 puff of Nitroglycerin').click();
    await expect(button(alert(page, 'Call for help now'), /^Call \d/)).toBeVisible();
    await expectAccessible(page);
    await page.goto('/agenda');
    await expect(alert(page, 'Nitroglycerin and Sildenafil together')).toBeVisible();
});

test('running out of a clot medicine says whom to call, before the skip and after it', async ({
    server,
    open,
}) => {
    const page = await open(await patientOn(server, at('08:05'), ticagrelor()));
    await button(page, /^Ticagrelor 90 mg 1 tablet/).click();
    await button(page, 'Skip this dose').click();
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('radio', { name: 'I have run out' }).click();
    await expect(alert(sheet, 'Ticagrelor prevents blood clots')).toBeVisible();
    await expectAccessible(page);
    await button(sheet, 'Skip this dose').click();
    await expect(page).toHaveURL('/agenda');
    await expect(
        button(alert(page, 'You have run out of Ticagrelor'), /^Call your care team/),
    ).toBeVisible();
});

test('each missed medicine has its own advice, and a late dose warns on the next before any tap', async ({
    server,
    open,
}) => {
    const warfarin = prescribe('Warfarin', tablets('5 mg', ['08:00']));
    const statin = prescribe('Atorvastatin', tablets('80 mg', ['20:00']));
    const page = await open(await patientOn(server, at('19:40'), ticagrelor(), warfarin, statin));
    await button(page, 'Confirm or skip').click();
    await expect(page.getByText('leave it out. The next dose is due today at 20:00')).toBeVisible();
    await expect(page.getByText('you can still take it now')).toBeVisible();
    await expectAccessible(page);
    await button(page, "I'm taking Warfarin now").click();

    await setTime(server, at('19:45'), page);
    await button(page, 'Confirm or skip').click();
    await button(page, "I'm taking it now").click();
    await expect(page).toHaveURL('/agenda');
    await setTime(server, at('20:00'), page);
    await expect(button(page, 'Take both')).toBeHidden();
    await button(page, 'Take Atorvastatin').click();
    await expect(page.getByText('One was taken today at 19:45')).toBeVisible();
    await button(page, 'Check before taking').click();
    await expect(alert(page, 'You took Ticagrelor today at 19:45')).toBeVisible();
    await expectAccessible(page);
});

test('a removed dose is not needed again after its confirmation is undone', async ({
    server,
    open,
}) => {
    const medicine = ticagrelor();
    const patient = await patientOn(server, at('08:05'), medicine);
    const nurse = await newProfessional(server);
    await link(patient, nurse);
    await seed(nurse, patient.user.id, leaveOut(medicine.dosesOn(day())[0]));
    const page = await open(patient);
    await button(page, /^Ticagrelor 90 mg Not to be taken/).click();
    await button(page, 'I took it earlier').click();
    await button(page, 'Save').click();
    await expect(page).toHaveURL('/agenda');
    await expect(page.getByText('08:00 · Taken')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(page.getByText('08:00 · Not needed')).toBeVisible();
});

test('an injection is taken three days late, and the later ones move', async ({ server, open }) => {
    const repeat = { kind: 'interval', every: 14, firstDay: day() } as const;
    const dosing = {
        ...tablets('140 mg', ['09:00']),
        form: 'injection',
        unit: 'injection',
        repeat,
    };
    const page = await open(
        await patientOn(server, at('12:00', 3), prescribe('Evolocumab', dosing)),
    );
    await expect(page.getByText('11 Jan, 09:00 · Missed')).toBeVisible();
    await button(page, 'Confirm or skip').click();
    await expect(page.getByText('you can still take it now')).toBeVisible();
    await button(page, "I'm taking it now").click();
    await expect(button(page, 'Keep Monday 25 January')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Move to Thursday 28 January').click();
    await expect(button(page, /^Evolocumab/)).toContainText('taken on 14 Jan');
    await page.goto(`/agenda?date=${day(17)}`);
    await expect(button(page, /^Evolocumab 140 mg 09:00/)).toBeVisible();
});

test('half a dose and an extra dose are recorded', async ({ server, open }) => {
    const furosemide = prescribe('Furosemide', tablets('40 mg', ['08:00']));
    const page = await open(await patientOn(server, at('08:05'), furosemide));
    const amount = page.getByLabel('How much did you take?');
    await button(page, /^Furosemide/).click();
    await button(page, 'I took another amount').click();
    await amount.fill('2');
    await button(page, 'Save').click();
    await expect(page.getByText('That is more than planned')).toBeVisible();
    await button(page, 'Change the amount').click();
    await amount.fill('1/2');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(page.getByText('That is more than planned')).toBeHidden();
    await expect(page.getByText('Instead of 1 tablet', { exact: true })).toBeVisible();

    await button(page, 'About Furosemide').click();
    await button(page, 'Record an extra dose').click();
    await amount.fill('40');
    await button(page, 'Save').click();
    await expect(page.getByText('Did you take 40 tablets?')).toBeVisible();
    await button(page, 'Cancel').click();
    await amount.fill('1');
    await button(page, 'Save').click();
    await expect(button(page, /^11 Jan 2027.*Extra dose · 1 tablet/)).toBeVisible();
    await expect(page.getByText('1 of 1 confirmed in the last 7 days')).toBeVisible();

    await page.goto('/folder');
    await expect(page.getByText('Furosemide: ½ tablet instead of 1 tablet')).toBeVisible();
    await expect(page.getByText('Furosemide: Extra dose · 1 tablet')).toBeVisible();
});
