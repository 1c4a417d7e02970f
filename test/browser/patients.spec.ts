import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';
import { MINUTE } from 'domain/time/units';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { cutOff, setTime } from 'test/support/portal';
import { seed } from 'test/support/seed';

test('an urgent reading rises to the top of an open list, leads to its record and is reviewed', async ({
    server,
    open,
}) => {
    const nurse = await newProfessional(server);
    const unwell = await newPatient(server, { displayName: 'Sample Patient Z' });
    await link(await newPatient(server, { displayName: 'Sample Patient A' }), nurse);
    await link(unwell, nurse);
    const portal = await open(nurse, { width: 1280 });
    await expect(portal.getByText('2 patients, no alerts')).toBeVisible();

    const [id, takenAt] = [randomUUID(), server.clock.now().toISOString()];
    const values = { systolic: 185, diastolic: 112 };
    await seed(unwell, unwell.user.id, put('measurements', id, { kind: 'bp', values, takenAt }));
    const rows = portal.getByRole('button', { name: 'Sample Patient' });
    await expect(rows).toHaveText([/Patient Z.*Blood pressure 185\/112/, /Patient A/]);
    await expectAccessible(portal);

    await portal.getByLabel('Search by name').fill(' z');
    await rows.click();
    await portal.getByRole('button', { name: /^Blood pressure 185/ }).click();
    await expect(portal).toHaveURL(new RegExp(id));
    await portal.reload();
    await expect(portal.getByRole('banner')).toContainText('Sample Patient Z');
    await portal.goBack();
    await expect(portal.getByRole('heading', { name: 'Alerts' })).toBeVisible();
    await expectAccessible(portal);

    await portal.getByRole('button', { name: 'Mark reviewed' }).click();
    await expect(portal.getByText('Nothing to review')).toBeVisible();
    await portal.getByRole('button', { name: 'Back to the list' }).click();
    await expect(portal.getByText('2 patients, no alerts')).toBeVisible();
});

test('an idle portal signs out, and its unsent change still reaches the patient', async ({
    server,
    open,
}) => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    const portal = await open(nurse, { path: `/patients/${patient.user.id}/questionnaires` });
    const wait = (minutes) =>
        setTime(server, new Date(server.clock.now().getTime() + minutes * MINUTE), portal);

    await portal.getByRole('button', { name: 'Assign a questionnaire' }).click();
    await wait(29);
    await portal.getByRole('radio', { name: 'Weekly check-in' }).click();
    await wait(29);
    const reconnect = await cutOff(portal);
    await portal.getByRole('button', { name: 'Assign', exact: true }).click();
    await expect(portal.getByRole('region', { name: 'Pending' })).toBeVisible();
    await wait(31);
    const password = portal.getByLabel('Password', { exact: true });
    await expect(password).toBeVisible();

    await reconnect();
    await password.fill(nurse.password);
    await portal.getByRole('button', { name: 'Sign in' }).click();
    const undelivered = portal.getByText('has not reached the patient’s device yet');
    await expect(undelivered).toBeVisible();
    const phone = await open(patient);
    await expect(phone.getByRole('button', { name: 'Weekly check-in' })).toBeVisible();
    await expect(undelivered).toBeHidden();
});

test('a portal reopened after half an hour asks for the password before it reads anything', async ({
    server,
    open,
}) => {
    const portal = await open(await newProfessional(server));
    await expect(portal.getByText('No patients yet')).toBeVisible();
    await portal.goto('about:blank');
    await portal.clock.fastForward(31 * MINUTE);

    const requests = [];
    portal.on('request', (request) => requests.push(request.url()));
    await portal.goto('/patients');
    await expect(portal.getByLabel('Password', { exact: true })).toBeVisible();
    expect(requests.filter((url) => /api\/(patients|inbox)/.test(url))).toEqual([]);
});
