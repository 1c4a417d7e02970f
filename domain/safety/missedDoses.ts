import { type Occurrence, SKIP_REASONS, type SkipReason } from 'domain/agenda/occurrence';
import { OVERDUE_FROM, statusAt } from 'domain/agenda/status';
import {
    CALL_TODAY_REASONS,
    CLOT_DOSES_IN_A_ROW,
    HEART_DOSES_IN_A_WEEK,
    LOOK_BACK,
} from 'domain/clinical/safety';
import type { MedicineGroup } from 'domain/labels/groups';

import type { Detection, Severity } from './detection';
import {
    countInWeek,
    lastOf,
    recurrences,
    type Stretch,
    stretchesOf,
    timeBetween,
} from './stretches';

export interface MissedDosesFinding {
    kind: 'missed-doses';
    medicineId: string;
    name: string;
    /** The day of the latest. */
    date: string;
    /** How many were missed or skipped, and how many of those were skipped. */
    count: number;
    skipped: number;
    reasons: SkipReason[];
    /** No dose was taken between them. */
    inARow: boolean;
    /** The patient's phone has not synced since the latest, and may hold a confirmation. */
    unsynced: boolean;
}

function needsCall({ skipReason }: Pick<Occurrence, 'skipReason'>): boolean {
    return skipReason !== null && CALL_TODAY_REASONS.includes(skipReason);
}

/** The runs of one medicine's planned doses that were missed or skipped, with none taken between. */
function runsWithout(doses: Occurrence[], now: Date): Stretch<Occurrence>[] {
    const isWithout = (dose: Occurrence): boolean =>
        ['missed', 'skipped'].includes(statusAt(dose, now));
    const asked = doses
        .filter((dose) => !dose.dose?.asNeeded && statusAt(dose, now) !== 'withdrawn')
        .sort((a, b) => (a.dueAt + a.id < b.dueAt + b.id ? -1 : 1));
    return stretchesOf(
        asked,
        (previous, next) =>
            isWithout(previous) === isWithout(next) &&
            timeBetween(previous.dueAt, next.dueAt) < LOOK_BACK,
    ).filter(([first]) => isWithout(first));
}

export type ReasonToCall = 'clot-doses-in-a-row' | 'clot-dose-skipped' | 'dose-skipped';

/** Why going without this dose means calling the care team today. `nearby` may hold any others. */
export function reasonToCall(
    dose: Occurrence,
    nearby: Occurrence[],
    groups: MedicineGroup[],
    now: Date,
): ReasonToCall | null {
    if (!groups.includes('clot')) return needsCall(dose) ? 'dose-skipped' : null;
    if (needsCall(dose)) return 'clot-dose-skipped';
    const others = nearby.filter(({ id, taskId }) => taskId === dose.taskId && id !== dose.id);
    const run = runsWithout([dose, ...others], now).find((doses) => doses.includes(dose));
    return run && run.length >= CLOT_DOSES_IN_A_ROW ? 'clot-doses-in-a-row' : null;
}

interface Circumstances {
    groups: MedicineGroup[];
    now: Date;
    /** When a device of the patient's last sent what it held. */
    lastSyncAt: Date | null;
}

/** False for an unanswered dose that a phone which has been offline may yet confirm. */
function isCertain({ status, dueAt }: Occurrence, { lastSyncAt }: Circumstances): boolean {
    return status === 'skipped' || Number(lastSyncAt) >= Date.parse(dueAt) + OVERDUE_FROM;
}

function severityOf(run: Occurrence[], inWeek: number, known: Circumstances): Severity {
    if (known.groups.includes('clot')) {
        const certain = run.filter((dose) => isCertain(dose, known));
        return certain.length >= CLOT_DOSES_IN_A_ROW || run.some(needsCall) ? 'urgent' : 'warning';
    }
    const isHabit = known.groups.includes('heart') && inWeek >= HEART_DOSES_IN_A_WEEK;
    return isHabit || run.some(needsCall) ? 'warning' : 'notice';
}

/** What one medicine's doses, as the Agenda shows them, give the care team to look at. */
export function detectMissedDoses(
    doses: Occurrence[],
    known: Circumstances,
): Detection<MissedDosesFinding>[] {
    const runs = runsWithout(doses, known.now);
    const times = runs.flat().map(({ dueAt }) => Date.parse(dueAt));
    const inWeek = new Map(runs.flat().map((dose, place) => [dose, countInWeek(times, place)]));
    const events = runs.map((run) => ({
        run,
        severity: severityOf(run, Math.max(...run.map((dose) => inWeek.get(dose) ?? 0)), known),
        since: run[0].dueAt,
        at: lastOf(run).dueAt,
    }));

    return recurrences(events).map((stretch) => {
        const all = stretch.flatMap(({ run }) => run);
        const skipped = all.filter(({ status }) => status === 'skipped');
        const { severity, at, run } = lastOf(stretch);
        const latest = lastOf(run);
        return {
            key: `${stretch[0].run[0].id}/missed-doses`,
            severity,
            at,
            since: stretch[0].since,
            recordId: latest.taskId,
            evidence: all.flatMap((dose) =>
                needsCall(dose) ? [dose.id, `${dose.id}/${dose.skipReason}`] : dose.id,
            ),
            finding: {
                kind: 'missed-doses',
                medicineId: latest.taskId,
                name: latest.title,
                date: latest.date,
                count: all.length,
                skipped: skipped.length,
                reasons: SKIP_REASONS.filter((one) => all.some((dose) => dose.skipReason === one)),
                inARow: stretch.length === 1,
                unsynced: !isCertain(latest, known),
            },
        };
    });
}
