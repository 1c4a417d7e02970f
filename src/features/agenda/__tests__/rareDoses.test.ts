import { confirm, skip } from 'domain/agenda/commands';
import { dayGroups } from 'domain/agenda/day';
import { canConfirm, takenTooClose } from 'domain/agenda/doseChecks';
import { adviceFor, cautionFor } from 'domain/agenda/doseSafety';
import { laterDosesMove } from 'domain/agenda/rareDoses';
import { statusAt } from 'domain/agenda/status';
import { pauseFields } from 'domain/medicines/pauses';
import { revise } from 'domain/medicines/revise';
import { countSupply } from 'domain/medicines/supply';
import { planReminders } from 'domain/reminders/plan';
import { daysBetween } from 'domain/time/calendar';
import { localDate } from 'domain/time/zone';
import { readSupplies } from 'src/features/medicines/useSupplies';
import { at, day, MADRID, prescribe, tablets } from 'test/support/agenda';

import { taking } from './safetyPhone';

const FORTNIGHTLY = { kind: 'interval', every: 14, firstDay: day() };
const dosingOf = (repeat) => ({ ...tablets('140 mg', ['09:00']), repeat });

async function injecting(repeat = FORTNIGHTLY) {
    const medicine = prescribe('Evolocumab', dosingOf(repeat));
    const phone = await taking(medicine);
    async function listedAt(time) {
        jest.setSystemTime(time);
        const today = localDate(time, MADRID);
        return dayGroups((await phone.around()).nearby, today, today, time).flat();
    }
    const linesAt = async (time) =>
        (await listedAt(time)).map(
            (dose) => `${daysBetween(day(), dose.date)} ${statusAt(dose, time)}`,
        );
    return { ...phone, medicine, listedAt, linesAt };
}

it('keeps a missed fortnightly dose on the Agenda until the next is due', async () => {
    const { linesAt } = await injecting();
    expect(await linesAt(at('12:00', 3))).toEqual(['0 missed']);
    expect(await linesAt(at('08:59', 14))).toEqual(['0 missed', '14 scheduled']);
    expect(await linesAt(at('09:00', 14))).toEqual(['14 due']);
});

it.each([
    [{ kind: 'weekdays', days: [1] }, ['0 missed']],
    [{ kind: 'months', every: 6, firstDay: day() }, ['0 missed']],
    [{ kind: 'interval', every: 6, firstDay: day() }, []],
])('three days on, lists for %j: %j', async (repeat, lines) => {
    expect(await (await injecting(repeat)).linesAt(at('12:00', 3))).toEqual(lines);
});

it('takes it three days late, from a pack counted meanwhile, and can move the later ones', async () => {
    const { agenda, linesAt, listedAt, medicine, records, save } = await injecting();
    await save(countSupply(medicine.id, 2, at('11:00', 3)));
    const now = at('12:00', 3);
    const [dose] = await listedAt(now);
    expect(canConfirm(dose, now)).toBe(true);
    await save(confirm(dose, now));
    expect((await readSupplies(records)).get(medicine.id).taken).toBe(1);

    const move = laterDosesMove(medicine.plan, dose, now, now);
    expect(move).toMatchObject({ from: day(14), to: day(17) });
    await save(move.write);
    expect((await agenda(0, 31)).map(({ date }) => date)).toEqual([day(), day(17), day(31)]);
    expect(await linesAt(now)).toEqual(['0 late']);
    expect(await linesAt(at('12:00', 4))).toEqual([]);
});

it('moves a weekly dose without asking for another on the day that it was taken', async () => {
    const { agenda, listedAt, medicine, save } = await injecting({ kind: 'weekdays', days: [1] });
    const now = at('07:00', 3);
    const [dose] = await listedAt(now);
    await save(confirm(dose, now), laterDosesMove(medicine.plan, dose, now, now).write);
    expect((await agenda(0, 12)).map(({ date }) => date)).toEqual([day(), day(10)]);
});

it('offers no move for a dose taken late on its own day', async () => {
    const { listedAt, medicine } = await injecting();
    const now = at('18:00');
    expect(laterDosesMove(medicine.plan, (await listedAt(now))[0], now, now)).toBeUndefined();
});

it('notices that the next dose follows a very late one', async () => {
    const { around, listedAt, save } = await injecting();
    await save(confirm((await listedAt(at('12:00', 11)))[0], new Date()));
    const [next] = await listedAt(at('09:00', 14));
    expect(takenTooClose(next, new Date(), (await around()).nearby).date).toBe(day());
});

it.each([
    [
        'the one before was taken',
        ({ medicine, save }, now) => save(confirm(medicine.dosesOn(day())[0], now)),
    ],
    ['an extra one was recorded', ({ medicine, log }, now) => log(medicine, now)],
])(
    'warns, and does not press for a dose, for a week after %s two days before it',
    async (_, take) => {
        const phone = await injecting();
        jest.setSystemTime(at('08:00', 12));
        await take(phone, new Date());

        for (const count of [14, 18]) {
            const context = await phone.seenAt(at('12:00', count));
            const dose = context.nearby.find(({ date }) => date === day(14));
            expect(cautionFor(dose, context)?.kind).toBe('just-taken');
            expect(adviceFor(dose, context)).toBe('ask');
            const sources = { ...context, occurrences: context.nearby, snoozes: {}, refills: [] };
            const reminders = planReminders({ ...sources, knownUntil: null }, context.now);
            const next = reminders.find((one) => new Date(one.at) > context.now);
            expect(next.at).toBe(at('09:00', 19).toISOString());
        }
    },
);

it.each([
    [28, undefined],
    [31, day(17)],
])('with the last day on day %i, moves the next dose to %s, so that none is lost', (last, to) => {
    const medicine = prescribe('Evolocumab', dosingOf(FORTNIGHTLY));
    const { plan } = revise(medicine.plan, { endDate: day(last) }, at('07:00'));
    const now = at('12:00', 3);
    expect(laterDosesMove(plan, medicine.dosesOn(day())[0], now, now)?.to).toBe(to);
});

const changed =
    (changes) =>
    ({ plan }) =>
        revise(plan, changes, at('12:00', 1)).write;

it.each([
    ['skipped', ({ dosesOn }) => skip(dosesOn(day())[0], 'forgot')],
    ['stopped', changed({ stops: [at('12:00', 1).toISOString()] })],
    ['paused for a day', changed(pauseFields([{ from: day(1), resumeOn: day(2) }]))],
    ['planned afresh', changed({ dosing: dosingOf({ ...FORTNIGHTLY, firstDay: day(5) }) })],
])('lets it go once it is %s', async (_, write) => {
    const { linesAt, medicine, save } = await injecting();
    await save(write(medicine));
    expect(await linesAt(at('12:00', 3))).toEqual([]);
});
