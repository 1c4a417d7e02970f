import { mayWrite } from 'domain/records/access';
import { FormatMismatch } from 'domain/records/format';
import { keyOf } from 'domain/records/keyOf';
import type { Version } from 'domain/records/recordType';
import { type Change, recordType } from 'domain/records/registry';
import { resolveConflict } from 'domain/records/resolveConflict';
import { isEditable } from 'domain/records/unknownParts';
import type { Write } from 'domain/records/writes';

import { enqueue } from './outbox';
import { existingVersions, putRecords, typesOf } from './recordRows';
import type { StoreParts } from './storeParts';
import { subjectsOf } from './writeSubjects';

/** Settled as the server would, so that a tap on an outdated screen undoes nothing. */
function changeFor(
    { owner, serverClock }: StoreParts,
    patientId: string,
    { type, id, fields }: Write,
    existing: Version | undefined,
): Change[] {
    if (existing && fields !== null && !isEditable({ type, record: existing })) {
        throw new FormatMismatch('app-outdated');
    }
    // Whatever the clock says, an edit is later than the version it edits.
    const time = Math.max(serverClock.now(), existing ? Date.parse(existing.updatedAt) + 1 : 0);
    const updatedAt = new Date(time).toISOString();
    const envelope = {
        id,
        patientId,
        createdAt: existing?.createdAt ?? updatedAt,
        createdBy: existing?.createdBy ?? owner.id,
        updatedAt,
        updatedBy: owner.id,
    };
    const record: Version =
        fields === null
            ? { ...envelope, deleted: true }
            : { ...recordType(type).fields.parse(fields), ...envelope };
    if (!mayWrite(owner, { type, record }, existing)) {
        throw new Error(`A ${owner.role} may not make this change to ${type}`);
    }
    const kept = resolveConflict({ type, record }, existing);
    // A removal that meets a confirmation leaves a record that only the patient may send.
    const hasLost = kept === existing || !mayWrite(owner, { type, record: kept }, existing);
    return hasLost ? [] : [{ type, record: kept }];
}

/** Stores writes and their places in the outbox in one transaction: all of them, or none. */
export async function saveWrites(
    parts: StoreParts,
    patientId: string,
    writes: Write[],
): Promise<void> {
    if (!writes.length) return;
    await parts.database.transaction(async (run) => {
        const ids = writes.map(({ id }) => id);
        const existing = await existingVersions(run, patientId, ids);
        const changes = writes.flatMap((write) =>
            changeFor(
                parts,
                patientId,
                write,
                existing.get(keyOf({ type: write.type, record: write })),
            ),
        );
        const subjects = await subjectsOf(run, patientId, changes, existing);
        await putRecords(run, changes);
        await enqueue(
            run,
            changes.map((change, index) => ({ ...change, subject: subjects[index] })),
        );
    });
    parts.changed.emit({ patientId, types: typesOf(writes), cause: 'queued' });
}
