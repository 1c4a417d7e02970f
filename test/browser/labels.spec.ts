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
    await expect(warning).toContainText('Don’t stop a prescribed medicine without asking');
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
