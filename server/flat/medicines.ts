import { dequal } from 'dequal';

import { instant } from 'domain/input/fields';
import { deleteMedicine } from 'domain/medicines/deletion';
import { currentRegimen, type MedicinePlan, planOf, unsavedPlan } from 'domain/medicines/plan';
import { type Medicine, medicineFields, type RegimenChange } from 'domain/medicines/records';
import { revise } from 'domain/medicines/revise';
import { invalid } from 'server/http/refusal';
import { readLatestPlans } from 'server/medicines/latestPlans';
import type { Folder } from 'server/records/folder';
import { readRecords, readPatientZone } from 'server/records/readRecords';
import type { Submission } from 'server/records/validateChange';

import { asSubmission, type FlatType, type FlatWrite } from './flatType';
import { flatFields, flatten, withFlatFields } from './regimenFields';

const sentFields = flatFields.extend({ name: medicineFields.shape.name, updatedAt: instant });

function lastWritten({ medicine, periods }: MedicinePlan): string {
    const changedAt = periods.at(-1)?.change.updatedAt ?? '';
    return changedAt > medicine.updatedAt ? changedAt : medicine.updatedAt;
}

async function readPlan(folder: Folder, medicine: Medicine): Promise<MedicinePlan> {
    return planOf(medicine, await readRecords(folder, 'regimens', { groupKey: medicine.id }));
}

/** The new regimen, if any, that the flat fields sent with a medicine ask for. */
async function regimenFor({
    folder,
    sent: { record },
    existing,
}: FlatWrite): Promise<Submission[]> {
    const isRenamed = existing && record.name !== (existing as Medicine).name;
    const hasFlatFields = Object.keys(flatFields.shape).some((field) => field in record);
    if (!hasFlatFields && !isRenamed) return [];
    const { data, error } = sentFields.safeParse(record);
    if (!data) throw invalid(String(error.issues[0]?.path[0]), error.issues[0]?.message ?? '');
    const { name, updatedAt, ...fields } = data;
    const at = new Date(Math.min(Date.parse(updatedAt), folder.now.getTime()));

    if (existing?.deleted) return [];
    const [latest = unsavedPlan(record.id, at)] = existing
        ? await readLatestPlans(folder, [existing as Medicine])
        : [];
    if (existing && updatedAt < lastWritten(latest)) return [];
    if (!hasFlatFields && !latest.periods.length) return [];

    const current = currentRegimen(latest, at);
    const wanted = { ...withFlatFields(current, fields, at), zone: await readPatientZone(folder) };
    const before = latest.medicine.name;
    const renamed = existing && name !== before ? { before, after: name } : null;
    if (!renamed && dequal(wanted, current)) return [];

    const plan = await readPlan(folder, latest.medicine);
    const afterChange = current.stops.length ? 'now' : 'tomorrow';
    const adds = plan.periods.length ? afterChange : 'today';
    return [asSubmission(revise(plan, wanted, at, { renamed, adds }).write, updatedAt)];
}

/** The API shows a medicine and its current regimen as one record. */
export const flatMedicines: FlatType = {
    basicFields: ['name', 'kind', 'labelSetId'],
    part: { type: 'regimens', ownerId: ({ medicineId }: RegimenChange) => medicineId },
    reads: ['profiles', 'regimens', 'recommendations'],

    async show(folder, medicines: Medicine[]) {
        return (await readLatestPlans(folder, medicines)).map((plan) => {
            const regimen = currentRegimen(plan, folder.now);
            return { ...plan.medicine, ...flatten(regimen), regimen, updatedAt: lastWritten(plan) };
        });
    },

    async write(write) {
        // A plain client sends back what it read, so it cannot say which details it left alone.
        const record = { ...write.sent.record, unchangedSince: undefined };
        return [{ ...write.sent, record }, ...(await regimenFor(write))];
    },

    async remove({ folder, writer, sent, existing }) {
        if (!existing || existing.deleted) return [sent];
        const plan = await readPlan(folder, existing as Medicine);
        const advice = await readRecords(folder, 'recommendations', { groupKey: existing.id });
        // The deletion is final whatever its date, so what goes with it must not lose to a later edit.
        const dependents = deleteMedicine(plan, advice, writer, folder.now)
            .filter(({ type }) => type !== 'medicines')
            .map((write) => asSubmission(write, folder.now.toISOString()));
        return [sent, ...dependents];
    },
};
