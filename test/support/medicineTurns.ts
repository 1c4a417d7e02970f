import fc from 'fast-check';

import { confirm } from 'domain/agenda/commands';
import { isOpen } from 'domain/agenda/status';
import { plannedDoses } from 'domain/medicines/doses';
import type { Pause } from 'domain/medicines/regimen';
import { isActive } from 'domain/medicines/schedule';
import { moveToZone } from 'domain/medicines/zoneMove';
import { addDays } from 'domain/time/calendar';
import { DAY } from 'domain/time/units';
import { localDate } from 'domain/time/zone';

import { at, MedicineDevice, step } from './medicineDevice';

/** The clocks change in Madrid on 28 March. */
export const FIRST_DAY = '2027-03-24';
const ZONES = [
    'Europe/Madrid',
    'America/New_York',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
];
const TIMES = ['00:00', '00:30', '02:30', '08:00', '09:00', '14:00', '20:00', '23:30'];

const days = fc.integer({ min: 1, max: 3 });
const amount = fc.constantFrom('½', '1', '2');
const dosing = fc.record(
    {
        times: fc
            .subarray(TIMES, { minLength: 1, maxLength: 3 })
            .map((times) => at(...times).times),
        amount,
        strength: fc.constantFrom('5 mg', '10 mg'),
        repeat: fc.constantFrom(
            'daily',
            'daily',
            'daily',
            'interval',
            'weekdays',
            'weekdayAmounts',
            'alternating',
            'weeks',
            'months',
        ),
        every: fc.constantFrom('1', '2', '3'),
        weekdayAmounts: fc.tuple(
            amount,
            ...Array(6).fill(fc.oneof(amount, amount, fc.constant('0'))),
        ),
        alternatingAmounts: fc.array(amount, { minLength: 2, maxLength: 3 }),
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    },
    { requiredKeys: ['every', 'weekdays', 'weekdayAmounts', 'alternatingAmounts'] },
);
export const turn = fc.record({
    device: fc.constantFrom(0, 1),
    minutesLater: fc.oneof(fc.integer({ min: 1, max: 90 }), fc.integer({ min: 1, max: 1500 })),
    does: fc.constantFrom(
        'edit',
        'edit',
        'correct',
        'step',
        'planPause',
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
        replacesStep: fc.constant(true),
        skipsRound: fc.constant(true),
        fewerTimes: fc.constantFrom('now', 'tomorrow'),
        addedToday: fc.constantFrom('now', 'tomorrow'),
        shorterGap: fc.constantFrom('keep', 'leaveOut'),
    }),
});
export type Turn = typeof turn extends fc.Arbitrary<infer Value> ? Value : never;

/** A device, with what its user knows: the test's own account of things, kept apart from the rules. */
export class Party extends MedicineDevice {
    stops = new Set<number>();
    lifted = new Set<number>();
    confirmed = new Set<string>();
    pauses = new Set<Pause>();
    ended = new Set<Pause>();

    get today() {
        return localDate(this.now, this.zone);
    }

    get range() {
        return [FIRST_DAY, addDays(localDate(this.now, 'UTC'), 6)] as const;
    }

    get standingPauses() {
        return [...this.pauses].filter((pause) => !this.ended.has(pause));
    }

    pausesOn(date: string) {
        return this.standingPauses.filter(
            ({ from, resumeOn }) => from <= date && date < (resumeOn ?? '3000'),
        );
    }

    endPauses(pauses: Pause[]) {
        for (const pause of pauses) this.ended.add(pause);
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
            if (!isActive(this.state)) this.endPauses(this.standingPauses);
            this.stops.forEach((stop) => this.lifted.add(stop));
            // Amounts by day leave the plain amount's field empty.
            const plain = 'amounts' in this.regimen.dosing.repeat && { amount: '1' };
            await this.enter({ ...plain, ...dosing }, answers);
        } else if (!isActive(this.state)) {
            return false;
        } else if (does === 'correct') {
            const { amount = '2', strength = '5 mg', alternatingAmounts } = dosing;
            await this.enter({ amount, strength, alternatingAmounts }, answers);
        } else if (does === 'step') {
            await this.enter({ steps: [step(addDays(later, 2), dosing)] }, answers);
        } else if (does === 'pause' || does === 'planPause') {
            const from = does === 'pause' ? this.today : later;
            const pause = { from, resumeOn: days < 3 ? addDays(from, days) : null };
            this.pauses.add(pause);
            await this.pause(pause, answers);
        } else if (does === 'resume' && this.state === 'paused') {
            this.endPauses(this.pausesOn(localDate(this.now, this.regimen.zone)));
            await this.pause(null, answers);
        } else if (does === 'stop') {
            this.stop();
            this.endPauses(this.standingPauses);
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
