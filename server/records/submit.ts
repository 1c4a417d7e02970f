import { id } from 'domain/input/fields';
import { mayRead } from 'domain/records/access';
import { keyOf } from 'domain/records/keyOf';
import { isTypeName, type TypeName } from 'domain/records/registry';
import { digest } from 'server/account/secrets';
import { rulesFor, type Submission } from 'server/module';
import { invalid, noAccess, notAllowed, Refusal } from 'server/http/refusal';

import { validateChange, type Writer } from './validateChange';
import { type LockedFolder, mayOpen } from './folder';
import { readExisting, type Row, rowOf } from './rows';
import { storeRows } from './storeRows';

/** What became of one submitted change. */
export interface Outcome {
    sent: Submission;
    /** The version that the server has now, if the writer may see it. An older one has a stamp. */
    kept?: Row & { stamp?: number };
    /** `kept` is just what was sent, so the writer need not be told. */
    asSent?: boolean;
    refusal?: Refusal;
}

type Addressed = Submission & { type: TypeName };

/** How JSON spells NUL and half a surrogate pair, neither of which PostgreSQL can store. */
const UNSTORABLE = /(?<!\\)(\\\\)*\\u(0000|d[89a-f])/;

function addressOf(sent: Submission): Addressed | Refusal {
    const { type, record } = sent;
    if (!isTypeName(type)) return invalid('type', 'The server does not know this kind of record');
    const recordId = id.safeParse(record.id).data;
    if (!recordId) return invalid('id', 'A record’s id has to be a UUID');
    return { ...sent, type, record: recordId === record.id ? record : { ...record, id: recordId } };
}

function decide(
    folder: LockedFolder,
    writer: Writer,
    sent: Addressed,
    existing: Row | undefined,
): Outcome {
    const sentBody = JSON.stringify(sent.record);
    const fingerprint = (): string => digest(writer.id + sentBody);

    // A repeat, as after a lost reply. Judged again, it could be refused or undo a later edit.
    if (existing?.body === sentBody && (sent.restored || existing.record.updatedBy === writer.id)) {
        return { sent, kept: existing, asSent: true };
    }
    if (existing?.alteredFrom && existing.alteredFrom === fingerprint())
        return { sent, kept: existing };

    const row = rowOf({
        type: sent.type,
        record: validateChange(folder, writer, sent, existing?.record),
    });
    if (row.body === existing?.body) return { sent, kept: existing };
    if (row.body.includes('\\u') && UNSTORABLE.test(row.body)) {
        throw invalid('record', 'This has a character in it that cannot be stored');
    }
    const asSent = row.body === sentBody;
    row.alteredFrom = asSent ? (existing?.alteredFrom ?? null) : fingerprint();
    return { sent, kept: row, asSent };
}

/** Checks and stores a person's changes, each on its own: one refusal never blocks the rest. */
export async function submit(
    folder: LockedFolder,
    writer: Writer,
    submissions: Submission[],
): Promise<Outcome[]> {
    // Asked again under the lock, because the link may have been revoked since the request came.
    if (!mayOpen(writer, folder)) throw noAccess();

    const addressed = submissions.map(addressOf);
    const existing = await readExisting(
        folder,
        addressed.filter((each): each is Addressed => !(each instanceof Refusal)),
    );
    const written = new Map<string, Row>();
    const implied: Submission[] = [];

    async function judge(sent: Addressed): Promise<Outcome> {
        const key = keyOf(sent);
        const current = written.get(key) ?? existing.get(key);
        if (current && !mayRead(writer, current)) return { sent, refusal: notAllowed() };
        try {
            const outcome = decide(folder, writer, sent, current);
            const rules = rulesFor(folder.modules, sent.type);
            if (rules.implies && !sent.record.deleted) {
                implied.push(...(await rules.implies(folder, sent.record)));
            }
            if (outcome.kept && outcome.kept !== current) written.set(key, outcome.kept);
            return outcome;
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            return { sent, kept: current, refusal: error };
        }
    }

    const outcomes: Outcome[] = [];
    for (const [place, sent] of addressed.entries()) {
        outcomes.push(
            sent instanceof Refusal
                ? { sent: submissions[place]!, refusal: sent }
                : await judge(sent),
        );
    }
    await storeRows(folder, [...written.values()], existing);
    return implied.length ? [...outcomes, ...(await submit(folder, writer, implied))] : outcomes;
}

/** As `submit`, but one refusal is thrown, which undoes them all. Gives the versions kept. */
export async function submitWhole(
    folder: LockedFolder,
    writer: Writer,
    submissions: Submission[],
): Promise<Row[]> {
    return (await submit(folder, writer, submissions)).flatMap(({ kept, refusal }) => {
        if (refusal) throw refusal;
        return kept ?? [];
    });
}
