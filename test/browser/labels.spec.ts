import { newPatient } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { giveMedicine } from 'test/support/labelledMedicines';
import { cutOff } from 'test/support/portal';

test('offline, a slip is only offered, and a clash is explained but can be saved', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    await giveMedicine(patient, 'My GTN spray', null);
    await giveMedicine(patient, 'Herbal drops', null);
    const page = await open(patient, { path: '/treatment' });
    await expect(page.getByRole('button', { name: 'Herbal drops' })).toContainText(
        'Not checked for interactions',
    );
    await cutOff(page);
    await page.reload();

    await page.getByRole('button', { name: 'Add medicine' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('sildenfil 50');
    const warning = page.getByRole('alert').filter({ hasText: 'Serious clash' });
    await expect(page.getByText('Did you mean')).toBeVisible();
    await expect(warning).toBeHidden();
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Sildenafil 50 mg' }).click();
    await expect(warning).toContainText('With My GTN spray: Together they can make blood pressure');
    await expect(warning).toContainText('Take no erection medicine until you have asked');
    await expect(
        page.getByText('Don’t stop a prescribed medicine').filter({ visible: true }),
    ).toBeHidden();
    await expect(page.getByText('information only, not clinical advice')).toBeVisible();
    await page.getByRole('textbox', { name: 'Dose per intake' }).fill('1');
    await page.getByRole('radio', { name: 'Only when needed' }).click();
    await page.getByRole('button', { name: 'Save medicine' }).click();

    await expect(page.getByText('My GTN spray and Sildenafil')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Serious clash with Sildenafil' }).click();
    await expect(warning).toContainText('With Sildenafil:');
    await expect(page.getByText('Checked as Nitroglycerin')).toBeVisible();
    await expectAccessible(page);
});

test('offline, rows keep only what needs attention, and a half-known name says what is missing', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    await giveMedicine(patient, 'Brilique', null, '90 mg');
    await giveMedicine(patient, 'Adiro', null, '100 mg');
    await giveMedicine(patient, 'Simvastatina Cinfa', null, '80 mg');
    await giveMedicine(patient, 'Ramipril comp', null);
    await giveMedicine(patient, 'Amitriptylin-neuraxpharm', null);
    const page = await open(patient, { path: '/treatment' });
    const row = (name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });
    await expect(row('Ramipril comp')).toContainText('Partly checked');
    await cutOff(page);
    await page.reload();

    await expect(row('Simvastatina')).toContainText('Serious clash with Brilique');
    await expect(page.getByText('the limit for simvastatin is 40 mg a day')).toBeVisible();
    await expect(row('Amitriptylin')).toContainText('Risky after a heart attack');
    await expect(row('Adiro')).not.toContainText('Usual');
    await expect(page.getByText('Usual')).toHaveCount(1);
    await expectAccessible(page);

    await row('Ramipril comp').click();
    const gap = page.getByRole('status').filter({ hasText: 'Partly checked' });
    await expect(gap).toContainText('Only Ramipril could be checked. We don’t know “comp”');
    await expectAccessible(page);
});

test('a brand with two meanings, and daily methotrexate, ask before saving', async ({
    server,
    open,
}) => {
    const page = await open(await newPatient(server), { path: '/treatment' });
    const dialog = page.getByRole('dialog');
    async function add(name: string) {
        await page.getByRole('button', { name: 'Add medicine' }).click();
        await page.getByRole('textbox', { name: 'Name' }).fill(name);
        await page.getByRole('textbox', { name: 'Dose per intake' }).fill('1');
        await page.getByRole('radio', { name: 'Once a day' }).click();
        await page.getByRole('button', { name: 'Save medicine' }).click();
    }

    await add('Cartia');
    await expect(dialog).toContainText('Which “Cartia” is it?');
    await dialog.getByRole('button', { name: 'Aspirin' }).click();
    await expect(page.getByRole('button', { name: 'Cartia (Aspirin)' })).toBeVisible();

    await add('Methotrexate');
    await expect(dialog).toContainText('Methotrexate is taken on one day a week');
    await dialog.getByRole('button', { name: 'Go back' }).click();
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Methotrexate');
    await page.getByRole('button', { name: 'Save medicine' }).click();
    await dialog.getByRole('button', { name: 'Yes, the label says so' }).click();
    await expect(page.getByRole('button', { name: 'Entered too often' })).toBeVisible();
});
