import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { unplannedDose } from 'domain/agenda/asNeeded';
import {
    answerChestPain,
    concernAbout,
    isGuided,
    latestNitrateUse,
    stageOf,
} from 'domain/agenda/chestPain';
import { confirm, leaveOut, skip } from 'domain/agenda/commands';
import {
    adviceFor,
    callsToday,
    cautionFor,
    recentClash,
    withChestPainQuestions,
} from 'domain/agenda/doseSafety';
import { identifierFor } from 'domain/labels/identify';
import { currentRegimen } from 'domain/medicines/plan';
import { revise } from 'domain/medicines/revise';
import { remove } from 'domain/records/writes';
import { MINUTE } from 'domain/time/units';
import { bundled } from 'server/labels/bundled/bundled';
import { at, day, MADRID, prescribe, tablets } from 'test/support/agenda';

import { openPhone } from './phone';

const identify = identifierFor(bundled);
const [ONCE, TWICE] = [['08:00'], ['08:00', '20:00']];
const everyDays = (every) => ({
    ...tablets('', ONCE),
    repeat: { kind: 'interval', every, firstDay: day() },
});
const whenNeeded = (form) => ({
    ...tablets('', []),
    form,
    asNeeded: { amount: 1, dailyMax: 3, minGapMinutes: null },
});

async function taking(...medicines) {
    const phone = await openPhone(...medicines.flatMap(({ writes }) => writes));
    async function seenAt(time) {
        jest.setSystemTime(time);
        return { ...(await phone.around()), identify };
    }
    const nextUse = ({ plan }, context) =>
        withChestPainQuestions(
            unplannedDose(
                randomUUID(),
                plan.medicine,
                currentRegimen(plan, context.now).dosing,
                context.now,
                MADRID,
            ),
            context,
        );
    const log = async (medicine, time) =>
        phone.save(confirm(nextUse(medicine, await seenAt(time)), time));
    return { ...phone, seenAt, nextUse, log };
}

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

describe('a short-acting nitrate', () => {
    const spray = prescribe('Nitroglycerin', whenNeeded('spray'));

    it('is asked about five minutes on, and until there is an answer', async () => {
        const { log, save, seenAt } = await taking(spray);
        await log(spray, at('14:02:40'));
        const stateAt = async (time) => {
            const { nearby } = await seenAt(time);
            const use = latestNitrateUse(nearby);
            return isGuided(use, nearby, time) && stageOf(use, time);
        };
        expect(await stateAt(at('14:06:59'))).toBe('waiting');
        expect(await stateAt(at('14:07'))).toBe('asking');
        expect(await stateAt(at('18:00'))).toBe('asking');

        const use = latestNitrateUse((await seenAt(at('14:08'))).nearby);
        await save(answerChestPain(use, { gone: false }, new Date()));
        expect(await stateAt(at('14:09'))).toBe('notGone');
        expect(await stateAt(at('18:00'))).toBe(false);
    });

    it.each([
        [['14:00'], {}, undefined],
        [['14:00'], { atRest: true }, 'atRest'],
        [['14:00', '14:15'], {}, 'repeated'],
        [['14:00', '14:16'], {}, undefined],
        [['08:00', '10:00', '12:00', '14:00'], {}, 'overMaximum'],
    ])('used at %j with %j is of concern: %p', async (times, answers, concern) => {
        const { log, save, seenAt } = await taking(spray);
        for (const time of times) await log(spray, at(time));
        const use = latestNitrateUse((await seenAt(at('14:20'))).nearby);
        await save(answerChestPain(use, answers, new Date()));
        expect(concernAbout(use, await seenAt(at('14:20')))).toBe(concern);
    });

    it.each([
        ['Sildenafil', 1],
        ['Tadalafil', 2],
    ])('is warned of for a while after %s, even once that is deleted', async (name, days) => {
        const other = prescribe(name, whenNeeded('tablet'));
        const { log, nextUse, save, seenAt } = await taking(spray, other);
        await log(other, at('21:00'));
        await save(remove('medicines', other.id));
        const cautionAt = async (time) => {
            const context = await seenAt(time);
            return cautionFor(nextUse(spray, context), context);
        };
        expect(await cautionAt(at('20:59', days))).toMatchObject({
            kind: 'nitrate-clash',
            until: at('21:00', days),
        });
        expect(await cautionAt(at('21:00', days))).toBeUndefined();
    });
});

it('warns of sildenafil after a planned nitrate, and of the next nitrate after that', async () => {
    const isosorbide = prescribe('Isosorbide mononitrate', tablets('30 mg', ONCE));
    const sildenafil = prescribe('Sildenafil', whenNeeded('tablet'));
    const { log, nextUse, save, seenAt } = await taking(isosorbide, sildenafil);
    await save(confirm(isosorbide.dosesOn(day())[0], at('08:00')));
    const before = await seenAt(at('09:00'));
    expect(cautionFor(nextUse(sildenafil, before), before).kind).toBe('nitrate-clash');
    expect(recentClash(before.nearby, before)).toBeUndefined();

    await log(sildenafil, at('21:00'));
    const after = await seenAt(at('21:01'));
    expect(recentClash(after.nearby, after).map(({ title }) => title)).toEqual([
        'Sildenafil',
        'Isosorbide mononitrate',
    ]);
    expect(cautionFor(isosorbide.dosesOn(day(1))[0], after).kind).toBe('nitrate-clash');
});
