import type { Profile } from 'domain/account/records';
import { agendaError } from 'domain/agenda/errors';
import { hasNoDay } from 'domain/agenda/repeatRule';
import type { Task } from 'domain/agenda/task';
import { startOf } from 'domain/agenda/taskSeries';
import { inputError } from 'domain/input/errors';
import { pausesOf } from 'domain/medicines/pauses';
import type { RegimenChange } from 'domain/medicines/records';
import type { Regimen } from 'domain/medicines/regimen';
import type { Answers, Assignment } from 'domain/questionnaires/records';
import { hasExpired } from 'domain/questionnaires/status';
import { DAY } from 'domain/time/units';

import { recordError } from './errors';
import type { Tombstone, Version } from './recordType';
import type { Entry, TypeName } from './registry';

/*
 * Rules that a new write has to meet beside its schema. They need the time or other records, and do
 * not apply to a record that is handed back after a restore, which was accepted once already.
 */

/** Names one record in a folder. */
export interface Address {
    type: TypeName;
    record: { id: string };
}

/** The folder that a write meets. `find` knows the record itself and its `relatedRecords`. */
interface FolderView {
    now: Date;
    find: (address: Address) => Version | undefined;
}

interface Violation {
    field: string;
    error: string;
}

/** A phone that is set to the wrong time zone must still get its readings through. */
const CLOCK_TOLERANCE = DAY;

const profileOf = (patientId: string): Address => ({ type: 'profiles', record: { id: patientId } });

/** The other records that `checkWrite` looks at. */
export function relatedRecords({ type, record }: Address, patientId: string): Address[] {
    if (type === 'answers') return [profileOf(patientId), { type: 'assignments', record }];
    return type === 'tasks' ? [profileOf(patientId)] : [];
}

function zoneOf(patientId: string, { find }: FolderView): string {
    return (find(profileOf(patientId)) as Profile | undefined)?.timeZone ?? 'UTC';
}

function checkHasHappened(field: string, at: string, { now }: FolderView): Violation | undefined {
    const isAhead = Date.parse(at) > now.getTime() + CLOCK_TOLERANCE;
    return isAhead ? { field, error: recordError('inFuture') } : undefined;
}

function checkEnd(field: string, start: string, end: string | null): Violation | undefined {
    return end && end < start ? { field, error: inputError('endBeforeStart') } : undefined;
}

function checkTask(task: Task, folder: FolderView): Violation | undefined {
    // A training plan that is called off before its first day ends its task in just this way.
    if (task.sourceId) return undefined;
    const existing = folder.find({ type: 'tasks', record: task }) as Task | undefined;
    const days = ['startAt', 'endDate', 'repeatRule'] as const;
    if (days.every((field) => existing?.[field] === task[field])) return undefined;
    const { date } = startOf(task, zoneOf(task.patientId, folder));
    if (!hasNoDay(task.repeatRule, date, task.endDate)) return undefined;
    return (
        checkEnd('endDate', date, task.endDate) ?? {
            field: 'endDate',
            error: agendaError('onNoDay'),
        }
    );
}

function datesOutOfOrder(regimen: Regimen): Violation[] {
    const inPauses = pausesOf(regimen).map(({ from, resumeOn }) =>
        checkEnd('pause.resumeOn', from, resumeOn),
    );
    return [checkEnd('endDate', regimen.startDate, regimen.endDate), ...inPauses].filter(
        (violation) => violation !== undefined,
    );
}

/** Two people's edits can merge into such dates. A stop or a new dose on top of them must count. */
function checkRegimen({ regimen, replaces }: RegimenChange): Violation | undefined {
    const inherited = replaces ? datesOutOfOrder(replaces).map(({ field }) => field) : [];
    return datesOutOfOrder(regimen).find(({ field }) => !inherited.includes(field));
}

/**
 * Goes by when the answers were given, and not by when they arrive. `completedAt` is read from the
 * phone's own clock, whereas `updatedAt` is corrected to the server's, so both have to be in time.
 */
function checkAnswers(sheet: Answers, folder: FolderView): Violation | undefined {
    const assignment = folder.find({ type: 'assignments', record: sheet }) as
        Assignment | Tombstone | undefined;
    // The patient may have answered before hearing that it was withdrawn.
    if (assignment?.deleted) return undefined;
    if (assignment?.questionnaireId !== sheet.questionnaireId) {
        return { field: 'questionnaireId', error: recordError('notAssigned') };
    }
    const zone = zoneOf(sheet.patientId, folder);
    const isLate = [sheet.completedAt, sheet.updatedAt].some((at) =>
        hasExpired(assignment, at, zone),
    );
    return isLate ? { field: 'completedAt', error: recordError('expired') } : undefined;
}

export function checkWrite({ type, record }: Entry, folder: FolderView): Violation | undefined {
    switch (type) {
        case 'measurements':
            return checkHasHappened('takenAt', record.takenAt, folder);
        case 'training-sessions':
            return checkHasHappened('startedAt', record.startedAt, folder);
        case 'tasks':
            return checkTask(record, folder);
        case 'regimens':
            return checkRegimen(record);
        case 'assignments':
            return checkEnd('dueDate', record.opensOn ?? record.dueDate, record.dueDate);
        case 'answers':
            return checkAnswers(record, folder);
        default:
            return undefined;
    }
}
