import fc from 'fast-check';

import { sessionSeconds } from 'domain/training/duration';

import { NOW, sleep, startWithStrap, wait } from './gym';

const seconds = fc.integer({ min: 0, max: 160 }).map((quarters) => quarters / 4);
const TAPS = [
    ...['pause', 'resume', 'resume', 'connect', 'continueWithout'].map((type) => ({ type })),
    ...['main', 'coolDown'].map((to) => ({ type: 'skip', to })),
];

const STEPS = {
    beats: [fc.tuple(fc.nat(255), fc.nat(150)), (gym, [bpm, count]) => gym.beat(bpm, count)],
    bytes: [fc.uint8Array({ maxLength: 6 }), (gym, bytes) => gym.strap.send(...bytes)],
    power: [fc.boolean(), (gym, on) => (on ? gym.strap.switchOn() : gym.strap.switchOff())],
    tap: [fc.constantFrom(...TAPS), (gym, event) => gym.send(event)],
    wait: [seconds, (_, length) => wait(length)],
    sleep: [seconds, (_, length) => sleep(length)],
    restart: [seconds, (gym, later) => gym.launch(later)],
};
const step = fc.oneof(
    ...Object.entries(STEPS).map(([name, [value]]) => fc.tuple(fc.constant(name), value)),
);

test('any run of packets, drops, pauses and restarts can be saved, and its times add up', async () => {
    const property = fc.asyncProperty(
        fc.array(step, { maxLength: 30, size: 'max' }),
        async (steps) => {
            const gym = await startWithStrap();
            for (const [name, value] of steps) {
                const before = gym.session().activeMs;
                await STEPS[name][1](gym, value);
                expect(before - gym.session().activeMs).toBeLessThanOrEqual(
                    name === 'restart' ? 5000 : 0,
                );
            }
            await gym.send({ type: 'tick' });
            const { activeMs, pausedMs } = gym.session();
            const samples = gym.samples();
            const saved = await gym.finish();
            const duration = sessionSeconds(saved);

            expect(activeMs + pausedMs).toBe(Date.now() - NOW);
            expect(Math.abs(duration * 1000 - activeMs)).toBeLessThanOrEqual(1000);
            expect(Date.parse(saved.endedAt) - NOW).toBeGreaterThanOrEqual(activeMs);
            expect(Date.parse(saved.endedAt)).toBeLessThanOrEqual(Date.now());

            expect(samples.every(({ t }, index) => t < (samples[index + 1]?.t ?? duration))).toBe(
                true,
            );
            expect(saved.secondsBelow + saved.secondsInZone + saved.secondsAbove).toBe(
                samples.length,
            );
            expect(saved.maxBpm).toBe(
                samples.length ? Math.max(...saved.samples.map(({ bpm }) => bpm)) : null,
            );
            expect([gym.session(), gym.strap.connection]).toEqual([null, null]);
        },
    );
    await fc.assert(property, { seed: 180, numRuns: 80 });
});
