import { seededRandom } from 'dev/seededRandom';
import { skip } from 'domain/agenda/commands';
import { MINUTE } from 'domain/time/units';
import { at, prescribe } from 'test/support/agenda';
import { startTestServer } from 'test/support/server';

import { linkedPatient } from './linkedPatient';
import {
    dosesFor,
    made,
    MEDICINES,
    prescribeAll,
    reading,
    send,
    taking,
    use,
    WHEN_NEEDED,
} from './recovery';

const DAYS = 50;
const SILDENAFIL = prescribe('Sildenafil', WHEN_NEEDED);

let server;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

/** Seven weeks that meet most of the rules again and again. Some readings are corrected later. */
function troubledRecovery(random) {
    const upTo = (most) => Math.floor(random() * most);
    const doses = dosesFor(DAYS).flatMap((dose) => {
        const luck = random();
        if (luck < 0.08) return made(dose.dueAt, skip(dose, luck < 0.02 ? 'ran-out' : 'forgot'));
        return luck < 0.22 ? [] : taking(dose);
    });
    const days = Array.from({ length: DAYS }, (_, count) => count);
    const readings = days.flatMap((count) => [
        reading(at('07:00', count), 'weight', { kg: 80 + upTo(28) / 10 }),
        reading(at('07:30', count), 'bp', {
            systolic: 110 + upTo(50),
            diastolic: 80,
            pulse: 70 + upTo(42),
        }),
    ]);
    const corrections = readings
        .filter(({ write }) => write.fields.kind === 'weight' && random() < 0.2)
        .map(({ time, write }) =>
            made(+time + MINUTE, {
                ...write,
                fields: { ...write.fields, values: { kg: 79 + upTo(6) } },
            }),
        );
    const uses = Array.from({ length: 24 }, (_, place) =>
        use(
            new Date(+at('15:00', upTo(DAYS)) + upTo(40) * MINUTE),
            place < 6 ? SILDENAFIL : MEDICINES.nitroglycerin,
        ),
    );
    return [...doses, ...readings, ...corrections, ...uses];
}

async function alertsAfter(deliver) {
    server.clock.set(at('00:00'));
    const linked = await linkedPatient(server);
    await prescribeAll(linked);
    await linked.prescribe(SILDENAFIL);
    await deliver(async (time, events) => {
        server.clock.set(time);
        await send(linked, events);
        await linked.alerts();
    });
    const alerts = await linked.alerts();
    return alerts
        .map((alert) => ({ ...alert, revision: 0 }))
        .sort((a, b) => a.id.localeCompare(b.id));
}

test.each([1, 2])(
    'records give the same alerts whether they arrive daily, or late and shuffled (seed %p)',
    async (seed) => {
        const random = seededRandom(seed);
        const events = troubledRecovery(random);

        const daily = await alertsAfter(async (sync) => {
            for (let count = 0; count < DAYS; count += 1) {
                const [from, to] = [at('23:00', count - 1), at('23:00', count)];
                await sync(
                    to,
                    events.filter(({ time }) => time > from && time <= to),
                );
            }
        });
        const shuffled = await alertsAfter(async (sync) => {
            // Three days or so at a time, so that most arrive between records that are already there.
            const batches = new Map();
            for (const event of events) {
                const key = Math.floor(
                    (+event.time - +at('00:00')) / (3 * 24 * 60 * MINUTE) + 2 * random(),
                );
                batches.set(key, [...(batches.get(key) ?? []), event]);
            }
            const inAnyOrder = [...batches.values()]
                .map((batch) => [random(), batch])
                .sort(([a], [b]) => a - b);
            for (const [, batch] of inAnyOrder) await sync(at('23:00', DAYS - 1), batch);
        });

        expect(new Set(daily.map(({ kind }) => kind)).size).toBeGreaterThanOrEqual(5);
        expect(shuffled).toEqual(daily);
    },
    120_000,
);
