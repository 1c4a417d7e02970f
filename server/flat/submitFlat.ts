import { keyOf } from 'domain/records/keyOf';
import type { Envelope } from 'domain/records/recordType';
import type { TypeName } from 'domain/records/registry';
import type { Address } from 'domain/records/writeRules';
import { Refusal } from 'server/http/refusal';
import type { LockedFolder } from 'server/records/folder';
import { readExisting } from 'server/records/rows';
import { checkAddress, type Outcome, submitGroups } from 'server/records/submit';
import type { Submission, Writer } from 'server/records/validateChange';

import type { FlatType, FlatWrite } from './flatType';
import { FLAT_TYPES } from './flatTypes';

const ENVELOPE: (keyof Envelope)[] = [
    'id',
    'patientId',
    'createdAt',
    'createdBy',
    'updatedAt',
    'updatedBy',
];

/** An edit from a client that knows few fields must not move a patient to UTC, or erase a symptom. */
function withOtherFields({ basicFields }: FlatType, { sent, existing }: FlatWrite): Submission {
    if (!basicFields || !existing || existing.deleted) return sent;
    const replaced: string[] = [...ENVELOPE, ...basicFields];
    const others = Object.entries(existing).filter(([field]) => !replaced.includes(field));
    return { ...sent, record: { ...Object.fromEntries(others), ...sent.record } };
}

/** The stored changes that one sent change stands for, or the reason that there are none. */
interface Translation extends Pick<Outcome, 'sent' | 'kept' | 'refusal'> {
    parts: Submission[];
}

async function partsOf(flat: FlatType, write: FlatWrite): Promise<Submission[]> {
    const original = write.sent.record;
    const sent = withOtherFields(flat, write);
    // After a restore a client sends each part back too, so none is made from the flat fields.
    const parts = sent.restored
        ? undefined
        : await flat[original.deleted === true ? 'remove' : 'write']?.({ ...write, sent });
    return (parts ?? [sent]).map((part) => ({ ...part, original }));
}

async function translate(
    folder: LockedFolder,
    writer: Writer,
    changes: Submission[],
): Promise<Translation[]> {
    const checked = changes.map(checkAddress);
    const flatOnes = checked
        .filter((each) => 'record' in each)
        .filter(({ type }) => FLAT_TYPES[type]);
    const stored = await readExisting(folder, flatOnes);

    async function translateOne(sent: Submission & Address): Promise<Translation> {
        const kept = stored.get(keyOf(sent));
        const write = { folder, writer, sent, existing: kept?.record };
        try {
            return { sent, kept, parts: await partsOf(FLAT_TYPES[sent.type] ?? {}, write) };
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            return { sent, kept, parts: [], refusal: error };
        }
    }

    const translations: Translation[] = [];
    for (const each of checked) {
        translations.push('record' in each ? await translateOne(each) : { ...each, parts: [] });
    }
    return translations;
}

/** A refusal names the record that was sent, whichever of its parts caused it. */
function outcomesOf({ sent, kept, refusal }: Translation, ofParts: Outcome[]): Outcome[] {
    const [first = { kept, refusal }] = ofParts;
    return first.refusal ? [{ sent, kept: kept ?? first.kept, refusal: first.refusal }] : ofParts;
}

/** A change is translated against what is stored, so one that depends on another starts a new batch. */
function inBatches(changes: Submission[]): Submission[][] {
    const batches: Submission[][] = [[]];
    const idsAndTypes = new Set<string>();
    for (const change of changes) {
        const id = change.record.id.toLowerCase();
        const reads = FLAT_TYPES[change.type as TypeName]?.reads ?? [];
        if ([id, ...reads].some((each) => idsAndTypes.has(each))) {
            batches.push([]);
            idsAndTypes.clear();
        }
        idsAndTypes.add(id).add(change.type);
        batches.at(-1)?.push(change);
    }
    return batches;
}

/** As `submit`, for the records of the documented API. `PUT`, `DELETE` and a plain sync all end here. */
export async function submitFlat(
    folder: LockedFolder,
    writer: Writer,
    changes: Submission[],
): Promise<Outcome[]> {
    const outcomes: Outcome[] = [];
    for (const batch of inBatches(changes)) {
        const translations = await translate(folder, writer, batch);
        const groups = await submitGroups(
            folder,
            writer,
            translations.map(({ parts }) => parts),
        );
        outcomes.push(...translations.flatMap((each, place) => outcomesOf(each, groups[place]!)));
    }
    return outcomes;
}
