import { newPatient } from 'test/support/accounts';
import { expect, expectAccessible } from 'test/support/fixtures';
import {
    heartRate,
    onHeldClock,
    pairStrap,
    startSession,
    tap,
    test,
    ZONE_90_TO_120,
} from 'test/support/training';

test('a monitor that is switched off pauses the session, and after 30 s the choices appear', async ({
    server,
    open,
    strap,
}) => {
    const patient = await newPatient(server, ZONE_90_TO_120);
    const page = await open(patient, { path: '/training/start', prepare: strap.wearAt });
    const notice = page.getByText('Monitor lost — reconnecting');
    const goOn = page.getByRole('button', { name: 'Continue without heart rate' });
    const timer = page.getByRole('timer');
    strap.stream(104);
    await pairStrap(page);
    await startSession(page);
    await expect(heartRate(page)).toContainText('In your zone104');
    await expectAccessible(page);

    const loseMonitor = () =>
        onHeldClock(page, async () => {
            await strap.switchOff();
            await expect(notice).toBeVisible();
            const elapsed = await timer.innerText();
            await page.clock.runFor(29_000);
            await expect(goOn).toBeHidden();
            await page.clock.runFor(2000);
            await expect(goOn).toBeVisible();
            await expect(page.getByRole('button', { name: 'Save session' })).toBeVisible();
            await expect(timer).toHaveText(elapsed);
        });

    await loseMonitor();
    await expectAccessible(page);
    strap.switchOn();
    await tap(page, 'Try again');
    await expect(heartRate(page)).toContainText('In your zone104');
    await expect(notice).toBeHidden();

    await loseMonitor();
    const elapsed = await timer.innerText();
    await goOn.click();
    await expect(timer).not.toHaveText(elapsed);
    await tap(page, 'Stop', 'Stop and save');
    await expect(page.getByRole('group', { name: 'Average 104' })).toBeVisible();
});
