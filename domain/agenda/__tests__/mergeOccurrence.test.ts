import fc from 'fast-check';

import { resolveConflict } from 'domain/records/resolveConflict';
import { at, day, prescribe, tablets } from 'test/support/agenda';

import { confirm, leaveOut, skip, undo } from '../commands';
import { occurrenceFields } from '../occurrence';

const [dose] = prescribe('Aspirin', tablets('100 mg', ['08:00'])).dosesOn(day());

const COMMANDS = {
    confirm,
    undo,
    leaveOut,
    skip: (seen) => skip(seen, 'forgot'),
    erase: () => ({ fields: null }),
};

const step = fc.record({
    device: fc.integer({ min: 0, max: 2 }),
    command: fc.constantFrom(...Object.keys(COMMANDS)),
    pullsFirst: fc.boolean(),
    clockError: fc.integer({ min: -600, max: 600 }),
});

const merged = (existing, record) => resolveConflict({ type: 'occurrences', record }, existing);

it('is done exactly while some confirmation has not been undone by a device that saw it', () => {
    const property = fc.property(fc.array(step, { minLength: 1, maxLength: 12 }), (steps) => {
        const views = [dose, dose, dose];
        const standing = new Set();
        let existing;
        for (const [index, { device, command, pullsFirst, clockError }] of steps.entries()) {
            if (pullsFirst) views[device] = existing && !existing.deleted ? existing : dose;
            const seen = views[device];
            const time = new Date(at('08:00').getTime() + clockError * 1000 + index * 20);
            const { fields } = COMMANDS[command](seen, time);
            const content = fields ? occurrenceFields.parse(fields) : { deleted: true };
            const record = { ...content, id: dose.id, updatedAt: time.toISOString() };

            if (command === 'confirm' && seen.status !== 'done')
                standing.add(record.confirmations[0]);
            if (command === 'undo' || command === 'skip') {
                seen.confirmations.forEach((tap) => standing.delete(tap));
            }
            views[device] = fields ? record : dose;
            existing = merged(existing, record);

            expect(existing.status === 'done').toBe(standing.size > 0);
            expect(merged(existing, record).status).toBe(existing.status);
        }
    });
    fc.assert(property, { seed: 20270111, numRuns: 3000 });
});

it('keeps what an occurrence says of itself when it is parsed again', () => {
    for (const command of [
        confirm(dose, at('08:05')),
        skip(dose, 'other', 'Fasting'),
        leaveOut(dose),
    ]) {
        const once = occurrenceFields.parse(command.fields);
        expect(JSON.stringify(occurrenceFields.parse(once))).toBe(JSON.stringify(once));
    }
});
