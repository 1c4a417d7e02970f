import { randomUUID } from 'node:crypto';

import { confirm } from 'domain/agenda/commands';
import { occurrencesOf } from 'domain/agenda/expand';
import type { Occurrence } from 'domain/agenda/occurrence';
import { statusAt } from 'domain/agenda/status';
import { identifierFor } from 'domain/labels/identify';
import {
    blankValues,
    editValues,
    medicineForm,
    type MedicineValues,
    restartValues,
} from 'domain/medicines/editor/medicineForm';
import { saveDraft } from 'domain/medicines/editor/saveDraft';
import type { SaveQuestions, Saving } from 'domain/medicines/editor/saving';
import { draftStep, stepForm } from 'domain/medicines/editor/stepForm';
import { covers, pausesOf } from 'domain/medicines/pauses';
import { changePauses, stopMedicine } from 'domain/medicines/stopOrPause';
import { currentRegimen, currentState, plansOf, unsavedPlan } from 'domain/medicines/plan';
import type { Pause } from 'domain/medicines/regimen';
import { isActive } from 'domain/medicines/schedule';
import type { Actor, Role } from 'domain/records/recordType';
import { type Change, type RecordOf, recordType, type TypeName } from 'domain/records/registry';
import { resolveConflict } from 'domain/records/resolveConflict';
import type { Write } from 'domain/records/writes';
import { planReminders } from 'domain/reminders/plan';
import { instantAt, localDate, localTime } from 'domain/time/zone';
import { bundled } from 'server/labels/bundled/bundled';

export const MEDICINE_ID = '5b0f6a0e-3c1d-4f6b-9a57-0d8e2c4b7a19';

const PATIENT_ID = '0c6f2f0b-8a53-4c0e-8f0d-6a1b7d9e3c42';

const identify = identifierFor(bundled);

type Answers = {
    [Question in keyof SaveQuestions]?: Awaited<ReturnType<SaveQuestions[Question]>>;
};

/** The editor's rows for these times of day. */
export const at = (...times: string[]) => ({ times: times.map((time) => ({ time, amount: '' })) });

/** A step as the editor's sheet would hand it over. */
export function step(from: string, typed: Partial<MedicineValues>) {
    const values = { ...blankValues(from), amount: '1', ...at('08:00'), ...typed, from };
    return draftStep(stepForm('', []).parse(values), values.times);
}

/** One person's device with one medicine on it: the real rules, with no database or screens. */
export class MedicineDevice {
    readonly actor: Actor;
    readonly existing = new Map<string, Change>();
    /** Set to ask, as the patient's editor does, before a heart medicine is cut back. */
    cutBacks: Saving['cutBacks'];
    zone = 'Europe/Madrid';
    now = instantAt('2027-01-11', '06:00', this.zone);
    /** The questions that the last save put, with what each was about. */
    asked: { [Question in keyof SaveQuestions]?: Parameters<SaveQuestions[Question]> } = {};

    constructor(
        role: Role = 'patient',
        id: string = role === 'patient' ? PATIENT_ID : randomUUID(),
    ) {
        this.actor = { id, role };
    }

    /** Sets the clock, as `2027-01-11 08:30`. */
    on(moment: string) {
        this.now = instantAt(moment.slice(0, 10), moment.slice(11), this.zone);
        return this;
    }

    list<Name extends TypeName>(name: Name) {
        const live = [...this.existing.values()].filter(
            ({ type, record }) => type === name && !record.deleted,
        );
        return live.map(({ record }) => record as RecordOf<Name>);
    }

    get plans() {
        return plansOf(this.list('medicines'), this.list('regimens'));
    }

    get plan() {
        return this.plans[0]!;
    }

    get regimen() {
        return currentRegimen(this.plan, this.now);
    }

    get state() {
        return currentState(this.plan, this.now);
    }

    save(...writes: Write[]) {
        for (const { type, id, fields } of writes) {
            const [updatedAt, updatedBy] = [this.now.toISOString(), this.actor.id];
            const { createdAt = updatedAt, createdBy = updatedBy } =
                this.existing.get(type + id)?.record ?? {};
            const body = fields
                ? recordType(type).fields.parse(fields)
                : { deleted: true as const };
            const envelope = {
                id,
                patientId: PATIENT_ID,
                createdAt,
                createdBy,
                updatedAt,
                updatedBy,
            };
            this.existing.set(type + id, { type, record: { ...body, ...envelope } });
        }
    }

    syncWith(other: MedicineDevice) {
        for (const [key, change] of other.existing) {
            this.existing.set(key, {
                ...change,
                record: resolveConflict(change, this.existing.get(key)?.record),
            });
        }
        for (const [key, change] of this.existing) other.existing.set(key, change);
    }

    /** A question that has no answer here fails the test. */
    private asking(answers: Answers) {
        this.asked = {};
        const answer = async (question: keyof SaveQuestions, ...about: unknown[]) => {
            if (!(question in answers)) throw new Error(`Unexpected question: ${question}`);
            Object.assign(this.asked, { [question]: about });
            return answers[question];
        };
        return new Proxy({} as SaveQuestions, {
            get: (_, question: keyof SaveQuestions) => answer.bind(null, question),
        });
    }

    /** Opens the editor. What it returns types into it and saves. */
    openEditor() {
        const today = localDate(this.now, this.zone);
        const opened = this.plan && { details: this.plan.medicine, regimen: this.regimen };
        const mode = opened ? (isActive(this.state) ? 'edit' : 'restart') : 'add';
        const shown = opened
            ? (mode === 'edit' ? editValues : restartValues)(opened.details, opened.regimen, today)
            : { ...blankValues(today), name: 'Ramipril', amount: '1', ...at('08:00') };

        return async (typed: Partial<MedicineValues> = {}, answers: Answers = {}) => {
            const ask = this.asking(answers);
            const { now, zone, cutBacks, plan = unsavedPlan(MEDICINE_ID, now) } = this;
            const draft = medicineForm(today, mode === 'edit').parse({ ...shown, ...typed });
            const writes = await saveDraft(draft, { mode, plan, opened, zone, now, ask, cutBacks });
            this.save(...(writes ?? []));
            return writes;
        };
    }

    enter(typed?: Partial<MedicineValues>, answers?: Answers) {
        return this.openEditor()(typed, answers);
    }

    /** `null` resumes. */
    async pause(pause: Pause | null, answers: Answers = {}) {
        const today = localDate(this.now, this.zone);
        const running = pausesOf(this.regimen).filter((one) => covers(one, today));
        const change = pause ? { add: pause } : { end: running };
        const write = await changePauses(
            this.plan,
            change,
            this.now,
            this.asking(answers).shorterGap,
        );
        if (write) this.save(write);
    }

    stop() {
        this.save(stopMedicine(this.plan, { reasonCode: 'side-effects' }, this.now));
    }

    occurrences(first: string, last = first) {
        const plan = { medicines: this.plans, tasks: [], zone: this.zone };
        return occurrencesOf(plan, this.list('occurrences'), first, last);
    }

    /** As `08:00 1 × 5 mg`. */
    doses(first: string, last = first) {
        return this.occurrences(first, last).map(({ dueAt, dose }) =>
            [`${localTime(dueAt, this.zone)} ${dose!.amount}`, dose!.strength]
                .filter(Boolean)
                .join(' × '),
        );
    }

    statuses(first: string, last = first) {
        return this.occurrences(first, last).map((one) => statusAt(one, this.now));
    }

    remindersFor(occurrences: Occurrence[]) {
        const rest = { snoozes: {}, refills: [], knownUntil: null };
        return planReminders({ occurrences, plans: this.plans, identify, ...rest }, this.now);
    }

    /** When the first reminders that are still to come for these days will ring. */
    reminders(first: string, last = first) {
        return this.remindersFor(this.occurrences(first, last))
            .filter((reminder) => reminder.kind === 'due' && new Date(reminder.at) > this.now)
            .map((reminder) => localTime(reminder.at, this.zone));
    }

    /** Confirms today's dose at this place in the day. */
    take(place = 0) {
        this.save(confirm(this.occurrences(localDate(this.now, this.zone))[place]!, this.now));
    }
}
