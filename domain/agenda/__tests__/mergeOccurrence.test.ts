import fc from 'fast-check';

import { settle } from 'domain/records/settle';
import { at, day, prescribe, tablets } from 'test/support/agenda';

import { confirm, leaveOut, skip, undo } from '../acts';
import { occurrenceFields } from '../occurrence';

const [dose] = prescribe('Aspirin', tablets('100 mg', ['08:00'])).dosesOn(day());

const ACTS = {
    confirm,
    undo,
    leaveOut,
    skip: (seen) => skip(seen, 'forgot'),
    erase: () => ({ fields: null }),
};

const step = fc.record({
    device: fc.integer({ min: 0, max: 2 }),
    act: fc.constantFrom(...Object.keys(ACTS)),
    pullsFirst: fc.boolean(),
    clockError: fc.integer({ min: -600, max: 600 }),
});

const merged = (held, record) => settle({ type: 'occurrences', record }, held);

it('is done exactly while some confirmation has not been undone by a device that saw it', () => {
    const property = fc.property(fc.array(step, { minLength: 1, maxLength: 12 }), (steps) => {
        const views = [dose, dose, dose];
        const standing = new Set();
        let held;
        for (const [index, { device, act, pullsFirst, clockError }] of steps.entries()) {
            if (pullsFirst) views[device] = held && !held.deleted ? held : dose;
            const seen = views[device];
            const time = new Date(at('08:00').getTime() + clockError * 1000 + index * 20);
            const { fields } = ACTS[act](seen, time);
            const content = fields ? occurrenceFields.parse(fields) : { deleted: true };
            const record = { ...content, id: dose.id, updatedAt: time.toISOString() };

            if (act === 'confirm' && seen.status !== 'done') standing.add(record.confirmations[0]);
            if (act === 'undo' || act === 'skip') {
                seen.confirmations.forEach((tap) => standing.delete(tap));
            }
            views[device] = fields ? record : dose;
            held = merged(held, record);

            expect(held.status === 'done').toBe(standing.size > 0);
            expect(merged(held, record).status).toBe(held.status);
        }
    });
    fc.assert(property, { seed: 20270111, numRuns: 3000 });
});

it('keeps what an occurrence says of itself when it is parsed again', () => {
    for (const act of [
        confirm(dose, at('08:05')),
        skip(dose, 'other', 'Fasting'),
        leaveOut(dose),
    ]) {
        const once = occurrenceFields.parse(act.fields);
        expect(JSON.stringify(occurrenceFields.parse(once))).toBe(JSON.stringify(once));
    }
});
