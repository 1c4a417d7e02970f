import { link, newPatient, newProfessional } from '../support/accounts';
import { at, prescribe, tablets } from '../support/agenda';
import { expect, expectAccessible, test } from '../support/fixtures';
import { setTime } from '../support/portal';
import { seed } from '../support/seed';

test('an 08:00 dose unconfirmed at 10:01 is missed, and flags the patient', async ({
    server,
    open,
}) => {
    server.clock.set(at('09:50'));
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    await seed(
        patient,
        patient.user.id,
        ...prescribe('Aspirin', tablets('100 mg', ['08:00'])).writes,
    );
    const [phone, portal] = await Promise.all([open(patient), open(nurse, { width: 1280 })]);
    const listed = portal.getByRole('button', { name: /Sample Patient/ });

    await expect(phone.getByText('08:00 · Due now')).toBeVisible();
    await expect(listed).toBeVisible();
    await expect(listed).not.toContainText('missed');

    await setTime(server, at('10:01'), phone, portal);
    await expect(phone.getByRole('button', { name: /Aspirin 100 mg/ })).toContainText('Missed');
    await portal.reload();
    await expect(listed).toContainText('1 missed dose');
    await expectAccessible(phone);
});
