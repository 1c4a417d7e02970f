import { link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, test } from 'test/support/fixtures';
import { cutOff } from 'test/support/portal';

test('revoking clears the patient from the professional’s screen and list, and denies queries', async ({
    server,
    open,
}) => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    const phone = await open(patient, { path: '/care-team' });
    const portal = await open(nurse, { width: 1280 });
    await portal.getByRole('button', { name: 'Sample Patient' }).click();
    await expect(portal.getByRole('banner')).toContainText('Sample Patient');

    const remove = phone.getByRole('button', { name: 'Remove access: Sample Nurse' });
    const confirm = phone.getByRole('button', { name: 'Remove access', exact: true });
    await remove.click();
    const reconnect = await cutOff(phone);
    await confirm.click();
    await expect(phone.getByText('There is no connection, and this needs one')).toBeVisible();
    await phone.getByRole('button', { name: 'OK' }).click();

    await reconnect();
    await remove.click();
    await confirm.click();
    await expect(phone.getByText('Only you can see your records')).toBeVisible();
    await expect(portal.getByText('Sample Patient')).toHaveCount(0);

    await portal.goto('/patients');
    await expect(portal.getByText('No patients yet')).toBeVisible();
    expect((await nurse.api.get(`patients/${patient.user.id}/measurements`)).status).toBe(403);
});
