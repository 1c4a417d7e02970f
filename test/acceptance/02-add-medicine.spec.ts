import { newPatient } from '../support/accounts';
import { expect, expectAccessible, test } from '../support/fixtures';
import { beginMedicine, choose, press } from '../support/medicineEditor';

test('a medicine at 08:00 and 20:00 takes seven taps, and gives two doses today and dots after', async ({
    server,
    open,
}) => {
    server.clock.set(new Date('2027-01-11T15:00+01:00'));
    const page = await open(await newPatient(server), { path: '/treatment' });
    await expect(page.getByText('No medicines yet')).toBeVisible();
    await expectAccessible(page);
    await page.evaluate(`taps = 0; addEventListener('pointerdown', () => taps++, true)`);

    await beginMedicine(page, 'Ticagrelor', '90 mg', '1', 'Twice a day');
    await expect(
        page.getByText('1 tablet at 08:00 and 20:00, every day, from today.'),
    ).toBeVisible();
    await press(page, 'Save medicine');
    await expect(page.getByText('08:00 has already passed today')).toBeVisible();
    await press(page, 'Taken');
    await expect(page.getByRole('button', { name: /Ticagrelor 90 mg/ })).toBeVisible();
    expect(await page.evaluate('taps')).toBe(7);

    await page.getByRole('link', { name: 'Agenda' }).click();
    await expect(page.getByRole('button', { name: /^Ticagrelor 90 mg/ })).toHaveText([
        /08:00.*Taken/,
        /20:00.*Scheduled/,
    ]);

    await choose(page, 'Month');
    for (const day of ['Tuesday 12 January', 'Sunday 31 January']) {
        const cell = page.getByRole('button', { name: `${day}, Scheduled: 2` });
        await expect(cell.locator('svg > *')).toHaveCount(2);
    }
    await expect(
        page.getByRole('button', { name: 'Sunday 10 January', exact: true }),
    ).toBeVisible();
});
