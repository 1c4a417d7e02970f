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

for (const { secondsInZone, timeInZonePct } of [
    { secondsInZone: 0, timeInZonePct: 0 },
    { secondsInZone: 21, timeInZonePct: 35 },
]) {
    test(`a minute at 130 bpm, but for ${secondsInZone} s, is ${timeInZonePct}% in a zone of 90 to 120`, async ({
        server,
        open,
        strap,
    }) => {
        const patient = await newPatient(server, ZONE_90_TO_120);
        const page = await open(patient, { path: '/training/start', prepare: strap.wearAt });
        await pairStrap(page);
        await startSession(page);

        await onHeldClock(page, async () => {
            for (let second = 0; second < 60; second += 1) {
                await strap.beat(second < secondsInZone ? 100 : 130);
                await page.clock.runFor(1000);
            }
            await expect(heartRate(page)).toContainText(/Above your zone130/);
        });
        await tap(page, 'Stop', 'Stop and save');

        await expect(page.getByRole('group', { name: 'Highest 130' })).toBeVisible();
        await expect(page.getByRole('group', { name: `In zone ${timeInZonePct}%` })).toBeVisible();
        await expectAccessible(page);

        const onServer = async () =>
            (await patient.api.get(`patients/${patient.user.id}/training-sessions`)).data.records;
        await expect
            .poll(onServer)
            .toMatchObject([
                { maxBpm: 130, timeInZonePct, secondsAbove: 60 - secondsInZone, state: 'saved' },
            ]);
    });
}
