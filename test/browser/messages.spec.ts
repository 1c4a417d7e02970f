import { bodyOf, link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { messageWrite } from 'test/support/messages';
import { cutOff } from 'test/support/portal';
import { press } from 'test/support/screens';

const box = (page) => page.getByRole('textbox', { name: 'Message' });

async function write(page, text) {
    await box(page).fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('a conversation counts what is unread, keeps drafts, and keeps what it cannot deliver', async ({
    server,
    open,
}) => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    const careLink = await link(patient, nurse);
    const phone = await open(patient, { path: '/messages' });
    const portal = await open(nurse, {
        path: `/patients/${patient.user.id}/messages`,
        width: 1280,
    });

    await write(portal, 'Is it <b>under</b> 140?');
    await expect(phone.getByRole('link', { name: /Messages.*1 unread/ })).toBeVisible();
    await expect(portal.getByRole('log')).toContainText('Sent');
    await expectAccessible(phone);
    await phone.getByRole('button', { name: /Sample Nurse.*1 unread/ }).click();
    await expect(phone.getByRole('log')).toContainText('Is it <b>under</b> 140?');
    await expect(portal.getByRole('log')).toContainText('Read');

    await write(phone, 'a'.repeat(4001));
    await expect(phone.getByText('Use 4000 characters or fewer')).toBeVisible();
    await box(phone).fill('Yes, 128');
    await portal.getByRole('link', { name: 'Overview' }).click();
    // Coming back reads the draft from the disk, so the reload cannot overtake its write.
    await press(phone, 'Back');
    await phone.getByRole('button', { name: /Sample Nurse/ }).click();
    await expect(box(phone)).toHaveValue('Yes, 128');
    await phone.reload();
    await expect(box(phone)).toHaveValue('Yes, 128');
    await phone.getByRole('button', { name: 'Send', exact: true }).click();
    await portal.getByRole('link', { name: /Messages.*1 unread/ }).click();
    await expect(portal.getByRole('button', { name: /Yes, 128.*1 unread/ })).toBeVisible();
    await expectAccessible(portal);

    const reconnect = await cutOff(phone);
    await write(phone, 'One more thing');
    await patient.api.delete(`care-links/${careLink.id}`);
    await reconnect();
    await expect(phone.getByRole('log')).toContainText(/One more thing.*Not delivered/);
    await expect(box(phone)).toBeHidden();
    await expectAccessible(phone);
});

test('typing straight after Ctrl+Enter is kept, and a new message leaves a reader in place', async ({
    server,
    open,
}) => {
    const [patient, nurse] = await Promise.all([newPatient(server), newProfessional(server)]);
    await link(patient, nurse);
    const [patientId, nurseId] = [patient.user.id, nurse.user.id];
    async function fromNurse(body) {
        const { id, fields } = messageWrite(patientId, nurseId, patientId, body);
        bodyOf(
            await nurse.api.put(`patients/${patientId}/messages/${id}`, {
                ...fields,
                updatedAt: new Date(),
            }),
        );
    }
    for (let number = 0; number < 20; number += 1) await fromNurse(`Note ${number}.`);
    const phone = await open(patient, { path: `/threads/${nurseId}` });
    const log = phone.getByRole('log');

    await box(phone).fill('I feel dizzy');
    await phone.keyboard.press('Control+Enter');
    await phone.keyboard.type('and my chest hurts');
    await expect(log).toContainText(/I feel dizzy.*Sent/);
    await expect(box(phone)).toHaveValue('and my chest hurts');

    await log.hover();
    await phone.mouse.wheel(0, -5000);
    await expect(log.getByText('Note 0.')).toBeInViewport();
    await fromNurse('Call 112 now');
    await expect(phone.getByRole('button', { name: 'New message' })).toBeVisible();
    await expect(log.getByText('Note 0.')).toBeInViewport();
    await press(phone, 'New message');
    await expect(log.getByText('Call 112 now')).toBeInViewport();

    const portal = await open(nurse, { path: '/inbox' });
    await expect(portal.getByRole('button', { name: /Sample Patient/ })).toContainText('1957');
});
