import { randomUUID } from 'node:crypto';

import { confirm, skip } from 'domain/agenda/commands';
import { CHECK_IN } from 'domain/questionnaires/bundled/checkIn';
import { PHQ_9 } from 'domain/questionnaires/bundled/screeners';
import { put } from 'domain/records/writes';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { at, day, prescribe, tablets } from 'test/support/agenda';
import { test as base, expect, expectAccessible } from 'test/support/fixtures';
import { choose, field, press, shows } from 'test/support/medicineEditor';
import { setTime } from 'test/support/portal';
import { saveReading } from 'test/support/readings';
import { seed } from 'test/support/seed';

/** A patient who has made `writes` and holds their phone at `path`, and their nurse at the Patient List. */
const test = base.extend({
    meet: ({ server, open }, provide) =>
        provide(async (time, path, writes, nursesWrites = []) => {
            server.clock.set(time);
            const [patient, nurse] = await Promise.all([
                newPatient(server),
                newProfessional(server),
            ]);
            await link(patient, nurse);
            await seed(patient, patient.user.id, ...writes);
            await seed(nurse, patient.user.id, ...nursesWrites);
            const [phone, portal] = await Promise.all([
                open(patient, { path }),
                open(nurse, { width: 1280 }),
            ]);
            return {
                phone,
                portal,
                listed: portal.getByRole('button', { name: 'Sample Patient' }),
            };
        }),
});

const isTold = (phone, hasText) =>
    expect(phone.getByRole('alert').filter({ hasText })).toBeVisible();

const alertOn = (portal, label) => portal.getByRole('button', { name: new RegExp(`^${label}`) });

const ticagrelor = () => prescribe('Ticagrelor', tablets('90 mg', ['08:00', '20:00']));

test('ticagrelor skipped 14 times as run out is one urgent alert', async ({ meet }) => {
    const { writes, dosesOn } = ticagrelor();
    const earlier = [0, 1, 2, 3, 4, 5, 6].flatMap((count) => dosesOn(day(count))).slice(0, -1);
    const { phone, portal, listed } = await meet(at('20:05', 6), '/agenda', [
        ...writes,
        ...earlier.map((dose) => skip(dose, 'ran-out')),
    ]);

    await press(phone, /^Ticagrelor 90 mg 1 tablet/);
    await press(phone, 'Skip this dose');
    await choose(phone, 'I have run out');
    await isTold(phone.getByRole('dialog'), 'Ticagrelor prevents blood clots');
    await press(phone.getByRole('dialog'), 'Skip this dose');
    await expect(phone).toHaveURL('/agenda');
    await press(phone, 'Undo');
    await expect(phone.getByText('This raised an urgent alert')).toBeVisible();
    await press(phone, 'Cancel');

    await expect(listed).toContainText('Ticagrelor skipped 14 times: ran out');
    await listed.click();
    await expect(alertOn(portal, 'Ticagrelor')).toHaveText([/Urgent.*since 11 January/]);
});

test('nitroglycerin six times in 25 minutes, just after sildenafil, is urgent for both', async ({
    meet,
    server,
}) => {
    const dosing = {
        ...tablets('', []),
        asNeeded: { amount: 1, dailyMax: null, minGapMinutes: null },
    };
    const writes = ['Nitroglycerin', 'Sildenafil'].flatMap(
        (name) => prescribe(name, dosing).writes,
    );
    const { phone, portal, listed } = await meet(at('20:50'), '/treatment', writes);

    await press(phone, 'Log a use of Sildenafil');
    await isTold(phone, 'Don’t take Nitroglycerin');
    for (const time of ['21:00', '21:05', '21:10', '21:15', '21:20', '21:25']) {
        await setTime(server, at(time), phone);
        await press(phone, 'Log a use of Nitroglycerin');
        await isTold(phone, 'Call for help now');
        await press(phone, 'Back');
    }

    await expect(listed).toContainText(/Nitroglycerin used 6 times in 2\d minutes/);
    await listed.click();
    await expect(alertOn(portal, 'Nitroglycerin used 6 times')).toContainText('Urgent');
    await expect(
        alertOn(portal, 'Nitroglycerin taken \\d+ minutes after Sildenafil'),
    ).toContainText('Urgent');
    await expectAccessible(portal);
});

test('6 kg in three days, potassium 6.8 and INR 9 are each told to both, and outlast a deletion', async ({
    meet,
}) => {
    const before = {
        kind: 'weight',
        values: { kg: 80 },
        takenAt: at('09:00').toISOString(),
    } as const;
    const { phone, portal, listed } = await meet(at('09:00', 3), '/measurements/weight/new', [
        put('measurements', randomUUID(), before),
    ]);
    await saveReading(phone, { Weight: '86' });
    await isTold(phone, 'You have gained 6 kg in 3 days');
    for (const [label, Result] of [
        ['Potassium', '6,8'],
        ['INR', '9'],
    ]) {
        await phone.goto('/measurements/lab/new');
        await phone.getByLabel('Test').selectOption({ label });
        if (label === 'Potassium') await choose(phone, 'mmol/L');
        await saveReading(phone, { Result });
        await isTold(phone, `High ${label}: contact your care team`);
    }

    await expect(listed).toContainText('INR 9 (+1)');
    await listed.click();
    await expect(alertOn(portal, 'Gained 6 kg in 3 days')).toContainText('Warning');
    await expect(alertOn(portal, 'Potassium 6.8')).toContainText('Urgent');
    await alertOn(portal, 'INR 9').click();
    await expect(portal).toHaveURL(/measurements/);
    await phone.goto(portal.url().replace(/\/patients\/[^/]+/, ''));
    await portal.goBack();

    await press(phone, 'Delete');
    await shows(phone, 'it stays with them, marked as deleted');
    await press(phone, 'Delete entry');
    await expect(portal.getByText('Record since deleted')).toBeVisible();
    await expect(portal.getByRole('button', { name: 'Mark reviewed: INR 9' })).toBeVisible();
});

test('a PHQ-9 of 24, and a check-in saying very unwell and run out, are warnings that say so', async ({
    meet,
}) => {
    const [mood, checkIn] = [PHQ_9.id, CHECK_IN.id].map((questionnaireId) =>
        put('assignments', randomUUID(), { questionnaireId, dueDate: day(7) }),
    );
    const { phone, portal, listed } = await meet(
        at('09:00'),
        `/questionnaires/${mood.id}`,
        [],
        [mood, checkIn],
    );
    async function answer(options) {
        for (const [place, option] of options.entries()) {
            if (place) await press(phone, 'Next');
            await shows(phone, `Question ${place + 1} of`);
            await choose(phone, option);
        }
    }
    await answer([...Array(8).fill('Nearly every day'), 'Not at all']);
    await press(phone, 'Send answers');
    await expect(listed).toContainText('Mood (PHQ-9): 24 of 27');

    await phone.goto(`/questionnaires/${checkIn.id}`);
    await answer(['Very unwell', 'No', 'No', 'Some', 'I have run out of one, or stopped it']);
    await press(phone, 'Next');
    await phone.getByRole('textbox').fill('The pharmacy had <none>');
    await press(phone, 'Send answers');

    await listed.click();
    await expect(alertOn(portal, 'Mood')).toContainText('Warning');
    await expect(alertOn(portal, 'Weekly check-in')).toContainText(
        /very unwell and a medicine run out or stopped.*The pharmacy had <none>.*Warning/,
    );
});

test('ticagrelor that the patient entered is urgent when halved, ended and deleted', async ({
    meet,
}) => {
    const { id, writes, dosesOn } = ticagrelor();
    const taken = confirm(dosesOn(day())[0], at('08:00'));
    const { phone, portal, listed } = await meet(at('12:00'), `/medicines/${id}`, [
        ...writes,
        taken,
    ]);
    async function goOn(button, label) {
        const sheet = phone.getByRole('dialog');
        await isTold(sheet, 'clot');
        await choose(sheet, 'Side effects');
        await press(sheet, button);
        await expect(alertOn(portal, label)).toContainText(/Side effects.*Urgent/);
    }
    await listed.click();

    await press(phone, 'Edit');
    await field(phone, 'Dose per intake').fill('0,5');
    await press(phone, 'Save medicine');
    await goOn('Save this change', 'Reduced Ticagrelor');

    await press(phone, 'Edit');
    await field(phone, 'End date').fill(day(2));
    await press(phone, 'Save medicine');
    await goOn('Save this change', 'Ending Ticagrelor early');

    await press(phone, 'Delete: added by mistake');
    await goOn('Delete', 'Deleted Ticagrelor');
    await expect(portal.getByText('Record since deleted')).toHaveCount(2);
    await expectAccessible(portal);
    await alertOn(portal, 'Deleted Ticagrelor').click();
    await expect(portal).toHaveURL(new RegExp(id));
    await shows(portal, /½ tablet.* at 08:00 and 20:00, every day/);
});
