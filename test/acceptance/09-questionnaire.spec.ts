import { link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { cutOff } from 'test/support/portal';

test('an assigned questionnaire is pending, then completed, and the professional sees its answers', async ({
    server,
    open,
}) => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    const phone = await open(patient, { path: '/questionnaires' });
    const portal = await open(nurse, {
        path: `/patients/${patient.user.id}/questionnaires`,
        width: 1280,
    });
    const listed = (page, name) =>
        page.getByRole('region', { name }).getByRole('button', { name: 'Mood (PHQ-9)' });

    await portal.getByRole('button', { name: 'Assign a questionnaire' }).click();
    await portal.getByRole('radio', { name: 'Mood (PHQ-9)' }).click();
    await expectAccessible(portal);
    await portal.getByRole('button', { name: 'Assign', exact: true }).click();
    await listed(phone, 'Pending').click();

    const reconnect = await cutOff(phone);
    const [next, severalDays] = [
        phone.getByRole('button', { name: 'Next' }),
        phone.getByRole('radio', { name: 'Several days' }),
    ];
    await next.click();
    await expect(phone.getByText('Choose an answer')).toBeVisible();
    for (let question = 1; question < 9; question += 1) {
        await expect(phone.getByText(`Question ${question} of 9`)).toBeVisible();
        await severalDays.click();
        await next.click();
    }
    await phone.getByRole('button', { name: 'Back one question' }).click();
    await expect(severalDays).toBeChecked();
    await next.click();
    await severalDays.click();
    await expect(phone.getByRole('button', { name: /Call 112/ })).toBeInViewport();
    await expectAccessible(phone);
    await phone.getByRole('button', { name: 'Send answers' }).click();
    await phone.getByRole('button', { name: 'Done' }).click();
    await expect(listed(phone, 'Completed')).toBeVisible();
    await expect(listed(phone, 'Pending')).toBeHidden();
    await expectAccessible(phone);

    await reconnect();
    await expect(listed(portal, 'Completed')).toContainText('Urgent answer');
    await listed(portal, 'Completed').click();
    await expect(portal.getByRole('heading', { name: 'Score 9 of 27: mild' })).toBeVisible();
    await expect(portal.getByText('Several days')).toHaveCount(9);
    await expectAccessible(portal);
});
