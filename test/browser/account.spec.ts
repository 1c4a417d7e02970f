import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { apiOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { cutOff } from 'test/support/portal';
import { expectScreen, field, press } from 'test/support/screens';

const NAME = 'Sample Patient Q';

/** Looks through the bytes of every file and value that the browser keeps for the site. */
function browserHolds(page: Page, words: string) {
    return page.evaluate(async (words) => {
        async function within(folder: FileSystemDirectoryHandle): Promise<boolean> {
            for await (const entry of folder.values()) {
                const found =
                    entry.kind === 'file'
                        ? (await (await entry.getFile()).text()).includes(words)
                        : await within(entry);
                if (found) return true;
            }
            return false;
        }
        return (
            JSON.stringify(localStorage).includes(words) ||
            within(await navigator.storage.getDirectory())
        );
    }, words);
}

test('a patient changes their details, reminders and password', async ({ server, open }) => {
    const patient = await newPatient(server);
    const page = await open(patient, { path: '/account' });
    await expectScreen(page, 'Account');
    await page.getByRole('switch', { name: 'Name medicines in reminders' }).click();

    await page.getByRole('button', { name: 'Your details' }).click();
    await field(page, 'Lowest in training').fill('90');
    await field(page, 'Highest in training').fill('80');
    await press(page, 'Save details');
    await expect(page.getByText('The highest must be above the lowest')).toBeVisible();
    await expectScreen(page, 'Your details');
    await field(page, 'Highest in training').fill(' 120 ');
    await press(page, 'Save details');
    const profiles = async () =>
        (await patient.api.get(`patients/${patient.user.id}/profiles`)).data.records;
    await expect
        .poll(profiles)
        .toMatchObject([
            { hrZoneHigh: 120, remindersNameMedicines: true, timeZone: 'Europe/Madrid' },
        ]);

    for (const name of ['Permissions', 'Your data']) {
        await page.getByRole('button', { name }).click();
        await expectScreen(page, name);
        await press(page, 'Back');
    }

    const password = randomUUID();
    await press(page, 'Change password');
    await field(page, 'Current password').fill('not the password');
    await field(page, 'New password').fill(password);
    await press(page, 'Change password');
    await expect(field(page, 'Current password')).toHaveAccessibleDescription(/not right/);
    await expectScreen(page, 'Change password');
    await field(page, 'Current password').fill(patient.password);
    await press(page, 'Change password');
    await expect(page.getByText('Your password is changed')).toBeVisible();
    const signIn = await apiOf(server).post('auth/sign-in', { email: patient.email, password });
    expect(signIn.status).toBe(200);
});

test('signing out warns of what is unsent, and then wipes the browser', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    const page = await open(patient, { path: '/account/profile' });
    await field(page, 'Your name').fill(NAME);
    const reconnect = await cutOff(page);
    await press(page, 'Save details');
    await expect(page.getByRole('button', { name: /^Offline · 1 change to send/ })).toBeVisible();

    await press(page, 'Sign out');
    await expect(page.getByRole('dialog', { name: '1 change hasn’t been sent' })).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Stay signed in');
    expect(await browserHolds(page, NAME)).toBe(true);

    await reconnect();
    await press(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
    await expect(page).toHaveURL('/sign-in');
    await expect.poll(() => browserHolds(page, NAME)).toBe(false);
    await expect.poll(() => browserHolds(page, patient.email)).toBe(false);
    await page.goto('/agenda');
    await expect(field(page, 'Password')).toBeVisible();
});

test('deleting the account needs the server, and then wipes the browser', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server, { displayName: NAME });
    const { email, password } = patient;
    const page = await open(patient, { path: '/account/delete' });
    await expectScreen(page, 'Delete my account');
    await field(page, 'Password').fill(password);

    const reconnect = await cutOff(page);
    await press(page, 'Delete my account');
    await press(page, 'Delete for good');
    await expect(page.getByRole('alert')).toContainText('There is no connection');
    expect(await browserHolds(page, NAME)).toBe(true);

    await reconnect();
    await press(page, 'Delete my account');
    await press(page, 'Delete for good');
    await expect(page.getByText('Your account has been deleted')).toBeVisible();
    expect((await apiOf(server).post('auth/sign-in', { email, password })).status).toBe(401);
    await expect.poll(() => browserHolds(page, NAME)).toBe(false);
});

test('a refused write stays, with its words and its reason, until it is discarded', async ({
    server,
    open,
}) => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    const careLink = await link(patient, nurse);
    const page = await open(nurse, { path: `/patients/${patient.user.id}/messages`, width: 1280 });
    await page.getByRole('textbox').fill('How was the walk?');
    const reconnect = await cutOff(page);
    await page.getByRole('button', { name: /^Send/ }).click();
    await patient.api.delete(`care-links/${careLink.id}`);
    await reconnect();

    await press(page, 'Back to patients');
    await press(page, '1 change wasn’t accepted');
    await expect(page.getByText('How was the walk?')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('access');
    await expectScreen(page, 'Sync');
    await press(page, 'Discard');
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
});

test('a professional sees their care code and changes their name', async ({ server, open }) => {
    const nurse = await newProfessional(server);
    const page = await open(nurse);
    await page.getByRole('link', { name: 'Account' }).click();
    await expectScreen(page, 'Account');
    await expect(page.getByRole('main')).toContainText(nurse.user.careCode!);
    await page.getByRole('button', { name: 'Your name' }).click();
    await field(page, 'Your name').fill('Sample Doctor');
    await expectAccessible(page);
    await press(page, 'Save details');
    await expect(page.getByRole('button', { name: 'Sample Doctor' })).toBeVisible();
    expect((await nurse.api.get('me')).data.displayName).toBe('Sample Doctor');
});
