import { randomUUID } from 'node:crypto';

import { createInvite } from 'server/account/invites';
import { LIFETIMES } from 'server/limits';
import { apiOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, test } from 'test/support/fixtures';
import { mailedCode } from 'test/support/inbox';
import { expectScreen, field, press } from 'test/support/screens';

test('a patient registers, types the mailed code and is led through onboarding', async ({
    server,
    open,
}) => {
    const password = randomUUID();
    const page = await open(null, {
        zone: 'America/New_York',
        prepare: (page) =>
            page.addInitScript(() => {
                let answer = 'default';
                Object.defineProperty(Notification, 'permission', { get: () => answer });
                Notification.requestPermission = async () => (answer = 'granted');
            }),
    });
    await expectScreen(page, 'Sign in');
    await press(page, 'Create an account');
    await field(page, 'E-mail address').fill(' Sample@Example.org ');
    await field(page, 'Choose a password').fill('short');
    await press(page, 'Create account');
    await expect(field(page, 'Choose a password')).toHaveAccessibleDescription(/Use at least 10/);
    await expect(field(page, 'Choose a password')).toBeFocused();
    await press(page, 'Show password');
    await expect(field(page, 'Choose a password')).not.toHaveAttribute('type', 'password');
    await expectScreen(page, 'Create an account');
    await field(page, 'Choose a password').fill(password);
    await page.keyboard.press('Enter');

    await expectScreen(page, 'Confirm your e-mail');
    await press(page, 'Send a new code');
    await expect(page.getByText('A new e-mail is on its way')).toBeVisible();
    expect(server.mails).toHaveLength(2);
    const code = mailedCode(server, 'sample@example.org')!;
    await field(page, 'Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await press(page, 'Confirm');

    await expectScreen(page, 'Welcome to Mendbeat');
    await press(page, 'Get started');
    await press(page, 'Continue');
    await expect(page.getByText('Enter your name')).toBeVisible();
    await field(page, 'Your name').fill('Sample Patient A');
    await expect(page.getByText('Enter your name')).toBeHidden();
    await field(page, 'Year of birth').fill('1952');
    await page.keyboard.press('Enter');
    await field(page, 'Date of your heart event').fill('2025-11-03');
    await press(page, 'Continue');
    await field(page, 'Lowest at rest').fill('55');
    await press(page, 'Continue');
    await expect(page.getByText('Enter both numbers, or neither')).toBeVisible();
    await expectScreen(page, 'Heart rate at rest');
    await field(page, 'Highest at rest').fill('70');
    await press(page, 'Continue');
    await expect(field(page, 'Lowest in training')).toBeEmpty();
    await field(page, 'Lowest in training').fill('120');
    await field(page, 'Highest in training').fill('160');
    await press(page, 'Continue');
    await press(page, 'Someone else: leave it out');
    await expectScreen(page, 'Reminders');
    await press(page, 'Allow reminders');
    await expect(page.getByText('Step 6 of 8')).toBeVisible();
    expect(await page.evaluate(() => Notification.permission)).toBe('granted');
    await press(page, 'Continue');
    await expect(page.getByText('There is no health app to copy to here')).toBeVisible();
    await press(page, 'Continue');
    await expectScreen(page, 'Your care team');
    await press(page, 'Continue');
    await expect(page.getByText('No tasks yet')).toBeVisible();

    const { data } = await apiOf(server).post('auth/sign-in', {
        email: 'sample@example.org',
        password,
    });
    const profiles = () => apiOf(server, data.accessToken).get(`patients/${data.user.id}/profiles`);
    await expect
        .poll(async () => (await profiles()).data.records)
        .toMatchObject([
            { birthYear: 1952, restingLow: 55, hrZoneLow: null, timeZone: 'America/New_York' },
        ]);
});

test('a professional needs an invite code, and can finish from the mailed link', async ({
    server,
    open,
}) => {
    const password = randomUUID();
    const page = await open(null, { path: '/register', width: 1280 });
    await page.getByRole('radio', { name: 'I’m a patient' }).press('ArrowDown');
    await field(page, 'Invite code').fill('NOT-ISSUED');
    await field(page, 'Your name').fill('Sample Nurse');
    await field(page, 'E-mail address').fill('nurse@example.org');
    await field(page, 'Choose a password').fill(password);
    await press(page, 'Create account');
    await expect(field(page, 'Invite code')).toHaveAccessibleDescription(/wrong, used or expired/);
    await field(page, 'Invite code').fill((await createInvite(server)).code.toLowerCase());
    await press(page, 'Create account');
    await expect(field(page, 'Six-digit code')).toBeVisible();

    const [path] = server.mails[0]!.text.match(/\/verify\S+/)!;
    const other = await open(null, { path, width: 1280 });
    await expectScreen(other, 'Confirm your e-mail');
    await field(other, 'Password').fill(password);
    await press(other, 'Confirm');
    await expectScreen(other, 'Patients');
});

test('a forgotten password is replaced with a mailed code', async ({ server, open }) => {
    const { email, password } = await newPatient(server);
    const page = await open(null);
    await field(page, 'E-mail address').fill(email);
    await press(page, 'Forgotten your password?');
    await expectScreen(page, 'Forgotten password');
    await press(page, 'Send the code');
    await expectScreen(page, 'Choose a new password');
    await field(page, 'Six-digit code').fill(mailedCode(server, email)!);
    await field(page, 'New password').fill(randomUUID());
    await press(page, 'Save and sign in');

    await expect(page).toHaveURL('/agenda');
    expect((await apiOf(server).post('auth/sign-in', { email, password })).status).toBe(401);
});

test('a reset link works while signed in', async ({ server, open }) => {
    const patient = await newPatient(server);
    const [email, password] = [patient.email, randomUUID()];
    await apiOf(server).post('auth/forgot-password', { email });
    const query = new URLSearchParams({ email, code: mailedCode(server, email)! });
    const page = await open(patient, { path: `/reset-password?${query}` });
    await field(page, 'New password').fill(password);
    await press(page, 'Save and sign in');

    await expect(page).toHaveURL('/agenda');
    await page.goto('/sync');
    await expect(page.getByText('Last synced')).toBeVisible();
    expect((await apiOf(server).post('auth/sign-in', { email, password })).status).toBe(200);
});

test('an address survives a wrong password, signing in and a reload', async ({ server, open }) => {
    const { email, password } = await newPatient(server);
    const path = '/agenda?date=2026-03-04';
    const page = await open(null, { path });
    await field(page, 'E-mail address').fill(email);
    await field(page, 'Password').fill('not the password');
    await press(page, 'Sign in');
    await expect(page.getByRole('alert')).toContainText('password');
    await field(page, 'Password').fill(password);
    await press(page, 'Sign in');

    await expect(page.getByText('4 Mar').first()).toBeVisible();
    await page.reload();
    await expect(page.getByText('4 Mar').first()).toBeVisible();
    await expect(page).toHaveURL(path);
});

test('signing in before confirming the address sends a fresh code', async ({ server, open }) => {
    const account = { email: 'sample@example.org', password: randomUUID(), role: 'patient' };
    await apiOf(server).post('auth/register', account);
    server.clock.set(Date.now() + LIFETIMES.mailedCode);
    const page = await open(null);
    await field(page, 'E-mail address').fill(account.email);
    await field(page, 'Password').fill(account.password);
    await press(page, 'Sign in');
    await expect(page.getByText('We sent an e-mail')).toBeVisible();
    await field(page, 'Six-digit code').fill(mailedCode(server, account.email)!);
    await press(page, 'Confirm');
    await expect(page.getByText('Welcome to Mendbeat')).toBeVisible();
});

test('a professional whose sign-in has lapsed comes back to the same patient', async ({
    server,
    open,
}) => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    const path = `/patients/${patient.user.id}/treatment`;
    const page = await open(nurse, { path, prepare: (page) => page.context().clearCookies() });

    await expect(page.getByText('Please sign in again')).toBeVisible();
    await expect(field(page, 'E-mail address')).toHaveValue(nurse.email);
    await field(page, 'Password').fill(nurse.password);
    await press(page, 'Sign in');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Treatment');
    await expect(page).toHaveURL(path);
});
