import { randomUUID } from 'node:crypto';

import { PHQ_9 } from 'domain/questionnaires/bundled/screeners';
import { put, remove } from 'domain/records/writes';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { at, day } from 'test/support/agenda';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { setTime } from 'test/support/portal';
import { field, press } from 'test/support/screens';
import { seed } from 'test/support/seed';

async function pair(server) {
    server.clock.set(at('10:00'));
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    return { patient, nurse };
}

const listed = (page, name) => page.getByRole('region', { name }).getByRole('button');

test('a weekly questionnaire asks one week at a time, until it is withdrawn', async ({
    server,
    open,
}) => {
    const { patient, nurse } = await pair(server);
    const phone = await open(patient, { path: '/questionnaires' });
    const openPortal = () =>
        open(nurse, { path: `/patients/${patient.user.id}/questionnaires`, width: 1280 });
    const portal = await openPortal();
    async function chooseWeekly() {
        await press(portal, 'Assign a questionnaire');
        await portal.getByRole('radio', { name: 'Weekly check-in' }).click();
        await portal.getByRole('switch', { name: 'Repeat every week' }).click();
    }
    await chooseWeekly();
    await press(portal, 'Assign');
    await expect(listed(phone, 'Coming up')).toHaveText([/until 5 Apr/]);

    await chooseWeekly();
    await expect(portal.getByText('This replaces the one that is already assigned')).toBeVisible();
    await field(portal, 'Until').fill(day(28));
    await expectAccessible(portal);
    await press(portal, 'Assign');
    await expect(listed(phone, 'Coming up')).toHaveText([/until 8 Feb/]);
    await expect(listed(phone, 'Pending')).toHaveText([/Due 18 Jan/]);
    await expect(listed(portal, 'Coming up')).toHaveText([/Every week from 19 Jan until 8 Feb/]);

    await setTime(server, at('10:00', 8), phone);
    await expect(listed(phone, 'Pending')).toHaveText([/Due 25 Jan/]);

    const later = await openPortal();
    await listed(later, 'Coming up').click();
    await press(later, 'Withdraw');
    await press(later, 'Withdraw this and later weeks');
    await expect(listed(phone, 'Coming up')).toHaveCount(0);
    await expect(listed(phone, 'Pending')).toHaveCount(1);
});

test('answers outlast a restart, and help stays when the questionnaire expires or is withdrawn', async ({
    server,
    open,
}) => {
    const { patient, nurse } = await pair(server);
    const id = randomUUID();
    await seed(
        nurse,
        patient.user.id,
        put('assignments', id, { questionnaireId: PHQ_9.id, dueDate: day() }),
    );
    const page = await open(patient, { path: `/questionnaires/${id}` });

    for (let question = 1; question <= 9; question += 1) {
        await expect(page.getByText(`Question ${question} of 9`)).toBeVisible();
        if (question === 7) {
            await expectAccessible(page);
            // Coming back reads the draft from the disk, so the reload cannot overtake its write.
            await press(page, 'Back');
            await listed(page, 'Pending').click();
            await expect(page.getByText('Question 7 of 9')).toBeVisible();
            await page.reload();
            await expect(page.getByText('Question 7 of 9')).toBeVisible();
        }
        await page.getByRole('radio', { name: 'Several days' }).click();
        if (question < 9) await press(page, 'Next');
    }
    const help = page.getByText('Please talk to someone today');

    await setTime(server, at('00:01', 1), page);
    await expect(page.getByText('This questionnaire has expired')).toBeVisible();
    await expect(help).toBeInViewport();

    await seed(nurse, patient.user.id, remove('assignments', id));
    await expect(page.getByText('This questionnaire was withdrawn')).toBeVisible();
    await expect(page.getByText('were not sent')).toBeVisible();
    await expect(help).toBeInViewport();
});
