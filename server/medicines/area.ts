import { dequal } from 'dequal';

import { instant } from 'domain/input/fields';
import { deleteMedicine } from 'domain/medicines/deletion';
import { currentRegimen, type MedicinePlan, planOf, unsavedPlan } from 'domain/medicines/plan';
import type { Medicine, RegimenChange } from 'domain/medicines/records';
import { revise } from 'domain/medicines/revise';
import type { ServerArea, Submission } from 'server/area';
import { invalid } from 'server/http/refusal';
import type { Folder, LockedFolder } from 'server/records/folder';
import { readRecords } from 'server/records/readRecords';
import { readHeld } from 'server/records/rows';

import { flatFields, flatten, withFlatFields } from './flatFields';
import { keepLatestPlans, readLatestPlans } from './latestPlans';

const sentFields = flatFields.extend({ updatedAt: instant });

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
    const { updatedAt, ...fields } = data;
    const at = new Date(Math.min(Date.parse(updatedAt), folder.now.getTime()));

    const [held] = (await readHeld(folder, [{ type: 'medicines', record: sent }])).values();
    if (held?.record.deleted) return [];
    const [latest = unsavedPlan(sent.id, at)] = held
        ? await readLatestPlans(folder, [held.record as Medicine])
        : [];
    if (held && updatedAt < lastWritten(latest)) return [];

    const [profile] = await readRecords(folder, 'profiles');
    const current = currentRegimen(latest, at);
    const wanted = { ...withFlatFields(current, fields, at), zone: profile?.timeZone ?? 'UTC' };
    if (wanted.endDate && wanted.endDate < wanted.startDate) {
        throw invalid('endDate', 'The end cannot be before the start');
    }
    if (dequal(wanted, current)) return [];

    const plan = planOf(latest.medicine, await readRecords(folder, 'regimens', { topic: sent.id }));
    const afterChange = current.stops.length ? 'now' : 'tomorrow';
    const { write } = revise(plan, wanted, at, {
        adds: plan.periods.length ? afterChange : 'today',
    });
    return [{ type: write.type, record: { ...(write.fields as object), id: write.id, updatedAt } }];
}

export const medicinesArea: ServerArea = {
    afterWrite: keepLatestPlans,
    types: {
        medicines: {
            get: withCurrentRegimens,
            part: { type: 'regimens', wholeId: ({ medicineId }: RegimenChange) => medicineId },
            implies: regimenFrom,
            remove: async (folder, sent) => {
                const regimens = await readRecords(folder, 'regimens', { topic: sent.id });
                return deleteMedicine(sent.id, regimens).map(({ type, id }) => ({
                    type,
                    record: { ...sent, id },
                }));
            },
        },
    },
};
