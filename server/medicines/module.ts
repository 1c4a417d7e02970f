import { dequal } from 'dequal';

import { instant } from 'domain/input/fields';
import { deleteMedicine, deletionNotice } from 'domain/medicines/deletion';
import { currentRegimen, type MedicinePlan, planOf, unsavedPlan } from 'domain/medicines/plan';
import { type Medicine, medicineFields, type RegimenChange } from 'domain/medicines/records';
import { revise } from 'domain/medicines/revise';
import type { Actor } from 'domain/records/recordType';
import type { Write } from 'domain/records/writes';
import type { ServerModule, Submission } from 'server/module';
import { invalid } from 'server/http/refusal';
import type { Folder, LockedFolder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';
import { readExisting } from 'server/records/rows';

import { flatFields, flatten, withFlatFields } from './flatFields';
import { keepLatestPlans, readLatestPlans } from './latestPlans';

const sentFields = flatFields.extend({ name: medicineFields.shape.name, updatedAt: instant });

function asSubmission({ type, id, fields }: Write, updatedAt: unknown): Submission {
    return { type, record: { ...(fields ?? { deleted: true }), id, updatedAt } };
}

function lastWritten({ medicine, periods }: MedicinePlan): string {
    const changedAt = periods.at(-1)?.change.updatedAt ?? '';
    return changedAt > medicine.updatedAt ? changedAt : medicine.updatedAt;
}

async function withCurrentRegimens(folder: Folder, medicines: Medicine[]): Promise<object[]> {
    return (await readLatestPlans(folder, medicines)).map((plan) => {
        const regimen = currentRegimen(plan, folder.now);
        return { ...plan.medicine, ...flatten(regimen), regimen, updatedAt: lastWritten(plan) };
    });
}

/** The new regimen, if any, that the flat fields sent with a medicine ask for. */
async function regimenFrom(
    folder: LockedFolder,
    sent: Submission['record'],
): Promise<Submission[]> {
    if (!Object.keys(flatFields.shape).some((field) => field in sent)) return [];
    const { data, error } = sentFields.safeParse(sent);
    if (!data) throw invalid(String(error.issues[0]?.path[0]), error.issues[0]?.message ?? '');
    const { name, updatedAt, ...fields } = data;
    const at = new Date(Math.min(Date.parse(updatedAt), folder.now.getTime()));

    const [existing] = (await readExisting(folder, [{ type: 'medicines', record: sent }])).values();
    if (existing?.record.deleted) return [];
    const [latest = unsavedPlan(sent.id, at)] = existing
        ? await readLatestPlans(folder, [existing.record as Medicine])
        : [];
    if (existing && updatedAt < lastWritten(latest)) return [];

    const [profile] = await readRecords(folder, 'profiles');
    const current = currentRegimen(latest, at);
    const wanted = { ...withFlatFields(current, fields, at), zone: profile?.timeZone ?? 'UTC' };
    if (wanted.endDate && wanted.endDate < wanted.startDate) {
        throw invalid('endDate', 'The end cannot be before the start');
    }
    const before = latest.medicine.name;
    const renamed = existing && name !== before ? { before, after: name } : null;
    if (!renamed && dequal(wanted, current)) return [];

    const plan = planOf(
        latest.medicine,
        await readRecords(folder, 'regimens', { groupKey: sent.id }),
    );
    const afterChange = current.stops.length ? 'now' : 'tomorrow';
    const { write } = revise(plan, wanted, at, {
        renamed,
        adds: plan.periods.length ? afterChange : 'today',
    });
    return [asSubmission(write, updatedAt)];
}

async function deletionOf(
    folder: LockedFolder,
    { id, updatedAt }: Submission['record'],
    writer: Actor,
): Promise<Submission[]> {
    const [[medicine], regimens] = await Promise.all([
        readRecords(folder, 'medicines', { ids: [id] }),
        readRecords(folder, 'regimens', { groupKey: id }),
    ]);
    // A repeat must not take away the notice that the first left.
    const writes = deleteMedicine(
        id,
        regimens.filter(({ deletedName }) => !deletedName),
    );
    if (medicine && writer.role === 'professional') {
        writes.push(deletionNotice(planOf(medicine, regimens), folder.now));
    }
    return writes.map((write) => asSubmission(write, updatedAt));
}

export const medicinesModule: ServerModule = {
    afterWrite: keepLatestPlans,
    types: {
        medicines: {
            get: withCurrentRegimens,
            part: { type: 'regimens', wholeId: ({ medicineId }: RegimenChange) => medicineId },
            implies: regimenFrom,
            remove: deletionOf,
        },
    },
};
