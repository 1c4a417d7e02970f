import { at, day, prescribe, tablets } from 'test/support/agenda';

import { usageOf } from '../asNeeded';
import { dayGroups } from '../day';
import { canConfirm, followingDose, isEarly, takenTooClose } from '../doseChecks';

const { dosesOn } = prescribe('Ticagrelor', tablets('90 mg', ['08:00', '20:00']));
const [morning, evening] = dosesOn(day());
const [nextMorning] = dosesOn(day(1));
const taken = (dose, time) => ({ ...dose, status: 'done', doneAt: time.toISOString() });

it('asks first only when a dose is taken over two hours early', () => {
    expect([at('17:59'), at('18:00')].map((time) => isEarly(evening, time))).toEqual([true, false]);
});

it('lets a missed dose be confirmed for 24 hours', () => {
    expect(canConfirm(morning, at('08:00', 1))).toBe(true);
    expect(canConfirm(morning, at('08:01', 1))).toBe(false);
});

it('notices a dose that follows a late one by less than half their planned gap', () => {
    const after = (time) =>
        takenTooClose(evening, at('20:00'), [taken(morning, at(time)), evening]);
    expect(after('14:00')).toBeUndefined();
    expect(after('14:01').id).toBe(morning.id);
});

it('tells a late dose of the next that is coming, is due or was already taken', () => {
    const doses = [morning, evening, nextMorning];
    expect(followingDose(morning, doses, at('11:00'))).toBe(evening);
    expect(followingDose(morning, doses, at('20:30'))).toBe(evening);
    expect(followingDose(morning, doses, at('23:00'))).toBe(nextMorning);
    const early = taken(evening, at('19:00'));
    expect(followingDose(morning, [morning, early, nextMorning], at('19:30'))).toBe(early);
});

it('shares a card among medicines due together, but not with a treatment or a second dose', () => {
    const [aspirin] = prescribe('Aspirin', tablets('100 mg', ['08:00'])).dosesOn(day());
    const [stockings] = prescribe('Stockings', tablets('', ['08:00']), {
        kind: 'otherTreatment',
    }).dosesOn(day());
    const second = { ...evening, dueAt: morning.dueAt };
    expect(dayGroups([aspirin, stockings, morning, second], day(), day(), at('07:00'))).toEqual([
        [aspirin, morning],
        [stockings],
        [second],
    ]);
});

it('counts as-needed uses over any 24 hours, and the gap in whole minutes', () => {
    const limits = { amount: 1, dailyMax: 2, minGapMinutes: 5 };
    const uses = [at('23:50'), at('14:02:40', 1)].map((time) => taken(morning, time));
    expect(usageOf(uses, limits, at('14:06:59', 1))).toMatchObject({
        atMaximum: true,
        waitUntil: at('14:07', 1),
    });
    expect(usageOf(uses, limits, at('14:02:41', 1)).isSameTap).toBe(true);
    expect(usageOf(uses, limits, at('14:07', 1)).waitUntil).toBeNull();
    expect(usageOf(uses, limits, at('23:50', 1))).toMatchObject({ inLastDay: 1, atMaximum: false });
});
