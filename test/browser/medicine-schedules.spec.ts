import type { Page } from '@playwright/test';

import { newPatient } from '../support/accounts';
import { expect, expectAccessible, test } from '../support/fixtures';
import { beginMedicine, choose, field, press, shows } from '../support/medicineEditor';

let page: Page;
test.beforeEach(async ({ server, open }) => {
    server.clock.set(new Date('2027-01-11T07:00+01:00'));
    page = await open(await newPatient(server), { path: '/treatment' });
});

async function saveAndOpen(title: string) {
    await press(page, 'Save medicine');
    await expect(page).toHaveURL('/treatment');
    await press(page, new RegExp(`^${title}`));
}

async function pick(typed: string, match: RegExp) {
    await field(page, 'Name').fill(typed);
    await page.getByRole('group', { name: 'Matching medicines' }).getByText(match).first().click();
}

test('warfarin has an amount for each weekday, in one entry', async () => {
    await beginMedicine(page, 'Warfarin', '5 mg', '0.5', 'Not the same every day');
    await press(page, 'Save medicine');
    await shows(page, 'Choose which days');
    await page.getByLabel('Which days?').selectOption('A dose for each weekday');
    for (const day of ['Monday', 'Wednesday', 'Friday']) await field(page, day).fill('1');
    await field(page, 'Time 1').fill('18:00');
    await shows(
        page,
        '1 tablet at 18:00 on Monday, Wednesday and Friday; ½ tablet at 18:00 on the other days',
    );
    await expectAccessible(page);

    await saveAndOpen('Warfarin');
    await expect(page.getByRole('list', { name: 'The next seven days' })).toHaveText(
        /^Today1 tabletTuesday½ tabletWednesday1 tablet.*Sunday½ tablet$/,
    );
    await expect(page.getByRole('button', { name: 'Get help' })).toBeVisible();
    await expectAccessible(page);

    await press(page, 'Edit');
    await page.getByLabel('Which days?').selectOption('Doses that alternate');
    await field(page, 'Day 1').fill('2');
    await field(page, 'Day 2').fill('1');
    await expectAccessible(page);
    await press(page, 'Save medicine');
    await expect(page.getByRole('list', { name: 'The next seven days' })).toHaveText(
        /^Today2 tabletsTuesday1 tabletWednesday2 tablets/,
    );
});

test('an injection is given every two weeks', async () => {
    await press(page, 'Add medicine or treatment');
    await pick('evolocumab 140 mg', /^Evolocumab/);
    await field(page, 'Dose per intake').fill('1');
    await choose(page, 'Not the same every day');
    await page.getByLabel('Which days?').selectOption('Every week or few weeks');
    await page.getByLabel('Every how many weeks?').fill('2');
    await field(page, 'Count from').fill('2027-01-07');
    await shows(page, '1 injection at 08:00, every 2 weeks, from 21 January.');
    await expectAccessible(page);
    await saveAndOpen('Evolocumab');
    await shows(page, /21 January, 08:00/);
});

test('a spray of 1–2 puffs that expires in three weeks is to be replaced', async () => {
    await press(page, 'Add medicine or treatment');
    await field(page, 'Name').fill('Nitroglycerin spray');
    await press(page, /Nitroglycerin spray”/);
    await field(page, 'Dose per intake').fill('1');
    await choose(page, 'Only when needed');
    await field(page, 'Largest dose at once').fill('2');
    await shows(page, '1–2 puffs when needed');
    await expectAccessible(page);

    await saveAndOpen('Nitroglycerin spray');
    await press(page, 'Count my supply');
    await page.getByLabel('How many do you have now?').fill('150');
    await field(page, 'Expiry date').fill('2027-02-01');
    await expectAccessible(page);
    await press(page, 'Save');
    await shows(page, '150 puffs left');
    await page.goto('/agenda');
    await press(page, /^Replace Nitroglycerin spray.*Expires 1 February/);
    await expectAccessible(page);
    await press(page, 'I replaced it');
    await page.getByLabel('How many do you have now?').fill('200');
    await field(page, 'Expiry date').fill('2029-05-31');
    await press(page, 'Save');
    await shows(page, 'Expires 31 May 2029');
});

test('strength and form are as typed, and never left over from another medicine', async () => {
    await press(page, 'Add medicine or treatment');
    await pick('aspirin 162 mg', /^Aspirin/);
    await expect(field(page, 'Strength')).toHaveValue('162 mg');
    await pick('nitroglycerin tablet', /^Nitroglycerin/);
    await expect(field(page, 'Form')).toHaveValue('tablet');

    await pick('atorvastatin 80', /^Atorvastatin 80/);
    await expect(field(page, 'Strength')).toHaveValue('80 mg');
    await pick('rosuva', /^Rosuvastatin$/);
    await expect(field(page, 'Strength')).toHaveValue('');

    await field(page, 'Strength').fill('80 mg');
    await field(page, 'Dose per intake').fill('1');
    await choose(page, 'Once a day');
    await shows(page, 'Rosuvastatin 80 mg');
    await expectAccessible(page);
    await press(page, 'Save medicine');
    await shows(page, 'Rosuvastatin 80 mg?');
    await expectAccessible(page);
    await press(page, 'Go back');
    await choose(page, '20 mg');
    await saveAndOpen('Rosuvastatin 20');
});
