import { dequal } from 'dequal';
import fc from 'fast-check';

import { OVERDUE_FROM } from 'domain/agenda/status';
import type { Role } from 'domain/records/recordType';
import { addDays } from 'domain/time/calendar';
import { DAY, HOUR, MINUTE } from 'domain/time/units';
import { localDate } from 'domain/time/zone';
import { at } from 'test/support/medicineDevice';
import { FIRST_DAY, Party, turn, type Turn } from 'test/support/medicineTurns';

import { changesToCheck } from '../changes';
import { type PlannedDose, plannedDoses } from '../doses';
import { planOf } from '../plan';
import type { Regimen } from '../regimen';
import { daysInRound, daysOf } from '../repeat';
import { dosingOn, isActive, scheduleIn, seenOn, shortestGapMinutes, slotsOn } from '../schedule';

const waitsAfter = (doses: PlannedDose[]) =>
    new Map(
        doses
            .slice(1)
            .map((next, i) => [
                doses[i].id,
                { next, ms: Date.parse(next.dueAt) - Date.parse(doses[i].dueAt) },
            ]),
    );

/** Ending a pause or a stop is meant to shorten a gap, so then only one under the schedule's counts. */
function someGapShrank(party: Party, before: PlannedDose[], onlyBelowSchedule: boolean) {
    const { regimen, now } = party;
    const were = waitsAfter(before);
    return [...waitsAfter(party.planned())].some(([id, { next, ms }]) => {
        const dosing = dosingOn(regimen, next.date);
        const shortest = shortestGapMinutes(dosing) * MINUTE - HOUR;
        const limit = onlyBelowSchedule ? shortest : daysInRound(dosing.repeat) * DAY;
        return new Date(next.dueAt) > now && ms < Math.min(were.get(id)?.ms ?? shortest, limit);
    });
}

const content = ({ amount, strength }: { amount: number | null; strength: string }) =>
    `${amount} × ${strength}`;

/** What a regimen asks for in a dose's place, if anything. */
function contentUnder(regimen: Regimen, { date, slot }: PlannedDose) {
    const own = slotsOn(regimen, date).find(({ id }) => id === slot);
    return own && content({ ...dosingOn(regimen, date), ...own });
}

/** The past stays as it was, except that a dose which is still due holds what `mayHold` gives. */
function expectSamePast(
    party: Party,
    before: PlannedDose[],
    until: Date,
    mayHold: (dose: PlannedDose) => (string | undefined)[],
) {
    const past = (doses: PlannedDose[]) => doses.filter(({ dueAt }) => new Date(dueAt) <= until);
    const [were, are] = [past(before), past(party.planned())];
    const places = (doses: PlannedDose[]) =>
        JSON.stringify(
            doses.map((dose) => ({ ...dose, amount: 0, strength: '', withdrawnAt: null })),
        );
    expect(places(are)).toBe(places(were));

    const wrong = were.filter((dose, index) => {
        const isStillDue = +until - Date.parse(dose.dueAt) < OVERDUE_FROM;
        return !(isStillDue ? mayHold(dose) : [content(dose)]).includes(content(are[index]));
    });
    expect(wrong).toEqual([]);
}

/** Today's due dose takes the new amount, unless the number of doses or the days changed too. */
function dueAfter(was: Regimen, party: Party, dose: PlannedDose) {
    const shape = ({ dosing }: Regimen) => [dosing.slots.length, daysOf(dosing.repeat)];
    const follows =
        dose.date === localDate(party.now, dose.zone) && dequal(shape(was), shape(party.regimen));
    return (follows && contentUnder(party.regimen, dose)) || content(dose);
}

function expectSound(party: Party) {
    const planned = party.planned();
    expect(new Set(planned.map(({ date, slot }) => date + slot)).size).toBe(planned.length);

    const occurrences = party.occurrences(...party.range);
    const done = occurrences.filter(({ status }) => status === 'done').map(({ id }) => id);
    expect(done.sort()).toEqual([...party.confirmed].sort());
    expect(new Set(occurrences.map(({ id }) => id)).size).toBe(occurrences.length);

    const open = planned.filter(
        ({ id, dueAt }) => new Date(dueAt) > party.now && !party.confirmed.has(id),
    );
    const waiting = party
        .remindersFor(occurrences)
        .filter((reminder) => new Date(reminder.at) > party.now);
    const reminded = waiting.flatMap((one) =>
        one.kind === 'due' ? one.occurrences.map(({ id }) => id + one.at) : [],
    );
    expect(reminded.sort()).toEqual(open.map(({ id, dueAt }) => id + dueAt).sort());

    const isStopped = [...party.stops].some((stop) => !party.lifted.has(stop));
    expect(party.state === 'stopped').toBe(isStopped);
    if (isStopped) expect(waiting).toEqual([]);
    expect(open.filter(({ date }) => party.pausesOn(date).length)).toEqual([]);
}

/** A schedule as someone saved it. */
interface Choice {
    role: Role;
    regimen: Regimen;
}

/** `choices` begin with the one that both sides last agreed on. */
function expectChosenWhole(party: Party, [agreed, ...since]: Choice[]) {
    const { regimen } =
        since.findLast(({ role }) => role === 'professional') ?? since.at(-1) ?? agreed;
    // Two days on it is the same date or later in every zone.
    const date = addDays(party.today, 2);
    expect(scheduleIn(seenOn(party.regimen, date))).toEqual(scheduleIn(seenOn(regimen, date)));
}

interface Apart {
    since: Date;
    choices: Choice[];
    /** Those who were shown a shorter gap as they saved. */
    told: Set<Party>;
}

const parted = ({ now, regimen, actor }: Party): Apart => ({
    since: now,
    choices: [{ role: actor.role, regimen }],
    told: new Set(),
});

function sync([phone, other]: Party[], { since, choices, told }: Apart) {
    const befores = [phone.planned(), other.planned()];
    phone.syncWith(other);
    for (const known of ['stops', 'lifted', 'confirmed', 'pauses', 'ended'] as const) {
        const all = [...phone[known], ...other[known]];
        for (const party of [phone, other]) Object.assign(party, { [known]: new Set(all) });
    }
    const reversed = planOf(phone.plan.medicine, phone.list('regimens').reverse());
    expect(JSON.stringify(plannedDoses(reversed, ...phone.range))).toBe(
        JSON.stringify(other.planned()),
    );

    const unchecked = changesToCheck(phone.plans, phone.list('regimen-checks'), phone.actor);
    const toldElsewhere = other.actor.role === 'patient' && told.has(other);
    if (someGapShrank(phone, befores[0], true))
        expect(unchecked.length > 0 || toldElsewhere).toBe(true);
    phone.save(...unchecked.flatMap(({ writes }) => writes));

    for (const [index, party] of [phone, other].entries()) {
        expectSamePast(party, befores[index], since, (dose) => [
            ...befores
                .flat()
                .filter(({ id }) => id === dose.id)
                .map(content),
            ...choices.map(({ regimen }) => contentUnder(regimen, dose)),
        ]);
        expectSound(party);
        party.zone = party.regimen.zone;
        if (party.state !== 'stopped') expectChosenWhole(party, choices);
    }
}

async function playTurn(party: Party, one: Turn, { choices, told }: Apart) {
    const [before, was, changes] = [party.planned(), party.regimen, party.plan.periods.length];
    const endsAnInterruption = !isActive(party.state) || one.does === 'resume';
    const wasTold = await party.perform(one);

    if (someGapShrank(party, before, endsAnInterruption)) expect(wasTold).toBe(true);
    const isChanged = party.plan.periods.length > changes;
    expectSamePast(party, before, party.now, (dose) => [
        isChanged ? dueAfter(was, party, dose) : content(dose),
    ]);
    expectSound(party);

    const { regimen, actor } = party;
    if (wasTold) told.add(party);
    const isNew =
        was.stops.length > regimen.stops.length || !dequal(scheduleIn(regimen), scheduleIn(was));
    if (['edit', 'correct', 'step'].includes(one.does) && isNew)
        choices.push({ role: actor.role, regimen });
}

async function play(secondRole: Role, turns: Turn[]) {
    const phone = new Party('patient').on(`${FIRST_DAY} 06:00`);
    const parties = [phone, new Party(secondRole)];
    await phone.enter({ ...at('08:00', '20:00'), strength: '5 mg' });
    phone.syncWith(parties[1]);
    let apart = parted(phone);

    for (const one of [...turns, { ...turns[0], does: 'sync' as const }]) {
        const now = new Date(+phone.now + one.minutesLater * MINUTE);
        for (const party of parties) party.now = now;
        if (one.does === 'sync') {
            sync(parties, apart);
            apart = parted(phone);
        } else {
            await playTurn(parties[one.device], one, apart);
        }
    }
}

const moves = (device: number, minutesLater: number, time: string) =>
    ({ device, minutesLater, does: 'edit', dosing: at(time), days: 1, answers: {} }) as Turn;

/** Rare at random: each side only lengthens a gap, and together they leave 23:30 before 09:00. */
const SHORTER_ONLY_TOGETHER = [
    moves(0, 1, '08:00'),
    { ...moves(0, 1, '08:00'), does: 'sync' as const },
    moves(0, 1, '23:30'),
    moves(1, 17 * 60 + 40, '09:00'),
];

/** For a long run: `RUNS=2000 npx jest twoDevices`. */
const numRuns = Number(process.env.RUNS ?? 40);

/** Shrinking a failure takes so many minutes that it looks like a hang. */
const endOnFailure = true;

test.each(['patient', 'professional'] as const)(
    'random edits, pauses, zone moves and confirmations on a phone and a %s’s device stay safe',
    (role) =>
        fc.assert(
            fc.asyncProperty(
                fc.array(turn, { minLength: 1, maxLength: 24, size: 'max' }),
                (turns) => play(role, turns),
            ),
            { seed: 20270324, numRuns, endOnFailure, examples: [[SHORTER_ONLY_TOGETHER]] },
        ),
    numRuns * 3000,
);
