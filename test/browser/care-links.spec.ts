import { newAccount, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { field, press } from 'test/support/screens';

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

test('an invitation shows on both sides, and the folder tells who came, looked and left', async ({
    server,
    open,
}) => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await nurse.api.post('care-links/invitations', { email: patient.email });
    const portal = await open(nurse, { width: 1280 });
    await press(portal, 'Add a patient');
    await expect(portal.getByRole('dialog')).toContainText(patient.email);

    const phone = await open(patient);
    await phone.getByRole('link', { name: /Messages.*1 unread/ }).click();
    await press(phone, 'Accept');
    await press(phone, 'Give access');
    await expect(phone.getByRole('link', { name: 'Messages', exact: true })).toBeVisible();
    expect((await nurse.api.get('care-links/invitations')).data.invitations).toEqual([]);

    const task = { type: 'other', title: 'Blood test', startAt: new Date(), updatedAt: new Date() };
    await nurse.api.put(`patients/${patient.user.id}/tasks/${crypto.randomUUID()}`, task);
    await phone.goto('/care-team');
    await press(phone, 'Remove access: Sample Nurse');
    await press(phone, 'Remove access');
    await expect(phone.getByText('Only you can see your records')).toBeVisible();
    await press(phone, 'Who opened my folder');
    await expect(phone.getByText('Sample Nurse', { exact: true })).toBeVisible();

    await phone.goto('/folder');
    await expect(phone.locator('body')).toContainText(
        /Access ended.*Blood test.*Joined the care team.*Asked for access/,
    );
});

test('onboarding takes a phone number and a care code', async ({ server, open }) => {
    const [patient, nurse] = await Promise.all([
        newAccount(server, 'patient'),
        newProfessional(server),
    ]);
    const page = await open(patient);
    await press(page, 'Get started');
    await field(page, 'Your name').fill('Sample Patient');
    await field(page, 'Year of birth').fill('1952');
    await page.getByLabel('Phone number').fill('07700 900123');
    await press(page, 'Continue');
    await field(page, 'Date of your heart event').fill('2025-11-03');
    for (let step = 2; step < 8; step += 1) {
        await expect(page.getByText(`Step ${step} of 8`)).toBeVisible();
        await page.getByRole('button', { name: /^(Continue|Not now)$/ }).click();
    }
    await field(page, 'Care code').fill(nurse.user.careCode);
    await expectAccessible(page);
    await press(page, 'Continue');
    await press(page, 'Give access');
    await expect(page.getByText('No tasks yet')).toBeVisible();

    const portal = await open(nurse, { path: `/patients/${patient.user.id}`, width: 1280 });
    await expect(portal.getByText('07700 900123')).toBeVisible();
});
