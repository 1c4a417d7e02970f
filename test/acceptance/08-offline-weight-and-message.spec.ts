import { link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { cutOff } from 'test/support/portal';

const QUESTION = 'Is it all right to walk uphill?';

test('a weight and a message made offline show at once, and reach the professional later', async ({
    server,
    open,
}) => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    const portal = await open(nurse, { width: 1280 });
    const phone = await open(patient, { path: '/measurements/weight/new' });
    await phone.getByRole('textbox', { name: 'Weight' }).fill('82');

    const reconnect = await cutOff(phone);
    await phone.getByRole('button', { name: 'Save' }).click();
    await expect(phone.getByText('82 kg').first()).toBeVisible();
    await phone.goto('/messages');
    await phone.getByRole('button', { name: 'Sample Nurse' }).click();
    await phone.getByRole('textbox', { name: 'Message' }).fill(QUESTION);
    await phone.getByRole('button', { name: 'Send', exact: true }).click();
    await expect(phone.getByRole('log')).toContainText('Pending');

    await phone.reload();
    await expect(phone.getByRole('log')).toContainText(QUESTION);
    await expect(phone.getByRole('log')).toContainText('Pending');
    await expectAccessible(phone);

    await reconnect();
    await expect(phone.getByRole('log')).toContainText('Sent');
    await portal.getByRole('button', { name: /Sample Patient.*1 unread/ }).click();
    const sections = portal.getByRole('navigation', { name: 'This patient' });
    await sections.getByRole('link', { name: 'Readings' }).click();
    await expect(portal.getByRole('main')).toContainText(/82\s*kg/);
    await sections.getByRole('link', { name: 'Messages' }).click();
    await expect(portal.getByText(QUESTION)).toHaveCount(1);
    await expect(phone.getByRole('log')).toContainText('Read');
});
