import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { fillStorage } from 'test/support/portal';
import { saveReading } from 'test/support/readings';
import { seed } from 'test/support/seed';

const NOW = '2027-01-07T10:00:00.000Z';

const reading = (kind, values, takenAt = '2027-01-07T08:00:00.000Z') =>
    put('measurements', randomUUID(), { kind, values, takenAt });

const valuesOnServer = (patient) => async () => {
    const { data } = await patient.api.get(`patients/${patient.user.id}/measurements`);
    return data.records.map(({ values }) => values);
};

test.beforeEach(({ server }) => server.clock.set(new Date(NOW)));

test('each kind of reading is entered, and shows on its card', async ({ server, open }) => {
    const patient = await newPatient(server);
    const page = await open(patient, { path: '/health' });
    const entries = [
        { name: 'Weight', fields: { Weight: ' 82,5 ' }, shown: '82.5 kg' },
        { name: 'Blood pressure', fields: { Systolic: '124/78', Pulse: '66' }, shown: '124/78' },
        { name: 'Heart rate', fields: { 'Resting heart rate': '61' }, shown: '61 bpm' },
        { name: 'Diet', radio: '4 · Mostly', fields: { Note: 'Fish' }, shown: '4 out of 5' },
        {
            name: 'Exercise',
            option: 'Something else',
            fields: { activity: 'Golf', 'how long': '45' },
            shown: '45 minutes',
        },
        { name: 'Smoking', fields: { Cigarettes: '0' }, shown: '0 cigarettes' },
        {
            name: 'Lab results',
            option: 'LDL cholesterol',
            radio: 'mmol/L',
            fields: { Result: '1,4' },
            shown: '1.4 mmol/L',
        },
    ];

    for (const { name, option, radio, fields, shown } of entries) {
        await page.getByRole('button', { name: 'Add a reading' }).click();
        await page.getByRole('button', { name, exact: true }).click();
        if (option) await page.getByRole('combobox').selectOption(option);
        if (radio) await page.getByRole('radio', { name: radio }).click();
        if (option || radio) await expectAccessible(page);
        await saveReading(page, fields);
        const card = page.getByRole('button', { name }).filter({ hasText: shown });
        await expect(card.getByRole('img').locator('svg')).toBeVisible();
    }
    await expectAccessible(page);
    await expect
        .poll(valuesOnServer(patient))
        .toEqual([
            { kg: 82.5 },
            { systolic: 124, diastolic: 78, pulse: 66 },
            { bpm: 61 },
            { score: 4, note: 'Fish' },
            { minutes: 45, type: 'Golf' },
            { cigarettes: 0 },
            { test: 'LDL cholesterol', value: 1.4, unit: 'mmol/L' },
        ]);
});

test('a reading completes its task, can be corrected, and reopens the task when deleted', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    const task = { type: 'measurement', title: 'Morning check', startAt: NOW };
    await seed(patient, patient.user.id, put('tasks', randomUUID(), task));
    const page = await open(patient, { path: '/agenda' });
    const button = (name) => page.getByRole('button', { name });

    await button('Morning check').first().click();
    await expectAccessible(page);
    await button('Heart rate').click();
    await saveReading(page, { 'Resting heart rate': '29' });
    await expect(page.getByText('If this reading is real, get help now')).toBeVisible();
    await saveReading(page, { 'Resting heart rate': '44' });
    const notice = page.getByRole('alert').filter({ hasText: 'Slow pulse' });
    await expect(notice).toBeVisible();
    await expectAccessible(page);
    const address = page.url();

    await button('Correct').click();
    await saveReading(page, { 'Resting heart rate': '45' });
    await expect(page.getByText('Corrected on')).toBeVisible();
    await expect(notice).toBeHidden();
    await expect.poll(valuesOnServer(patient)).toEqual([{ bpm: 45 }]);
    await button('Back').click();
    await expect(button('Morning check').first()).toContainText(/45 bpm.*Done/);

    await page.goto(address);
    await button('Delete').click();
    await button('Delete entry').click();
    await expect(page.getByText('Nothing in this time')).toBeVisible();
    await expect.poll(valuesOnServer(patient)).toEqual([]);
    await page.goto('/agenda');
    await expect(button('Morning check').first()).toContainText('Due');
});

test('a professional follows each lab test apart, and can change nothing', async ({
    server,
    open,
}) => {
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);
    const ldl = (value, unit, date) =>
        reading('lab', { test: 'LDL cholesterol', value, unit }, `${date}T08:00:00Z`);
    await seed(
        patient,
        patient.user.id,
        ldl(142, 'mg/dL', '2025-11-04'),
        ldl(71, 'mg/dL', '2026-06-01'),
        ldl(1.4, 'mmol/L', '2026-11-20'),
    );

    const page = await open(nurse, { path: `/patients/${patient.user.id}/health`, width: 1280 });
    await page.getByRole('button', { name: 'Lab results' }).click();
    const results = page.getByRole('button', { name: /^[\d.]+ m/ });
    await expect(results).toContainText(['1.4 mmol/L']);
    await page.getByLabel('Test').selectOption({ label: 'LDL cholesterol · mg/dL' });
    await page.getByRole('radio', { name: '5 years' }).click();
    await expect(results).toHaveText([/^71 mg/, /^142 mg/]);
    await expect(page.getByRole('img', { name: '71 to 142 mg/dL' })).toBeVisible();
    await expectAccessible(page);

    const changes = page.getByRole('button', { name: /Add|Correct|Delete/ });
    await expect(changes).toHaveCount(0);
    await results.first().click();
    await expect(page.getByText('Saved on')).toBeVisible();
    await expect(changes).toHaveCount(0);
});

test('an urgent reading that cannot be stored still shows its banner, and is kept', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    const page = await open(patient, { path: '/measurements/hr/new' });
    await page.getByRole('textbox', { name: 'Resting heart rate' }).fill('121');
    const makeRoom = await fillStorage(page);
    await saveReading(page, {});
    await expect(page.getByRole('alert')).toContainText([/emergency services/, /storage/]);

    await makeRoom();
    await saveReading(page, {});
    await expect.poll(valuesOnServer(patient)).toEqual([{ bpm: 121 }]);
});
