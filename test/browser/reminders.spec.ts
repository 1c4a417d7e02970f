import { newPatient } from '../support/accounts';
import { at, prescribe, tablets } from '../support/agenda';
import { expect, test } from '../support/fixtures';
import { setTime } from '../support/portal';
import { seed } from '../support/seed';

/** A test cannot see the desktop, so the browser's real notifications are noted as they are made. */
const NOTE_NOTIFICATIONS = `
    window.shown = [];
    window.Notification = class extends Notification {
        constructor(...given) {
            super(...given);
            shown.push(this);
        }
    };`;

test('once allowed, a reminder comes for a dose added elsewhere, opens it and snoozes', async ({
    server,
    open,
}) => {
    server.clock.set(at('08:00'));
    const patient = await newPatient(server);
    const page = await open(patient, {
        prepare: (opening) => opening.addInitScript(NOTE_NOTIFICATIONS),
    });
    const shown = () => page.evaluate('shown.map(({ title, body }) => `${title} ${body}`)');

    await expect(page.getByText('Reminders are off')).toBeVisible();
    await page.context().grantPermissions(['notifications']);
    await page.getByRole('button', { name: 'Turn on reminders' }).click();
    await expect(page.getByText('reminders come only while this page is open')).toBeVisible();

    const { writes } = prescribe('Ticagrelor', tablets('90 mg', ['08:30', '12:30']));
    await seed(patient, patient.user.id, ...writes);
    await expect(page.getByText('08:30 · Scheduled')).toBeVisible();
    // Minute by minute, since nothing on the page says when the reminders have been planned.
    for (let minute = 10; minute <= 30; minute += 1) {
        await setTime(server, at(`08:${minute}`), page);
        await expect(page.getByText('12:30 · Scheduled')).toBeVisible();
    }
    await expect.poll(shown).toEqual(['Time for your medicine 1 dose, due at 08:30']);

    await page.evaluate('shown[0].dispatchEvent(new Event("click"))');
    await expect(page).toHaveURL(/\/doses\//);
    await page.getByRole('button', { name: 'Snooze for 15 minutes' }).click();
    await expect(page.getByText(/We’ll remind you again at 08:4\d/)).toBeVisible();
    await setTime(server, at('08:50'), page);
    await expect.poll(shown).toContain('Have you taken your medicine? 1 dose, due at 08:30');
});
