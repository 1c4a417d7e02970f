import { addDays } from 'domain/time/calendar';
import { HOUR } from 'domain/time/units';
import { localDate } from 'domain/time/zone';
import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { MADRID, prescribe, tablets } from 'test/support/agenda';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { cutOff } from 'test/support/portal';
import { field, press } from 'test/support/screens';
import { seed } from 'test/support/seed';

async function clinic(server) {
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    const careLink = await link(patient, nurse);
    const folder = `/patients/${patient.user.id}`;
    return { patient, nurse, careLink, folder };
}

async function newTab(beside, path) {
    const tab = await beside.context().newPage();
    await tab.goto(path);
    return tab;
}

const box = (page) => page.getByRole('textbox', { name: 'Message' });

async function write(page, text) {
    await box(page).fill(text);
    await press(page, 'Send');
    await expect(page.getByRole('log')).toContainText(text);
}

test('a professional works in three tabs, and a closed tab’s unsent write is sent once', async ({
    server,
    open,
}) => {
    const { nurse, folder } = await clinic(server);
    const first = await open(nurse, { path: `${folder}/questionnaires`, width: 1280 });
    await press(first, 'Assign a questionnaire');
    const second = await newTab(first, `${folder}/messages`);
    const third = await newTab(first, `${folder}/questionnaires`);
    await write(second, 'Good morning');
    await box(second).fill('Half typed');
    const sent = [];
    first.context().on('response', (response) => {
        if (response.ok() && response.request().postData()?.includes('"assignments"'))
            sent.push(response);
    });

    await cutOff(first);
    await first.getByRole('radio', { name: 'Weekly check-in' }).click();
    await press(first, 'Assign');
    await expect(first.getByText('1 change to send')).toBeVisible();
    // Every tab's access token has expired by now.
    server.clock.set(server.clock.now().getTime() + 2 * HOUR);
    await first.close();

    await expect(third.getByRole('region', { name: 'Pending' })).toContainText('Weekly check-in');
    await expect(box(second)).toHaveValue('Half typed');
    await write(second, 'Please answer the check-in');
    await expect(second.getByRole('log')).toContainText(/check-in.*Sent/);
    expect(sent).toHaveLength(1);
});

test('signing out counts another tab’s unsent writes, and every tab follows it out and in', async ({
    server,
    open,
}) => {
    const { nurse, folder } = await clinic(server);
    const first = await open(nurse, { path: `${folder}/messages`, width: 1280 });
    await expect(box(first)).toBeVisible();
    const reconnect = await cutOff(first);
    await write(first, 'Never sent');

    const second = await newTab(first, '/my-account');
    await press(second, 'Sign out');
    await expect(second.getByText('1 change hasn’t been sent')).toBeVisible();
    await press(second, 'Delete and sign out');
    await expect(first.getByText('You are signed out.')).toBeVisible();

    await field(second, 'E-mail address').fill(nurse.email);
    await field(second, 'Password').fill(nurse.password);
    await reconnect();
    await press(second, 'Sign in');
    await expect(first).toHaveURL('/patients');
    await first.goto(`${folder}/messages`);
    await write(first, 'Hello again');
    await expect(first.getByRole('log')).not.toContainText('Never sent');
});

/** All that the browser holds on disk for the portal, as text. */
async function onDisk(page) {
    const files = await page.evaluate(async () =>
        Array.fromAsync((await navigator.storage.getDirectory()).keys()),
    );
    expect(files).toEqual([]);
    return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('tabs left alone all sign out, and keep an unsent write but nothing of the folder', async ({
    server,
    open,
}) => {
    const { nurse, folder } = await clinic(server);
    const first = await open(nurse, { path: `${folder}/messages`, width: 1280 });
    await write(first, 'Good morning');
    await expect(first.getByRole('log')).toContainText('Sent');
    const list = await newTab(first, '/patients');
    const opening = first.context().waitForEvent('page');
    await list
        .getByRole('button', { name: /Sample Patient/ })
        .click({ modifiers: ['ControlOrMeta'] });
    const second = await opening;
    await expect(second.getByRole('link', { name: 'Overview' })).toBeVisible();
    await expect(list).toHaveURL('/patients');
    const reconnect = await cutOff(first);
    await first.context().setOffline(true);
    await write(first, 'Please call us');

    await first.clock.fastForward(HOUR);
    for (const tab of [first, list, second]) await expect(field(tab, 'Password')).toBeVisible();
    const kept = await onDisk(first);
    expect(kept).toContain('Please call us');
    expect(kept).not.toMatch(/Sample Patient|Good morning|label-catalogue/);

    await first.context().setOffline(false);
    await reconnect();
    await field(second, 'Password').fill(nurse.password);
    await press(second, 'Sign in');
    await expect(first.getByRole('log')).toContainText(/Please call us.*Sent/);
    await expect(first.getByText('Please call us')).toHaveCount(1);
    await expect.poll(() => onDisk(first)).not.toContain('Please call us');
});

async function askedToDelete(server, open) {
    const { patient, nurse, careLink, folder } = await clinic(server);
    const startDate = addDays(localDate(server.clock.now(), MADRID), -1);
    const { id, writes } = prescribe('Ramipril', tablets('5 mg', ['08:00']), { startDate });
    await seed(nurse, patient.user.id, ...writes);
    const path = `${folder}/medicines/${id}`;
    const portal = await open(nurse, { path, width: 1280 });
    await press(portal, 'Delete: added by mistake');
    await expect(portal.getByText('Delete Ramipril?')).toBeVisible();
    const revoke = async () => bodyOf(await patient.api.delete(`care-links/${careLink.id}`));
    return { portal, path, revoke, grant: () => link(patient, nurse) };
}

test('a question about a folder closes when the patient ends the access', async ({
    server,
    open,
}) => {
    const { portal, path, revoke } = await askedToDelete(server, open);
    const second = await newTab(portal, path);
    await expect(second.getByRole('heading', { name: 'Ramipril' }).first()).toBeVisible();
    await revoke();
    for (const tab of [portal, second]) {
        await expect(tab.getByText('You don’t have access to this folder')).toBeVisible();
    }
    await expect(portal.getByText('Delete Ramipril?')).toBeHidden();
});

test('a refused deletion names the patient and the medicine, and never shows as done', async ({
    server,
    open,
}) => {
    const { portal, path, revoke, grant } = await askedToDelete(server, open);
    const reconnect = await cutOff(portal);
    await revoke();
    await press(portal, 'Delete');
    await expect(portal.getByText('Ramipril deleted')).toBeVisible();
    await reconnect();
    await press(portal, 'Back to patients');
    await portal.getByText('1 change wasn’t accepted').click();

    await expect(portal.getByText('A former patient · Ramipril')).toHaveCount(1);
    await expect(portal.getByText('You deleted this.')).toBeVisible();
    await expect(portal.getByText(/08:00|5 mg/)).toHaveCount(0);
    await expectAccessible(portal);

    await grant();
    await portal.reload();
    await expect(portal.getByText('Sample Patient · Ramipril')).toBeVisible();
    await portal.goto(path);
    await expect(portal.getByRole('button', { name: 'Stop', exact: true })).toBeVisible();
    await expect(portal.getByText(/Stopped|Deleted/)).toHaveCount(0);
});

test('sign-in offers to remove the records that an ended sign-in has left', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    const page = await open(patient);
    await expect(page).toHaveURL('/agenda');
    const change = { currentPassword: patient.password, newPassword: 'a new password' };
    bodyOf(await patient.api.post('me/password', change));
    await expect(page.getByText('Please sign in again.')).toBeVisible();
    await page.reload();

    const isOnDisk = () =>
        page.evaluate(async () => {
            const holdsName = async (entry) =>
                entry.kind === 'file'
                    ? (await (await entry.getFile()).text()).includes('Sample Patient')
                    : (await Array.fromAsync(entry.values(), holdsName)).includes(true);
            return holdsName(await navigator.storage.getDirectory());
        });
    expect(await isOnDisk()).toBe(true);
    await press(page, 'Remove them from this device');
    await press(page, 'Remove');
    await expect(page.getByText('Records from an earlier sign-in')).toBeHidden();
    expect(await isOnDisk()).toBe(false);
});
