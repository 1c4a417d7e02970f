import { randomUUID } from 'node:crypto';

import { recordUse, unplannedDose } from 'domain/agenda/asNeeded';
import { answerChestPain } from 'domain/agenda/chestPain';
import { confirm } from 'domain/agenda/commands';
import { revise } from 'domain/medicines/revise';
import { put } from 'domain/records/writes';
import { at, day, MADRID, prescribe, tablets } from 'test/support/agenda';

import { remindingPhone } from './remindingPhone';

const WHEN_NEEDED = { ...tablets('', []), asNeeded: { amount: 1, dailyMax: 3, minGapMinutes: 5 } };
const spray = prescribe('Nitroglycerin', WHEN_NEEDED);

it('says at 20:00 that a dose was just taken, and follows up only the other medicine', async () => {
    const ticagrelor = prescribe('Ticagrelor', tablets('90 mg', ['08:00', '20:00']));
    const statin = prescribe('Atorvastatin', tablets('80 mg', ['20:00']));
    const { notifier, save, waitingOn } = await remindingPhone([
        ...ticagrelor.writes,
        ...statin.writes,
    ]);
    jest.setSystemTime(at('19:45'));
    await save(confirm(ticagrelor.dosesOn(day())[0], new Date()));

    expect(waitingOn()).toEqual([
        '20:00 You took 1 dose today at 19:45. Open Mendbeat before you take any more.',
        '21:00 1 dose, due at 20:00',
    ]);
    expect(notifier.waiting().slice(0, 2)).toMatchObject([
        { title: 'Check before you take your medicine', confirmWith: null },
        { subject: { ids: [statin.dosesOn(day())[0].id] } },
    ]);
});

it('asks five minutes after a nitrate whether the pain has gone, unless that is answered', async () => {
    const { agenda, notifier, save, waitingOn } = await remindingPhone(spray.writes);
    jest.setSystemTime(at('14:02'));
    const use = unplannedDose(randomUUID(), spray.plan.medicine, WHEN_NEEDED, new Date(), MADRID);
    await save(confirm({ ...use, chestPain: {} }, new Date()));
    await save(answerChestPain((await agenda())[0], { atRest: true }, new Date()));
    expect(notifier.waiting()[0]).toMatchObject({
        at: at('14:07').toISOString(),
        title: 'Has the pain gone?',
        subject: { ids: [use.id] },
    });

    await save(answerChestPain((await agenda())[0], { gone: true }, new Date()));
    expect(waitingOn()).toEqual([]);
});

it('reminds of a missed fortnightly dose each day, with the app closed, until it is taken', async () => {
    const repeat = { kind: 'interval', every: 14, firstDay: day() };
    const injection = prescribe('Evolocumab', { ...tablets('140 mg', ['09:00']), repeat });
    const { save, waitingOn } = await remindingPhone(injection.writes);
    for (const count of [1, 3, 13]) {
        expect(waitingOn(count)).toEqual(['09:00 1 dose. Open Mendbeat to see what to do.']);
    }
    expect(waitingOn(14)).toEqual(['09:00 1 dose, due at 09:00']);

    jest.setSystemTime(at('12:00', 3));
    await save(...spray.writes);
    expect(waitingOn(4)).toHaveLength(1);
    await save(confirm(injection.dosesOn(day())[0], new Date()));
    expect(waitingOn(4)).toEqual([]);
});

it('reminds to replace a spray that expires in three weeks with 150 puffs left, unless it is stopped', async () => {
    const supply = { count: 150, countedAt: at('06:00').toISOString(), expiresOn: day(21) };
    const { notifier, save } = await remindingPhone([
        ...spray.writes,
        put('supplies', spray.id, supply),
    ]);
    const times = () =>
        notifier
            .waiting()
            .filter(({ title }) => title === 'Time to replace a pack')
            .map((notice) => notice.at);
    expect(times()).toEqual([0, 7, 14, 21].map((count) => at('10:30', count).toISOString()));

    await save(revise(spray.plan, { stops: [new Date().toISOString()] }, new Date()).write);
    expect(times()).toEqual([]);
});

it('does not prompt a planned nitrate on the morning after sildenafil', async () => {
    const sildenafil = prescribe('Sildenafil', WHEN_NEEDED);
    const isosorbide = prescribe('Isosorbide mononitrate', tablets('30 mg', ['08:00']));
    const { save, waitingOn } = await remindingPhone([...sildenafil.writes, ...isosorbide.writes]);
    jest.setSystemTime(at('21:00'));
    await save(recordUse(randomUUID(), sildenafil.plan.medicine, WHEN_NEEDED, new Date(), MADRID));
    expect(waitingOn(1)).toEqual([
        '08:00 You took 1 dose yesterday at 21:00. Open Mendbeat before you take any more.',
    ]);
    expect(waitingOn(2)[0]).toBe('08:00 1 dose, due at 08:00');
});

it('says whose clock a time is on, away from home', async () => {
    const { clock, save, waitingOn } = await remindingPhone([]);
    clock.zone = 'America/New_York';
    await save(...prescribe('Aspirin', tablets('100 mg', ['20:00'])).writes);
    expect(waitingOn()[0]).toBe('20:00 1 dose, due at 20:00 Madrid time (14:00 here)');
});
