import { setImmediate as letOthersRun } from 'node:timers/promises';

import { id } from 'domain/input/fields';
import { mayRead } from 'domain/records/access';
import { keyOf } from 'domain/records/keyOf';
import { isTypeName } from 'domain/records/registry';
import { type Address, relatedRecords } from 'domain/records/writeRules';
import { digest } from 'server/account/secrets';
import { invalid, noAccess, notAllowed, Refusal } from 'server/http/refusal';

import { type LockedFolder, mayOpen } from './folder';
import { readQuota } from './quota';
import { readExisting, type Row, rowOf } from './rows';
import { storeRows } from './storeRows';
import {
    isRestored,
    type Submission,
    validateChange,
    type Writer,
    type Writing,
} from './validateChange';

/** What became of one submitted change. */
export interface Outcome {
    sent: Submission;
    /** The version that the server has now, if the writer may see it. An older one has a stamp. */
    kept?: Row & { stamp?: number };
    /** `kept` is just what was sent, so the writer need not be told. */
    asSent?: boolean;
    refusal?: Refusal;
}

/** How JSON spells NUL and half a surrogate pair, neither of which PostgreSQL can store. */
const UNSTORABLE = /(?<!\\)(\\\\)*\\u(0000|d[89a-f])/;

/** Checking and storing a record costs about as much as reading this many. */
const WORK_OF_A_CHANGE = 4;

/** So many take about a millisecond to check. */
const GROUPS_AT_A_TIME = 100;

/** The change with its type and id checked, or its refusal. */
export function checkAddress(sent: Submission): (Submission & Address) | Outcome {
    const { type, record } = sent;
    if (!isTypeName(type)) {
        return { sent, refusal: invalid('type', 'The server does not know this kind of record') };
    }
    const recordId = id.safeParse(record.id).data;
    if (!recordId) return { sent, refusal: invalid('id', 'A record’s id has to be a UUID') };
    return { ...sent, type, record: recordId === record.id ? record : { ...record, id: recordId } };
}

function accept(writing: Writing, sent: Submission & Address, existing: Row | undefined): Outcome {
    const { writer } = writing;
    const sentBody = JSON.stringify(sent.original ?? sent.record);
    const fingerprint = (): string => digest(writer.id + sentBody);

    // A repeat, as after a lost reply. Judged again, it could be refused or undo a later edit.
    if (existing?.body === sentBody && (sent.restored || existing.record.updatedBy === writer.id)) {
        return { sent, kept: existing, asSent: true };
    }
    if (existing?.alteredFrom && existing.alteredFrom === fingerprint()) {
        return { sent, kept: existing };
    }

    const row = rowOf({ type: sent.type, record: validateChange(writing, sent, existing?.record) });
    if (row.body === existing?.body) return { sent, kept: existing };
    if (row.body.includes('\\u') && UNSTORABLE.test(row.body)) {
        throw invalid('record', 'This has a character in it that cannot be stored');
    }
    writing.charge(row, existing, isRestored(writing, sent, row.record.updatedAt));
    const asSent = row.body === sentBody;
    row.alteredFrom = asSent ? (existing?.alteredFrom ?? null) : fingerprint();
    return { sent, kept: row, asSent };
}

function judge(writing: Writing, sent: Submission & Address, existing: Row | undefined): Outcome {
    if (existing && !mayRead(writing.writer, existing)) return { sent, refusal: notAllowed() };
    try {
        return accept(writing, sent, existing);
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { sent, kept: existing, refusal: error };
    }
}

/**
 * The one way in for people's changes. Each group is stored whole or not at all, and a refused
 * group, whose only outcome is its first refusal, never blocks another.
 */
export async function submitGroups(
    folder: LockedFolder,
    writer: Writer,
    submitted: Submission[][],
): Promise<Outcome[][]> {
    // Asked again under the lock, because the link may have been revoked since the request came.
    if (!mayOpen(writer, folder)) throw noAccess();

    const groups = submitted.map((group) => group.map(checkAddress));
    const addresses = groups.flat().filter((each) => 'record' in each);
    folder.countWork?.(addresses.length * WORK_OF_A_CHANGE);
    const related = addresses.flatMap((address) => relatedRecords(address, folder.patientId));
    const [existing, charge] = await Promise.all([
        readExisting(folder, [...addresses, ...related]),
        readQuota(
            folder,
            addresses.map(({ type }) => type),
        ),
    ]);
    const accepted = new Map<string, Row>();
    const latest = (key: string): Row | undefined => accepted.get(key) ?? existing.get(key);
    const find: Writing['find'] = (address) => latest(keyOf(address))?.record;
    const writing = { folder, writer, find, charge };

    function judgeGroup(group: (typeof groups)[number]): Outcome[] {
        const judged = group.map((each) =>
            'record' in each ? judge(writing, each, latest(keyOf(each))) : each,
        );
        const refused = judged.find(({ refusal }) => refusal);
        if (refused) return [refused];
        for (const { kept } of judged) if (kept && !kept.stamp) accepted.set(keyOf(kept), kept);
        return judged;
    }

    const outcomes: Outcome[][] = [];
    for (const group of groups) {
        if (outcomes.push(judgeGroup(group)) % GROUPS_AT_A_TIME === 0) await letOthersRun();
    }
    await storeRows(folder, [...accepted.values()], existing);
    return outcomes;
}

/** Submits each change on its own. */
export async function submit(
    folder: LockedFolder,
    writer: Writer,
    changes: Submission[],
): Promise<Outcome[]> {
    const groups = changes.map((change) => [change]);
    return (await submitGroups(folder, writer, groups)).flat();
}

export function throwIfRefused(outcomes: Outcome[]): void {
    for (const { refusal } of outcomes) if (refusal) throw refusal;
}
