import {
    answerChestPain,
    concernAbout,
    isGuided,
    latestNitrateUse,
    stageOf,
} from 'domain/agenda/chestPain';
import { confirm } from 'domain/agenda/commands';
import { cautionFor, recentClash } from 'domain/agenda/doseSafety';
import { remove } from 'domain/records/writes';
import { at, day, prescribe, tablets } from 'test/support/agenda';

import { taking } from './safetyPhone';

const whenNeeded = (form) => ({
    ...tablets('', []),
    form,
    asNeeded: { amount: 1, dailyMax: 3, minGapMinutes: null },
});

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
    const isosorbide = prescribe('Isosorbide mononitrate', tablets('30 mg', ['08:00']));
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
