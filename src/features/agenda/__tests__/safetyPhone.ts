import { randomUUID } from 'node:crypto';

import { unplannedDose } from 'domain/agenda/asNeeded';
import { confirm } from 'domain/agenda/commands';
import { withChestPainQuestions } from 'domain/agenda/doseSafety';
import { identifierFor } from 'domain/labels/identify';
import { currentRegimen } from 'domain/medicines/plan';
import { bundled } from 'server/labels/bundled/bundled';
import { MADRID } from 'test/support/agenda';

import { openPhone } from './phone';

export const identify = identifierFor(bundled);

/** A phone with these medicines, and what the safety rules see on it at any time. */
export async function taking(...medicines) {
    const phone = await openPhone(...medicines.flatMap(({ writes }) => writes));
    async function seenAt(time) {
        jest.setSystemTime(time);
        return { ...(await phone.around()), identify };
    }
    const nextUse = ({ plan }, context) =>
        withChestPainQuestions(
            unplannedDose(
                randomUUID(),
                plan.medicine,
                currentRegimen(plan, context.now).dosing,
                context.now,
                MADRID,
            ),
            context,
        );
    const log = async (medicine, time) =>
        phone.save(confirm(nextUse(medicine, await seenAt(time)), time));
    return { ...phone, seenAt, nextUse, log };
}
