import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Change } from 'domain/records/registry';
import { addDays } from 'domain/time/calendar';

const ROUTES = readdirSync(join(__dirname, '../../app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .sort();

const OUT_OF_REACH = {
    nobody: /\(signed-in\)/,
    patient: /\((auth|professional)\)/,
    professional: /\((auth|patient)\)/,
};

/** An address for each route under `app/` that `who` can open, with ids from a sample history. */
export function everyAddress(who: keyof typeof OUT_OF_REACH, history: Change[] = []) {
    const last = (type, suits = (_) => true) =>
        history.findLast((change) => change.type === type && suits(change.record))?.record;
    const dose = last('occurrences', ({ type }) => type === 'dose');
    const logEntry = last('occurrences', ({ type }) => type === 'check');
    const values = {
        assignmentId: last('answers')?.id,
        date: dose?.date,
        kind: 'bp',
        medicineId: history.find(({ type }) => type === 'medicines')?.record.id,
        patientId: last('tasks')?.patientId,
        professionalId: last('assignments')?.createdBy,
        readingId: last('measurements', ({ kind }) => kind === 'bp')?.id,
        sessionId: last('training-sessions')?.id,
        taskId: logEntry?.taskId,
    };
    const queries = {
        'doses/[date].tsx': `?ids=${dose?.id}`,
        'tasks/[taskId]/index.tsx': `?date=${logEntry?.date}`,
        'summary/preview.tsx': `?first=${dose && addDays(dose.date, -30)}&last=${dose?.date}`,
    };
    return ROUTES.filter((file) => !OUT_OF_REACH[who].test(file)).map((file) => {
        const path = file.replace(/\([\w-]+\)\/|\+/g, '').replace(/(\/?index)?\.tsx$/, '');
        const [, query = ''] = Object.entries(queries).find(([end]) => file.endsWith(end)) ?? [];
        return `/${path.replace(/\[(\w+)\]/g, (_, name) => values[name])}${query}`;
    });
}
