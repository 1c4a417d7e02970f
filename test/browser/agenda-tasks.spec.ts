import { newPatient } from '../support/accounts';
import { at, day, planTask } from '../support/agenda';
import { expect, expectAccessible, test } from '../support/fixtures';
import { seed } from '../support/seed';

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

test('one day of a repeating task moves, and the days before it stay', async ({ server, open }) => {
    server.clock.set(at('09:00'));
    const patient = await newPatient(server);
    await seed(
        patient,
        patient.user.id,
        planTask('Wound check', at('11:00'), { repeatRule: 'daily' }),
    );
    const page = await open(patient, { path: `/agenda?date=${day(2)}` });
    const button = (name) => page.getByRole('button', { name, exact: true });

    await button(/^Wound check/).click();
    await button('Edit task').click();
    await expect(page.getByText('This one or all?')).toBeVisible();
    await button('Change only this one').click();
    await page.getByLabel('Date').fill(day(3));
    await page.getByLabel('Time').fill('18:00');
    await expectAccessible(page);
    await button('Save task').click();
    await expect(page.getByText('Nothing is planned for this day')).toBeVisible();

    await button('Next day').click();
    await button(/^Wound check 18:00/).click();
    await expect(page.getByText('Thursday 14 January, 18:00')).toBeVisible();
    await page.goto(`/agenda?date=${day(1)}`);
    await expect(button(/^Wound check 11:00/)).toBeVisible();
});

test('an appointment at home is added from abroad on the clock of home', async ({
    server,
    open,
}) => {
    server.clock.set(at('15:00'));
    const patient = await newPatient(server);
    await seed(patient, patient.user.id, planTask('Wound check', at('11:00')));
    const page = await open(patient, { path: `/agenda?date=${day(9)}`, zone: 'America/New_York' });
    const button = (name) => page.getByRole('button', { name, exact: true });
    await button('Choose a time zone').click();
    await page.getByRole('radio', { name: 'Move to New York time' }).click();
    await button('Move to New York time').click();

    await button('Add a task').click();
    await page.getByRole('combobox', { name: 'Type' }).selectOption({ label: 'Appointment' });
    await page.getByLabel('Title').fill('Cardiology');
    await page.getByLabel('Time', { exact: true }).fill('10:00');
    await page.getByRole('radio', { name: 'Madrid time' }).click();
    await expectAccessible(page);
    await button('Save task').click();
    await expect(button(/^Cardiology 04:00/)).toBeVisible();
});
