import { link, newPatient, newProfessional } from '../support/accounts';
import { at, prescribe, tablets } from '../support/agenda';
import { expect, expectAccessible, test } from '../support/fixtures';
import { cutOff, fillStorage, setTime } from '../support/portal';
import { seed } from '../support/seed';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function patientAt(server, time, ...more) {
    server.clock.set(at(time));
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    const medicines = [
        prescribe('Bisoprolol', tablets('5 mg', ['08:00'], 0.5)),
        prescribe('Ticagrelor', tablets('90 mg', ['08:00', '20:00'])),
        ...more,
    ];
    await seed(patient, patient.user.id, ...medicines.flatMap(({ writes }) => writes));
    return { patient, nurse };
}

test('doses are taken together or one by one, skipped, corrected and kept in a history', async ({
    server,
    open,
}) => {
    const page = await open((await patientAt(server, '08:05')).patient);
    await button(page, 'Take both').click();
    await expect(page.getByText('08:00 · Taken')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(page.getByText('08:00 · Due now')).toBeVisible();
    await expectAccessible(page);

    await button(page, /^Bisoprolol 5 mg ½ tablet/).click();
    await button(page, 'Skip this dose').click();
    const sheet = page.getByRole('dialog');
    await button(sheet, 'Skip this dose').click();
    await expect(sheet.getByText('Choose a reason')).toBeVisible();
    await sheet.getByRole('radio', { name: 'It makes me feel unwell' }).click();
    await expectAccessible(page);
    await button(sheet, 'Skip this dose').click();
    await button(page, 'Take Ticagrelor').click();
    await expect(button(page, /^Bisoprolol/)).toContainText('Skipped');

    await button(page, /^Ticagrelor 90 mg 20:00/).click();
    await expectAccessible(page);
    await button(page, "I'm taking it now").click();
    await expect(page.getByText('Two doses close together')).toBeVisible();
    await button(page, 'Record it anyway').click();
    await button(page, /^Ticagrelor 90 mg 20:00.*Taken/).click();
    await button(page, 'I didn’t take it').click();
    await button(page, 'Remove it').click();
    await expect(button(page, /^Ticagrelor 90 mg 20:00/)).toContainText('Scheduled');

    await button(page, /^Bisoprolol/).click();
    await button(page, 'About Bisoprolol').click();
    await expect(button(page, /Today, Skipped: 1$/)).toBeVisible();
    await expect(button(page, /^11 Jan 2027, 08:00/)).toContainText('It makes me feel unwell');
    await expect(page.getByText('0 of 1 confirmed in the last 7 days')).toBeVisible();
});

test('a dose confirmed out of reach survives a reload, and clears the flag on reconnecting', async ({
    server,
    open,
}) => {
    const { patient, nurse } = await patientAt(server, '11:00');
    const [page, portal] = await Promise.all([open(patient), open(nurse, { width: 1280 })]);
    await expect(button(portal, /^Sample Patient/)).toContainText('Ticagrelor: 1 missed dose');
    await expect(page.getByText('08:00 · Missed')).toBeVisible();

    const reconnect = await cutOff(page);
    await button(page, 'Confirm or skip').click();
    await expect(page.getByText('Don’t take two doses at once')).toBeVisible();
    await expect(page.getByText('leave it out. The next dose is due today at 20:00')).toBeVisible();
    await button(page, 'I took them earlier').click();
    await page.getByLabel('Time').fill('13:00');
    await button(page, 'Save').click();
    await expect(page.getByText('That time has not come yet')).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel('Time').fill('08:05');
    await button(page, 'Save').click();
    await expect(page).toHaveURL('/agenda');

    await page.reload();
    await expect(page.getByText('08:00 · Taken')).toBeVisible();
    await expect(button(page, /^Bisoprolol/)).toContainText('at 08:05');
    await expect(button(portal, /^Sample Patient/)).toContainText('Ticagrelor: 1 missed dose');

    await reconnect();
    await expect(button(portal, /^Sample Patient/)).not.toContainText('missed');
});

test('a professional sees the patient’s times, confirms nothing, and can hold a dose back', async ({
    server,
    open,
}) => {
    const { patient, nurse } = await patientAt(server, '08:05');
    const path = `/patients/${patient.user.id}/agenda`;
    const [page, portal] = await Promise.all([
        open(patient),
        open(nurse, { path, width: 1280, zone: 'America/New_York' }),
    ]);
    await expect(portal.getByText('08:00 · Due now')).toBeVisible();
    await expect(portal.getByText('Times are in Madrid time')).toBeVisible();
    await expect(button(portal, /^Take/)).toHaveCount(0);
    await expectAccessible(portal);

    await expect(button(page, /^Ticagrelor 90 mg 20:00/)).toBeVisible();
    await button(portal, /^Ticagrelor 90 mg 20:00/).click();
    await button(portal, 'Remove just this one').click();
    await button(portal, 'Remove it').click();
    await expect(button(page, /^Ticagrelor 90 mg 20:00/)).toContainText('Not needed');
    await expect(button(page, /^Ticagrelor 90 mg 20:00/)).not.toContainText('1 tablet');
});

test('an as-needed use inside its gap warns and is still recorded', async ({ server, open }) => {
    const asNeeded = { amount: 1, dailyMax: 3, minGapMinutes: 5 };
    const painkiller = prescribe('Paracetamol', { ...tablets('500 mg', []), asNeeded });
    const page = await open((await patientAt(server, '13:50', painkiller)).patient, {
        path: '/treatment',
    });
    await expect(page.getByText('No use logged yet')).toBeVisible();
    await setTime(server, at('14:02'), page);
    await button(page, 'Log a use of Paracetamol').click();
    await expect(page.getByText('Last used today at 14:02')).toBeVisible();

    await setTime(server, at('14:05'), page);
    await button(page, 'Log a use of Paracetamol').click();
    await expect(page.getByText('That is sooner than the gap allows')).toBeVisible();
    await button(page, 'Close').click();
    await expect(page.getByText('2 in the last 24 hours')).toBeVisible();
});

test('a patient in New York keeps home time, then moves to local time', async ({
    server,
    open,
}) => {
    const page = await open((await patientAt(server, '14:00')).patient, {
        zone: 'America/New_York',
    });
    await button(page, 'Choose a time zone').click();
    await expect(page.getByText('in New York: today at 14:00 and tomorrow at 02:00')).toBeVisible();
    await button(page, 'Keep Madrid time').click();
    await expect(button(page, /^Ticagrelor 90 mg 20:00/)).toContainText('Madrid time (14:00 here)');

    await button(page, 'Change time zone').click();
    await page.getByRole('radio', { name: 'Move to New York time' }).click();
    await expect(page.getByText('18 hours instead of 12 hours')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Move to New York time').click();
    await expect(button(page, /^Ticagrelor 90 mg 20:00/)).toContainText('20:00 · Scheduled');
    await expect(button(page, 'Change time zone')).toBeHidden();
});

test('a confirmation that cannot be saved says so, and its doses stay due', async ({
    server,
    open,
}) => {
    const page = await open((await patientAt(server, '08:05')).patient);
    await button(page, 'Take both').waitFor();
    const makeRoom = await fillStorage(page);
    await button(page, 'Take both').click();
    await expect(page.getByRole('dialog')).toContainText('storage');
    await button(page, 'OK').click();
    await expect(page.getByText('08:00 · Due now')).toBeVisible();

    await makeRoom();
    await button(page, 'Take both').click();
    await button(page, 'Undo').waitFor();
    await page.reload();
    await expect(page.getByText('08:00 · Taken')).toBeVisible();
});
