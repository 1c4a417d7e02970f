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

describe('a dose that a nurse removed', () => {
    const stored = (write, time) => ({
        ...occurrenceFields.parse(write.fields),
        id: dose.id,
        updatedAt: at(time).toISOString(),
    });
    const removed = stored(leaveOut(dose), '07:00');
    const removedByVersion1 = { ...removed, removals: undefined };

    it.each([removed, removedByVersion1])(
        'is not needed again once its confirmation is undone',
        (start) => {
            const taken = merged(start, stored(confirm(start, at('08:05')), '08:05'));
            expect(taken.status).toBe('done');
            const undone = merged(taken, stored(undo(taken), '08:06'));
            expect(undone.status).toBe('removed');
            expect(merged(undone, stored(undo(undone), '08:30')).status).toBe('scheduled');
        },
    );

    it('stays removed when a phone that never heard of it confirms and undoes', () => {
        const taken = stored(confirm(dose, at('08:05')), '08:05');
        const undone = stored(undo(taken), '08:06');
        expect(merged(removed, undone).status).toBe('removed');
        expect(merged(merged(removed, taken), undone).status).toBe('removed');
        expect(merged(taken, removed).status).toBe('done');
        expect(merged(merged(taken, removed), undone).status).toBe('removed');
        expect(merged(undone, removed).status).toBe('removed');
    });
});

it('keeps the answers about chest pain that two devices gave', () => {
    const used = { ...occurrenceFields.parse(confirm(dose, at('08:00')).fields), id: dose.id };
    const answered = (chestPain, time) => ({
        ...used,
        chestPain,
        updatedAt: at(time).toISOString(),
    });
    const both = merged(answered({ atRest: true }, '08:01'), answered({ gone: true }, '08:06'));
    expect(both.chestPain).toEqual({ atRest: true, gone: true });
});
