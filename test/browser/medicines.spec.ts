import type { Page } from '@playwright/test';

import { newPatient } from '../support/accounts';
import { expect, expectAccessible, test } from '../support/fixtures';
import { beginMedicine, choose, field, press, shows } from '../support/medicineEditor';
import { setTime } from '../support/portal';

async function saveAs(page: Page, sentence: string) {
    await expect(page.getByText(sentence, { exact: true })).toBeVisible();
    await press(page, /^Save (medicine|treatment)$/);
    await expect(page).toHaveURL('/treatment');
}

async function addStep(page: Page, date: string, strength: string) {
    await press(page, 'Add a step');
    const sheet = page.getByRole('dialog');
    await field(sheet, 'First day of this step').fill(date);
    await choose(sheet, strength);
    await press(sheet, 'Keep this step');
    await expect(sheet).toBeHidden();
}

const row = (page: Page, title: string) =>
    page.getByRole('button', { name: new RegExp(`^${title}`) });

test('a patient enters six medicines from the hospital, and later three things more', async ({
    server,
    open,
}) => {
    server.clock.set(new Date('2027-01-11T07:00+01:00'));
    const page = await open(await newPatient(server), { path: '/treatment' });

    await beginMedicine(page, 'Aspirin', '100 mg', '1', 'Once a day');
    await saveAs(page, '1 tablet at 08:00, every day, from today.');

    await beginMedicine(page, 'Ticagrelor', '90 mg', '1', 'Twice a day');
    await saveAs(page, '1 tablet at 08:00 and 20:00, every day, from today.');

    await beginMedicine(page, 'Atorvastatin', '80 mg', '1', 'Once a day');
    await field(page, 'Time 1').fill('22:00');
    await saveAs(page, '1 tablet at 22:00, every day, from today.');

    await beginMedicine(page, 'Bisoprolol', '5 mg', '1/2', 'Once a day');
    await saveAs(page, '½ tablet at 08:00, every day, from today.');

    await beginMedicine(page, 'Ramipril', '2.5 mg', '1', 'Once a day');
    await field(page, 'Form').selectOption('Capsule');
    await press(page, /^More options/);
    await addStep(page, '2027-01-25', '5 mg');
    await addStep(page, '2027-02-08', '10 mg');
    await expectAccessible(page);
    await saveAs(
        page,
        '1 capsule of 2.5 mg at 08:00, every day, from today; ' +
            'then 1 capsule of 5 mg at 08:00, every day, from 25 January; ' +
            'then 1 capsule of 10 mg at 08:00, every day, from 8 February.',
    );

    await beginMedicine(page, 'Nitroglycerin', '0.4 mg', '1', 'Only when needed');
    await field(page, 'Most times in 24 hours').fill('3');
    await field(page, 'Shortest gap').fill('5');
    await field(page, 'Gap in').selectOption('Minutes');
    await saveAs(
        page,
        '1 puff when needed, at most 3 times in 24 hours, at least 5 minutes apart, from today.',
    );

    await setTime(server, '2027-01-19T07:00+01:00', page);
    await beginMedicine(page, 'Amoxicillin', '500 mg', '1', 'Three times a day');
    await field(page, 'Form').selectOption('Capsule');
    await field(page, 'End date').fill('2027-01-25');
    await saveAs(
        page,
        '1 capsule at 08:00, 14:00 and 20:00, every day, from today until 25 January.',
    );

    await beginMedicine(page, 'Fish oil', '1000 mg', '2', 'Not the same every day');
    await page.getByLabel('Which days?').selectOption('Chosen days of the week');
    for (const name of ['Monday', 'Thursday']) await page.getByRole('checkbox', { name }).click();
    await saveAs(page, '2 capsules at 08:00, every Monday and Thursday, from today.');

    await press(page, 'Add medicine or treatment');
    await choose(page, 'Other treatment');
    await page.getByRole('textbox', { name: 'Treatment' }).fill('Compression stockings');
    await expect(field(page, 'Strength')).toBeHidden();
    await choose(page, 'Once a day');
    await saveAs(page, 'At 08:00, every day, from today.');
    await expectAccessible(page);

    await page.goto('/agenda?date=2027-01-25');
    const doses = {
        'Aspirin 100 mg': 1,
        'Ticagrelor 90 mg': 2,
        'Atorvastatin 80 mg': 1,
        'Bisoprolol 5 mg ½ tablet': 1,
        'Ramipril 5 mg': 1,
        'Ramipril 2.5 mg': 0,
        Nitroglycerin: 0,
        'Amoxicillin 500 mg': 3,
        'Fish oil 1000 mg 2 capsules': 1,
        'Compression stockings': 1,
    };
    for (const [title, count] of Object.entries(doses))
        await expect(row(page, title)).toHaveCount(count);

    await setTime(server, '2027-01-26T07:00+01:00', page);
    await page.getByRole('link', { name: 'Treatment' }).click();
    await expect(row(page, 'Amoxicillin')).toContainText('Finished yesterday');
    await expect(row(page, 'Ramipril 5 mg')).toContainText('Changes 8 February');

    await setTime(server, '2027-01-26T12:00+01:00', page);
    await row(page, 'Ticagrelor').click();
    await press(page, 'Edit');
    await choose(page, 'Once a day');
    await press(page, 'Save medicine');
    await shows(page, 'the whole of today is: 1 tablet at 08:00.');
    await press(page, 'Start tomorrow');
    await shows(page, 'This medicine protects you from blood clots.');
    await choose(page, 'On medical advice');
    await press(page, 'Save this change');
    await shows(page, 'From tomorrow, 1 tablet of 90 mg at 08:00, every day');
});

test('a medicine is corrected, moved, counted, paused, stopped, restarted and deleted', async ({
    server,
    open,
}) => {
    server.clock.set(new Date('2027-01-11T12:00+01:00'));
    const page = await open(await newPatient(server), { path: '/treatment' });

    await press(page, 'Add medicine or treatment');
    await field(page, 'Name').fill('Night <b>tablet</b>');
    await field(page, 'Dose per intake').fill('1,000');
    await press(page, 'Save medicine');
    await shows(page, 'Do you mean 1000 or 1?');
    await shows(page, 'Choose how often');
    await press(page, 'Back');
    await press(page, 'Keep editing');
    await field(page, 'Dose per intake').fill('1');
    await choose(page, 'Once a day');
    await field(page, 'Time 1').fill('23:30');
    await saveAs(page, '1 tablet at 23:30, every day, from today.');

    await row(page, 'Night <b>tablet</b>').click();
    await press(page, 'Edit');
    await field(page, 'Time 1').fill('00:30');
    // An unsteady second tap must not close the question that the first one raised.
    await page.getByRole('button', { name: 'Save medicine' }).dblclick({ delay: 80 });
    await shows(
        page,
        'Today at 23:30 and tomorrow at 00:30 are 1 hour apart, instead of 24 hours.',
    );
    await press(page, 'Leave out tomorrow at 00:30');
    await shows(page, 'Changed by you');

    await press(page, 'Count my supply');
    await page.getByLabel('How many do you have now?').fill('4');
    await press(page, 'Save');
    await shows(page, /Runs out in \d days/);
    await page.goto('/agenda');
    await press(page, /^Refill Night/);
    await press(page, 'I got more');
    await page.getByLabel('How many did you get?').fill('28');
    await press(page, 'Save');
    await shows(page, '32 tablets left');
    await expectAccessible(page);

    await press(page, 'Pause');
    await field(page, 'Start again on').fill('2027-01-16');
    await choose(page, 'An operation or dental work');
    await expectAccessible(page);
    await press(page, 'Pause medicine');
    await shows(page, 'Paused, starts again 16 January');
    await press(page, 'Resume now');
    await shows(page, 'Resumed by you');

    await press(page, 'Stop');
    await press(page, 'Stop medicine');
    await shows(page, 'Choose a reason');
    await choose(page, 'Side effects');
    await press(page, 'Stop medicine');
    await shows(page, 'Stopped today');
    await press(page, 'Restart');
    await press(page, 'Save medicine');
    await shows(page, 'Restarted by you');

    const address = page.url();
    await press(page, 'Delete: added by mistake');
    await press(page, 'Delete');
    await page.getByRole('link', { name: 'Treatment' }).click();
    await shows(page, 'No medicines yet');
    await page.goto(address);
    await shows(page, 'Deleted by you');
    await shows(page, '1 tablet at 00:30, every day');
});
