import { newPatient } from '../support/accounts';
import { at, day } from '../support/agenda';
import { expect, expectAccessible, test } from '../support/fixtures';

test('tasks are added, logged, edited and deleted once or as a series', async ({
    server,
    open,
}) => {
    server.clock.set(at('09:00'));
    const page = await open(await newPatient(server));
    const button = (name) => page.getByRole('button', { name, exact: true });
    const choose = (field, label) =>
        page.getByRole('combobox', { name: field }).selectOption({ label });

    await button('Add a task').click();
    await button('Save task').click();
    await expect(page.getByText('Enter a title')).toBeVisible();
    await expectAccessible(page);
    await choose('Type', 'Appointment');
    await page.getByLabel('Title').fill('<b>Cardiology</b>');
    await page.getByLabel('Time').fill('10:15');
    await page.getByLabel('Notes').fill('Bring the boxes');
    await button('Save task').click();

    await button(/^<b>Cardiology<\/b> 10:15/).click();
    await expect(page.getByText('Bring the boxes')).toBeVisible();
    await page.getByLabel('How did it go?').fill('All well');
    await expectAccessible(page);
    await button('Mark as done').click();
    await expect(button(/^<b>Cardiology/)).toContainText('Done');

    await button('Add a task').click();
    await choose('Type', 'Measurement');
    await choose('What to measure', 'Weight');
    await page.getByLabel('Time').fill('07:30');
    await choose('Repeat', 'Daily');
    await button('Save task').click();
    await button(/^Weight 07:30/).click();
    await page.getByRole('textbox', { name: 'Weight' }).fill('82,5');
    await button(/^Save/).click();
    await expect(button(/^Weight 07:30/)).toContainText(/82.5 kg.*Done/);

    await button('Next day').click();
    await button(/^Weight 07:30/).click();
    await button('Edit task').click();
    await button('Change all from today').click();
    await page.getByLabel('Time').fill('08:15');
    await button('Save task').click();
    await button(/^Weight 08:15/).click();
    await button('Delete').click();
    await button('Delete this occurrence').click();
    await expect(page.getByText('Nothing is planned for this day')).toBeVisible();

    await button('Next day').click();
    await expect(page).toHaveURL(`/agenda?date=${day(2)}`);
    await button(/^Weight 08:15/).click();
    await button('Delete').click();
    await button('Delete the whole series').click();
    await expect(page.getByText('No tasks yet')).toBeHidden();
    await button('Back to today').click();
    await expect(button(/^Weight 07:30/)).toContainText('Done');

    await page.goto('/agenda?date=2027-02-30');
    await expect(page.getByText('We can’t find that')).toBeVisible();
});
