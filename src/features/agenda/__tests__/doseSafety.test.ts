import fc from 'fast-check';

import { confirm, leaveOut, skip } from 'domain/agenda/commands';
import { adviceFor, callsToday, cautionFor } from 'domain/agenda/doseSafety';
import { revise } from 'domain/medicines/revise';
import { MINUTE } from 'domain/time/units';
import { at, day, prescribe, tablets } from 'test/support/agenda';

import { identify, taking } from './safetyPhone';

const [ONCE, TWICE] = [['08:00'], ['08:00', '20:00']];
const everyDays = (every) => ({
    ...tablets('', ONCE),
    repeat: { kind: 'interval', every, firstDay: day() },
});

describe('the advice on a missed 08:00 dose', () => {
    const contextOf = ({ plan, dosesOn }, now) => ({
        nearby: dosesOn(day()),
        plans: [plan],
        identify,
        now,
    });

    it.each([
        ['Ticagrelor', tablets('90 mg', TWICE), at('10:00'), undefined],
        ['Brilinta', tablets('90 mg', TWICE), at('10:01'), 'leave'],
        ['Rivaroxaban', tablets('2,5 mg', TWICE), at('11:00'), 'leave'],
        ['Rivaroxaban', tablets('20 mg', ONCE), at('23:59'), 'take'],
        ['Rivaroxaban', tablets('15 mg', ONCE), at('00:00', 1), 'leave'],
        ['Rivaroxaban', tablets('15 mg', TWICE), at('20:30'), 'take-with-next'],
        ['Rivaroxaban', tablets('15 mg', TWICE), at('00:00', 1), 'leave'],
        ['Rivaroxaban', tablets('', TWICE), at('11:00'), 'ask'],
        ['Apixaban', tablets('5 mg', TWICE), at('18:00'), 'take'],
        ['Apixaban', tablets('5 mg', TWICE), at('18:01'), 'ask'],
        ['Apixaban', tablets('5 mg', TWICE), at('20:00'), 'leave'],
        ['Edoxaban', tablets('60 mg', ONCE), at('23:59'), 'take'],
        ['Warfarin', tablets('5 mg', ONCE), at('00:00', 1), 'leave'],
        ['Clopidogrel', tablets('75 mg', ONCE), at('20:00'), 'take'],
        ['Prasugrel', tablets('10 mg', ONCE), at('20:01'), 'leave'],
        ['Dabigatran', tablets('150 mg', TWICE), at('14:00'), 'take'],
        ['Dabigatran', tablets('150 mg', TWICE), at('14:01'), 'leave'],
        ['Evolocumab', everyDays(14), at('08:00', 7), 'take'],
        ['Alirocumab', everyDays(14), at('08:01', 7), 'ask'],
        ['Semaglutide', everyDays(7), at('08:00', 5), 'take'],
        ['Semaglutide', everyDays(7), at('08:01', 5), 'leave'],
        ['Semaglutide', tablets('7 mg', ONCE), at('11:00'), 'leave'],
        ['Bisoprolol', tablets('5 mg', ONCE), at('11:00'), 'ask'],
        ['Clopidogrel and aspirin', tablets('', ONCE), at('11:00'), 'ask'],
        ['The pink one', tablets('', ONCE), at('11:00'), 'ask'],
    ])('of %s, case %#', (name, dosing, now, advice) => {
        const context = contextOf(prescribe(name, dosing), now);
        expect(adviceFor(context.nearby[0], context)).toBe(advice);
    });

    it('of inclisiran is to take it for three months', () => {
        const adviceAt = (now) => {
            const context = contextOf(prescribe('Inclisiran', everyDays(182)), now);
            const identity = { understood: 'whole', ingredients: ['inclisiran'], groups: [] };
            return adviceFor(context.nearby[0], { ...context, identify: () => identity });
        };
        expect([at('08:00', 89), at('08:00', 90)].map(adviceAt)).toEqual(['take', 'ask']);
    });

    it('is not given once the medicine is stopped, since the dose is no longer offered', async () => {
        const apixaban = prescribe('Apixaban', tablets('5 mg', TWICE));
        const { save, seenAt } = await taking(apixaban);
        await save(
            revise(apixaban.plan, { stops: [at('10:30').toISOString()] }, at('10:30')).write,
        );
        const context = await seenAt(at('11:00'));
        expect(adviceFor(context.nearby[0], context)).toBeUndefined();
    });

    it('never says to take two doses of one medicine at once, but for rivaroxaban 15 mg', () => {
        const names = fc.constantFrom(
            'Apixaban',
            'Warfarin',
            'Dabigatran',
            'Clopidogrel',
            'Amlodipine',
        );
        const hours = fc.uniqueArray(fc.integer({ min: 0, max: 23 }), {
            minLength: 1,
            maxLength: 4,
        });
        const property = fc.property(names, hours, fc.nat(48 * 60), (name, chosen, minutes) => {
            const medicine = prescribe(
                name,
                tablets(
                    '5 mg',
                    chosen.map((hour) => `${String(hour).padStart(2, '0')}:00`),
                ),
            );
            const now = new Date(+at('00:00') + minutes * MINUTE);
            const come = [0, 1, 2]
                .flatMap((count) => medicine.dosesOn(day(count)))
                .filter(({ dueAt }) => new Date(dueAt) <= now);
            const advice = come
                .slice(0, -1)
                .map((dose) => adviceFor(dose, contextOf(medicine, now)));
            expect(advice).not.toContain('take');
        });
        fc.assert(property, { seed: 20270111, numRuns: 200 });
    });

    it.each([
        [
            'halved',
            ({ plan }) => revise(plan, { dosing: tablets('2.5 mg', TWICE) }, at('10:30')).write,
        ],
        ['held back tonight', ({ dosesOn }) => leaveOut(dosesOn(day())[1])],
    ])('is to ask, once the medicine has been %s', async (_, change) => {
        const apixaban = prescribe('Apixaban', tablets('5 mg', TWICE));
        const { save, seenAt } = await taking(apixaban);
        await save(change(apixaban));
        const context = await seenAt(at('11:00'));
        expect(adviceFor(context.nearby[0], context)).toBe('ask');
    });

    it.each([
        ['ran-out', 'take'],
        ['told-to', undefined],
        ['side-effects', undefined],
    ])('after a skip as %s is %p', (skipReason, advice) => {
        const context = contextOf(prescribe('Apixaban', tablets('5 mg', TWICE)), at('08:05'));
        expect(adviceFor({ ...context.nearby[0], status: 'skipped', skipReason }, context)).toBe(
            advice,
        );
    });
});

describe('calling today', () => {
    const reasonsAt = async ({ seenAt }, time) =>
        callsToday(await seenAt(time)).map(({ dose, reason }) => `${dose.title} ${reason}`);

    it('is asked from the second clot dose missed in a row, until one is taken', async () => {
        const clopidogrel = prescribe('Clopidogrel', tablets('75 mg', ONCE));
        const phone = await taking(clopidogrel, prescribe('Bisoprolol', tablets('5 mg', ONCE)));
        expect(await reasonsAt(phone, at('10:00', 1))).toEqual([]);
        for (const time of [at('10:01', 1), at('07:00', 2), at('08:30', 2)]) {
            expect(await reasonsAt(phone, time)).toEqual(['Clopidogrel clot-doses-in-a-row']);
        }
        await phone.save(confirm(clopidogrel.dosesOn(day(2))[0], new Date()));
        expect(await reasonsAt(phone, at('08:31', 2))).toEqual([]);
    });

    it('is asked after running out: for the day, and of a clot medicine until it is stopped', async () => {
        const both = ['Aspirin', 'Bisoprolol'].map((name) => prescribe(name, tablets('', ONCE)));
        const phone = await taking(...both);
        await phone.save(...both.map(({ dosesOn }) => skip(dosesOn(day())[0], 'ran-out')));
        expect((await reasonsAt(phone, at('23:59'))).sort()).toEqual([
            'Aspirin clot-dose-skipped',
            'Bisoprolol dose-skipped',
        ]);
        expect(await reasonsAt(phone, at('07:00', 1))).toEqual(['Aspirin clot-dose-skipped']);
        await phone.save(
            revise(both[0].plan, { stops: [new Date().toISOString()] }, new Date()).write,
        );
        expect(await reasonsAt(phone, at('07:01', 1))).toEqual([]);
    });
});

it.each([
    ['Ticagrelor', '90 mg', '19:45', 'just-taken'],
    ['Ticagrelor', '90 mg', '14:00', undefined],
    ['Rivaroxaban', '15 mg', '19:45', undefined],
])(
    'cautions the 20:00 dose of %s %s after one taken at %s: %p',
    async (name, strength, time, kind) => {
        const medicine = prescribe(name, tablets(strength, TWICE));
        const [morning, evening] = medicine.dosesOn(day());
        const { save, seenAt } = await taking(medicine);
        await save(confirm(morning, at(time)));
        for (const now of [at(time), at('20:00')])
            expect(cautionFor(evening, await seenAt(now))?.kind).toBe(kind);
    },
);
