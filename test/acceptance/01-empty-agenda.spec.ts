import { newPatient } from '../support/accounts';
import { expect, expectAccessible, test } from '../support/fixtures';

test('a new patient’s Agenda shows the empty state and no tasks', async ({ server, open }) => {
    const page = await open(await newPatient(server));

    await expect(page).toHaveURL('/agenda');
    await expect(
        page.getByText("No tasks yet — add one or wait for your care team's plan"),
    ).toBeVisible();
    const tasks = page.getByRole('button', { name: /Scheduled|Due now|Missed|Done/ });
    await expect(tasks).toHaveCount(0);
    await expectAccessible(page);

    await page.getByRole('radio', { name: 'Month' }).click();
    await expect(page.getByRole('button', { name: /Today$/ })).toBeVisible();
    await expect(tasks).toHaveCount(0);
});
