import { currentState } from 'domain/medicines/plan';
import type { RegimenChange } from 'domain/medicines/records';
import { isActive, stateOn } from 'domain/medicines/schedule';
import { recordError } from 'domain/records/errors';
import type { TypeName } from 'domain/records/registry';
import { localDate } from 'domain/time/zone';
import { Refusal } from 'server/http/refusal';
import { QUOTA } from 'server/limits';
import { readLatestPlans } from 'server/medicines/latestPlans';

import type { LockedFolder } from './folder';
import { readRecords } from './readRecords';
import { type Row, tableName } from './rows';

/** Counts a row against its folder's quota, or throws a `Refusal` if that leaves no room for it. */
export type Charge = (row: Row, existing: Row | undefined, restored: boolean) => void;

/** The plan is read whole to work out doses, so it has a smaller quota than the folder. */
const PLAN_TYPES: TypeName[] = ['medicines', 'regimens', 'tasks'];

const PLAN_SIZE = PLAN_TYPES.map(
    (type) => `SELECT '${type}' AS type, count(*)::int, coalesce(sum(bytes), 0)::float8 AS bytes
               FROM ${tableName(type)} WHERE patient_id = $1 AND NOT deleted`,
).join(' UNION ALL ');

type Usage = Record<'bytes' | 'planBytes' | 'medicines' | 'tasks' | 'activeMedicines', number>;

const ERRORS: Record<keyof Usage, string> = {
    activeMedicines: recordError('tooManyActive', { max: QUOTA.activeMedicines }),
    medicines: recordError('tooManyMedicines', { max: QUOTA.medicines }),
    tasks: recordError('tooManyTasks', { max: QUOTA.tasks }),
    planBytes: recordError('planFull'),
    bytes: recordError('folderFull'),
};

const MEASURES = Object.keys(ERRORS) as (keyof Usage)[];

/** What a patient's safety can hang on. These may go into the reserve of a full folder. */
const ESSENTIAL_TYPES: TypeName[] = [
    'occurrences',
    'measurements',
    'training-sessions',
    'answers',
    'messages',
    'regimens',
    'allergies',
];

/** A record that is sent back after a restore was stored once, perhaps before there was a quota. */
function limitOf(measure: keyof Usage, { type }: Row, restored: boolean): number {
    if (measure !== 'bytes' && measure !== 'planBytes') return restored ? Infinity : QUOTA[measure];
    const reserve = restored || ESSENTIAL_TYPES.includes(type) ? QUOTA.reserve : 0;
    return QUOTA[measure] * (1 + reserve);
}

async function readPlanUsage({ database, patientId }: LockedFolder): Promise<Partial<Usage>> {
    const query = { name: 'plan_size', text: PLAN_SIZE, values: [patientId] };
    const { rows } = await database.$client.query<{ type: string; count: number; bytes: number }>(
        query,
    );
    const countOf = (name: TypeName): number => rows.find(({ type }) => type === name)?.count ?? 0;
    const planBytes = rows.reduce((sum, { bytes }) => sum + bytes, 0);
    return { planBytes, medicines: countOf('medicines'), tasks: countOf('tasks') };
}

async function readActiveIds(folder: LockedFolder): Promise<string[]> {
    const plans = await readLatestPlans(folder, await readRecords(folder, 'medicines'));
    return plans
        .filter((plan) => isActive(currentState(plan, folder.now)))
        .map(({ medicine }) => medicine.id);
}

const isLive = (row: Row | undefined): row is Row => row !== undefined && !row.record.deleted;

/** The medicine that a row puts on the patient's list, or takes off it. */
function listChange(
    row: Row,
    existing: Row | undefined,
    now: Date,
): { id: string; active: boolean } | undefined {
    const { type, record } = row;
    if (isLive(row) === isLive(existing)) return undefined;
    if (type === 'medicines') return { id: record.id, active: !record.deleted };
    if (type !== 'regimens' || record.deleted) return undefined;
    const { medicineId, regimen } = record as RegimenChange;
    return { id: medicineId, active: isActive(stateOn(regimen, localDate(now, regimen.zone))) };
}

function growthOf(row: Row, existing: Row | undefined, activeMedicines: number): Usage {
    const added = Number(isLive(row)) - Number(isLive(existing));
    const liveBytes = (each: Row | undefined): number => (isLive(each) ? each.bytes : 0);
    return {
        activeMedicines,
        medicines: row.type === 'medicines' ? added : 0,
        tasks: row.type === 'tasks' ? added : 0,
        planBytes: PLAN_TYPES.includes(row.type) ? liveBytes(row) - liveBytes(existing) : 0,
        bytes: row.bytes - (existing?.bytes ?? 0),
    };
}

/** For a write of these types. Unless one of them is part of the plan, this costs no query. */
export async function readQuota(folder: LockedFolder, types: TypeName[]): Promise<Charge> {
    const [planUsage, activeIds] = types.some((type) => PLAN_TYPES.includes(type))
        ? await Promise.all([readPlanUsage(folder), readActiveIds(folder)])
        : [];
    const active = new Set(activeIds);
    const usage: Usage = {
        ...{ planBytes: 0, medicines: 0, tasks: 0, ...planUsage },
        bytes: folder.bytes,
        activeMedicines: active.size,
    };

    return (row, existing, restored) => {
        // A history that is handed back comes in no order, so what was active when cannot be told.
        const listed = restored ? undefined : listChange(row, existing, folder.now);
        const moreActive = listed ? Number(listed.active) - Number(active.has(listed.id)) : 0;
        const growth = growthOf(row, existing, moreActive);
        const exceeded = MEASURES.find(
            (name) => growth[name] > 0 && usage[name] + growth[name] > limitOf(name, row, restored),
        );
        // However full the folder, a medicine can be stopped.
        if (exceeded && moreActive >= 0) throw new Refusal(413, ERRORS[exceeded]);

        for (const name of MEASURES) usage[name] += growth[name];
        if (listed) active[listed.active ? 'add' : 'delete'](listed.id);
    };
}
