import fc from 'fast-check';

import { confirm } from 'domain/agenda/commands';
import { isOpen, OVERDUE_FROM } from 'domain/agenda/status';
import type { Role } from 'domain/records/recordType';
import { planReminders } from 'domain/reminders/plan';
import { addDays } from 'domain/time/calendar';
import { DAY, HOUR, MINUTE } from 'domain/time/units';
import { localDate } from 'domain/time/zone';
import { at, MedicineDevice, step } from 'test/support/medicineDevice';

import { changesToCheck } from '../changes';
import { type PlannedDose, plannedDoses } from '../doses';
import { planOf } from '../plan';
import { daysInRound, dosingOn, isActive, shortestGapMinutes } from '../schedule';
import { moveToZone } from '../zoneMove';

/** The clocks change in Madrid on 28 March. */
const FIRST_DAY = '2027-03-24';
const ZONES = [
    'Europe/Madrid',
    'America/New_York',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
];
const TIMES = ['00:00', '00:30', '02:30', '08:00', '09:00', '14:00', '20:00', '23:30'];

const days = fc.integer({ min: 1, max: 3 });
const dosing = fc.record(
    {
        times: fc
            .subarray(TIMES, { minLength: 1, maxLength: 3 })
            .map((times) => at(...times).times),
        amount: fc.constantFrom('½', '1', '2'),
        strength: fc.constantFrom('5 mg', '10 mg'),
        repeat: fc.constantFrom('daily', 'daily', 'interval', 'weekdays'),
        every: fc.constantFrom('2', '3'),
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    },
    { requiredKeys: ['every', 'weekdays'] },
);
const turn = fc.record({
    device: fc.constantFrom(0, 1),
    minutesLater: fc.oneof(fc.integer({ min: 1, max: 90 }), fc.integer({ min: 1, max: 1500 })),
    does: fc.constantFrom(
        'edit',
        'edit',
        'step',
        'pause',
        'resume',
        'stop',
        'travel',
        'take',
        'take',
        'sync',
    ),
    dosing,
    days,
    zone: fc.constantFrom(...ZONES),
    answers: fc.record({
        laterSteps: fc.constantFrom('keep', 'drop'),
        fewerTimes: fc.constantFrom('now', 'tomorrow'),
        addedToday: fc.constantFrom('now', 'tomorrow'),
        shorterGap: fc.constantFrom('keep', 'leaveOut'),
    }),
});
type Turn = typeof turn extends fc.Arbitrary<infer Value> ? Value : never;

/** A device, with what its user knows: the test's own account of things, kept apart from the rules. */
class Party extends MedicineDevice {
    stops = new Set<number>();
    lifted = new Set<number>();
    confirmed = new Set<string>();

    get today() {
        return localDate(this.now, this.zone);
    }

    get range() {
        return [FIRST_DAY, addDays(localDate(this.now, 'UTC'), 6)] as const;
    }

    planned() {
        return plannedDoses(this.plan, ...this.range);
    }

    /** Resolves to whether the person was shown a shorter gap. */
    async perform({ does, dosing, days, zone, answers }: Turn) {
        const later = addDays(this.today, days);
        this.asked = {};
        if (does === 'take') {
            const isNear = ({ dueAt }: { dueAt: string }) =>
                Math.abs(Date.parse(dueAt) - +this.now) < DAY;
            const dose = this.occurrences(...this.range)
                .filter(isOpen)
                .filter(isNear)
                .at(-days);
            if (dose) this.save(confirm(dose, this.now));
            if (dose) this.confirmed.add(dose.id);
        } else if (does === 'edit') {
            this.stops.forEach((stop) => this.lifted.add(stop));
            await this.enter(dosing, answers);
        } else if (!isActive(this.state)) {
            return false;
        } else if (does === 'step') {
            await this.enter({ steps: [step(addDays(later, 2), dosing)] }, answers);
        } else if (does === 'pause') {
            await this.pause({ from: this.today, resumeOn: days < 3 ? later : null }, answers);
        } else if (does === 'resume' && this.regimen.pause) {
            await this.pause(null, answers);
        } else if (does === 'stop') {
            this.stop();
            this.stops.add(+this.now);
        } else if (does === 'travel' && this.actor.role === 'patient') {
            const move = moveToZone(this.plans, zone, this.now);
            this.save(...(answers.shorterGap === 'keep' ? move.writes : move.writesLeavingOut));
            this.zone = zone;
            return move.gaps.some(({ shortened }) => shortened);
        }
        return 'shorterGap' in this.asked;
    }
}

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
        const was = were.get(id) ?? [...were.values()].find((wait) => wait.next.id === next.id);
        return new Date(next.dueAt) > now && ms < Math.min(was?.ms ?? shortest, limit);
    });
}

/** A dose that is still due keeps its place, and may only have its amount corrected. */
function expectSamePast(party: Party, before: PlannedDose[], until: Date) {
    const isStillDue = ({ dueAt }: PlannedDose) => +until - Date.parse(dueAt) < OVERDUE_FROM;
    const past = (doses: PlannedDose[]) =>
        JSON.stringify(
            doses
                .filter(({ dueAt }) => new Date(dueAt) <= until)
                .map((dose) =>
                    isStillDue(dose) ? dose.id + dose.dueAt : { ...dose, withdrawnAt: null },
                ),
        );
    expect(past(party.planned())).toBe(past(before));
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
    const waiting = planReminders(
        { occurrences, snoozes: {}, refills: [], knownUntil: null },
        party.now,
    ).filter((reminder) => new Date(reminder.at) > party.now);
    const reminded = waiting.flatMap((one) =>
        one.kind === 'due' ? one.occurrences.map(({ id }) => id + one.at) : [],
    );
    expect(reminded.sort()).toEqual(open.map(({ id, dueAt }) => id + dueAt).sort());

    const isStopped = [...party.stops].some((stop) => !party.lifted.has(stop));
    expect(party.state === 'stopped').toBe(isStopped);
    if (isStopped) expect(waiting).toEqual([]);
}

function sync([phone, other]: Party[], lastSync: Date) {
    const befores = [phone.planned(), other.planned()];
    phone.syncWith(other);
    for (const known of ['stops', 'lifted', 'confirmed'] as const) {
        const all = [...phone[known], ...other[known]];
        for (const party of [phone, other]) Object.assign(party, { [known]: new Set(all) });
    }
    const reversed = planOf(phone.plan.medicine, phone.list('regimens').reverse());
    expect(JSON.stringify(plannedDoses(reversed, ...phone.range))).toBe(
        JSON.stringify(other.planned()),
    );

    const unchecked = changesToCheck(phone.plans, phone.list('regimen-checks'), phone.actor);
    const seenElsewhere = other.actor.role === 'patient' && !someGapShrank(phone, befores[1], true);
    if (someGapShrank(phone, befores[0], true))
        expect(unchecked.length > 0 || seenElsewhere).toBe(true);
    phone.save(...unchecked.flatMap(({ writes }) => writes));

    for (const [index, party] of [phone, other].entries()) {
        expectSamePast(party, befores[index], lastSync);
        expectSound(party);
        party.zone = party.regimen.zone;
    }
}

async function play(secondRole: Role, turns: Turn[]) {
    const phone = new Party('patient', 'patient').on(`${FIRST_DAY} 06:00`);
    const parties = [phone, new Party(secondRole, secondRole)];
    await phone.enter({ ...at('08:00', '20:00'), strength: '5 mg' });
    phone.syncWith(parties[1]);
    let lastSync = phone.now;

    for (const one of [...turns, { ...turns[0], does: 'sync' as const }]) {
        const now = new Date(+phone.now + one.minutesLater * MINUTE);
        for (const party of parties) party.now = now;
        if (one.does === 'sync') {
            sync(parties, lastSync);
            lastSync = now;
            continue;
        }
        const party = parties[one.device];
        const before = party.planned();
        const endsAnInterruption =
            !isActive(party.state) || one.does === 'pause' || one.does === 'resume';
        const wasTold = await party.perform(one);

        if (someGapShrank(party, before, endsAnInterruption)) expect(wasTold).toBe(true);
        expectSamePast(party, before, now);
        expectSound(party);
    }
}

test.each(['patient', 'professional'] as const)(
    'random edits, pauses, zone moves and confirmations on a phone and a %s’s device stay safe',
    (role) =>
        fc.assert(
            fc.asyncProperty(
                fc.array(turn, { minLength: 1, maxLength: 24, size: 'max' }),
                (turns) => play(role, turns),
            ),
            { seed: 20270324, numRuns: 40 },
        ),
);
