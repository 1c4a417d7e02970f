import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { at } from 'test/support/agenda';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { setTime } from 'test/support/portal';
import { saveReading } from 'test/support/readings';
import { field, press } from 'test/support/screens';
import { seed } from 'test/support/seed';

const notice = (page, hasText) => page.getByRole('alert').filter({ hasText });

test.beforeEach(({ server }) => server.clock.set(at('10:00')));

test('a refused pressure that is real is kept, and its alert outlasts a deletion', async ({
    server,
    open,
}) => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    const page = await open(patient, { path: '/measurements/bp/new' });
    await saveReading(page, { Systolic: '65/42 mmHg', Pulse: '128' });
    await expect(page.getByRole('button', { name: 'Call 112' })).toBeInViewport();
    await expectAccessible(page);
    await press(page, 'This reading is real');
    await expect(notice(page, 'Low pressure, fast pulse: contact')).toContainText(
        'Sit or lie down',
    );

    const portal = await open(nurse, { path: `/patients/${patient.user.id}`, width: 1280 });
    const alert = portal.getByRole('button', {
        name: /^Blood pressure.*low pressure, fast pulse.*urgent/i,
    });
    await expect(alert).toContainText('65/42');
    await press(page, 'Delete');
    await expect(page.getByRole('dialog')).toContainText('alert');
    await press(page, 'Delete entry');
    await expect(portal.getByText('Record since deleted')).toBeVisible();
    await expect(portal.getByText('Blood pressure 65/42, pulse 128')).toBeVisible();
});

test('an unlikely result is queried, and a later test does not hide a dangerous one', async ({
    server,
    open,
}) => {
    const page = await open(await newPatient(server), { path: '/measurements/lab/new' });
    await page.getByRole('combobox').selectOption('Potassium');
    await page.getByRole('radio', { name: 'mmol/L' }).click();
    await saveReading(page, { Result: '68' });
    await press(page, 'It says 6.8 mmol/L');
    await expect(notice(page, 'High potassium')).toBeVisible();

    await page.goto('/measurements/lab/new');
    await page.getByRole('combobox').selectOption('INR');
    await saveReading(page, { Result: '2,4' });
    await expect(page).toHaveURL('/health');
    await expect(notice(page, 'High potassium')).toContainText('6.8 mmol/L');
});

test('a form left open for a day saves its reading as of now', async ({ server, open }) => {
    const page = await open(await newPatient(server), { path: '/measurements/bp/new' });
    await field(page, 'Systolic').fill('195');
    await setTime(server, at('11:30', 1), page);
    await expect(field(page, 'Date')).toHaveValue('2027-01-12');
    await saveReading(page, { Diastolic: '115' });
    await expect(page.getByText(/^Today, 11:3/)).toBeVisible();
    await page.goto('/health');
    await expect(notice(page, 'Very high pressure')).toBeVisible();
});

test('the exercise card adds up the day', async ({ server, open }) => {
    const patient = await newPatient(server);
    const walk = (minutes, time) =>
        put('measurements', randomUUID(), {
            kind: 'exercise',
            values: { type: 'walking', minutes },
            takenAt: at(time).toISOString(),
        });
    await seed(patient, patient.user.id, walk(30, '08:00'), walk(15, '09:00'));
    const page = await open(patient, { path: '/health' });
    await expect(page.getByRole('button', { name: 'Exercise' })).toContainText('45 minutes');
});
