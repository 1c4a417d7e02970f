import { newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';

test('a patient lets one professional in by code, another by invitation, and declines a third', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    const [nurse, doctor, stranger] = await Promise.all(
        ['Nurse', 'Doctor', 'Stranger'].map((name) => newProfessional(server, `Sample ${name}`)),
    );
    const phone = await open(patient, { path: '/care-team' });
    const tap = (name) => phone.getByRole('button', { name }).click();

    await tap('Add someone');
    await phone.getByLabel('Care code').fill('AAAA-AAAA');
    await tap('Continue');
    await expect(phone.getByText('Nobody has this code')).toBeVisible();
    await phone.getByLabel('Care code').fill(nurse.user.careCode.toLowerCase().replace('-', ' '));
    await tap('Continue');
    await expect(phone.getByText('Give Sample Nurse access?')).toBeVisible();
    await tap('Give access');

    const portal = await open(doctor, { width: 1280 });
    await portal.getByRole('button', { name: 'Add a patient' }).click();
    await expect(portal.getByText(doctor.user.careCode)).toBeVisible();
    await portal.getByLabel('Or invite by e-mail').fill(patient.email);
    await expectAccessible(portal);
    await portal.getByRole('button', { name: 'Send invitation' }).click();
    await expect(phone.getByText('Sample Doctor asks to join your care team')).toBeVisible();
    await expectAccessible(phone);
    await expect(portal.getByText('No patients yet')).toBeVisible();
    await tap('Accept');
    await tap('Give access');
    await expect(portal.getByRole('button', { name: 'Sample Patient' })).toBeVisible();

    await stranger.api.post('care-links/invitations', { email: patient.email });
    await tap('Decline');
    await expect(phone.getByText('Sample Stranger')).toBeHidden();
    await expect(phone.getByRole('button', { name: 'Remove access' })).toHaveCount(2);
});
