import { randomUUID } from 'node:crypto';

import { revise } from 'domain/medicines/revise';
import { RECORD_FORMAT } from 'domain/records/format';
import { withFolder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';
import { storeChanges } from 'server/records/storeRows';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { at, prescribe, tablets } from 'test/support/agenda';
import { syncAs, weightChange } from 'test/support/changes';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { cutOff } from 'test/support/portal';
import { seed } from 'test/support/seed';

/** As a later release would, whose hooks know the record. */
const storeLater = (server, change) =>
    withFolder({ ...server, modules: [] }, change.record.patientId, (folder) =>
        storeChanges(folder, [change]),
    );

test('an unknown kind of repeat asks for an update, and plans no dose', async ({
    server,
    open,
}) => {
    server.clock.set(at('06:00'));
    const patient = await newPatient(server);
    const patientId = patient.user.id;
    await seed(patient, patientId, ...prescribe('Evolocumab', tablets('420 mg', ['08:00'])).writes);
    const [record] = await readRecords({ ...server, patientId }, 'regimens');
    Object.assign(record.regimen.dosing, { repeat: { kind: 'monthly', every: 1 } });
    await storeLater(server, { type: 'regimens', record });

    const page = await open(patient);
    await expect(page.getByText('Update Mendbeat')).toBeVisible();
    await expect(page.getByText('Evolocumab')).toHaveCount(0);
    await expectAccessible(page);
});

test('an unknown kind of reading asks for an update, and leaves the app working', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    const phone = await open(patient, { path: '/folder' });
    await expect(phone.getByRole('heading', { level: 1 })).toHaveText('Folder');
    await storeLater(server, weightChange(patient, 80, { kind: 'ecg' }));

    const line = phone.getByText('Update Mendbeat: the plan may be out of date');
    await expect(line).toBeVisible();
    await expect(phone.getByRole('heading', { level: 1 })).toHaveText('Folder');
    await line.click();
    await expect(phone.getByRole('alert')).toContainText(
        /Reload this page.*What you enter is kept/,
    );
    await expectAccessible(phone);
});

test('the care team sees that a patient still has the app of release 1.0.0', async ({
    server,
    open,
}) => {
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);
    const portal = await open(nurse, { path: `/patients/${patient.user.id}`, width: 1280 });
    await patient.api.post(`patients/${patient.user.id}/sync`, { since: 0, asStored: true });
    await expect(portal.getByText('The patient’s app needs an update')).toBeVisible();
});

test('an app that is newer than its server says that the clinic has to update', async ({
    server,
    open,
}) => {
    const page = await open(await newPatient(server));
    await expect(page).toHaveURL('/agenda');
    await page.route('**/sync', (route) => {
        const asStored = { format: RECORD_FORMAT + 1 };
        return route.continue({ postData: { ...route.request().postDataJSON(), asStored } });
    });
    await page.reload();
    await expect(page.getByText('The clinic needs to update its server')).toBeVisible();
});

test('an open portal offers to reload once the server has a new release', async ({
    server,
    open,
}) => {
    const portal = await open(await newProfessional(server), { path: '/patients', width: 1280 });
    const offer = portal.getByText('Reload for the new version of Mendbeat');
    await expect(portal.getByText('No patients yet')).toBeVisible();
    await expect(offer).toBeHidden();

    const reconnect = await cutOff(portal);
    await portal.route(`${server.url}/`, (route) =>
        route.fulfill({ body: '<script src="/next.js"></script>' }),
    );
    await reconnect();
    await expect(offer).toBeVisible();
    await portal.unroute(`${server.url}/`);
    await offer.click();
    await expect(offer).toBeHidden();
});

test('a professional is told to phone until the patient’s phone has re-planned a stop', async ({
    server,
    open,
}) => {
    server.clock.set(at('15:00'));
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);
    const { plan, writes } = prescribe('Ramipril', tablets('5 mg', ['20:00']));
    await seed(nurse, patient.user.id, ...writes);
    const phoneId = randomUUID();
    async function syncPhone() {
        const { until } = await syncAs(patient, patient, { phoneId });
        await syncAs(patient, patient, { since: until, phoneId, remindersPlanned: true });
    }
    await syncPhone();
    await seed(
        nurse,
        patient.user.id,
        revise(plan, { stops: [at('15:00').toISOString()] }, at('15:00')).write,
    );

    const browser = await open(patient, { path: '/treatment' });
    await expect(browser.getByText('Stopped by Sample Nurse').first()).toBeVisible();
    const portal = await open(nurse, {
        path: `/patients/${patient.user.id}/treatment`,
        width: 1280,
    });
    const advice = portal.getByText('The change affects Ramipril, due today at 20:00.');
    await expect(advice).toBeVisible();
    await expectAccessible(portal);
    await syncPhone();
    await expect(advice).toBeHidden();
});

test('a phone three days ahead is told so, and its urgent reading still gets advice and an alert', async ({
    server,
    open,
}) => {
    server.clock.set(at('10:00'));
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    const phone = await open(patient, {
        path: '/measurements/bp/new',
        prepare: (page) => page.clock.setSystemTime(at('10:00', 3)),
    });
    await phone.getByLabel('Systolic').fill('230');
    await phone.getByLabel('Diastolic').fill('130');
    await phone.getByRole('button', { name: 'Save' }).click();

    const portal = await open(nurse, { path: '/patients' });
    await expect(portal.getByText('230/130').first()).toBeVisible();
    await expect(phone.getByText('Today, 10:')).toHaveCount(0);
    await expect(phone.getByText('contact your care team or emergency services')).toBeVisible();
    await phone.getByText('This device’s date or time is wrong').last().click();
    await expect(phone.getByText('set the date and time to automatic')).toBeVisible();
});
