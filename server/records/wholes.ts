import { id } from 'domain/input/fields';
import { type Change, TYPE_NAMES, type TypeName } from 'domain/records/registry';
import { rulesFor, type ServerModule, type Submission, type TypeRules } from 'server/module';
import { Refusal } from 'server/http/refusal';

import type { Writer } from './validateChange';
import type { Folder, LockedFolder } from './folder';
import { readRecords } from './readRecords';
import { type Outcome, submit } from './submit';

/** A type that is stored in parts, and that a plain client syncs as the one record of its `GET`. */
type Whole = TypeRules & Required<Pick<TypeRules, 'part'>> & { type: TypeName };

function wholesOf(modules: ServerModule[]): Whole[] {
    return TYPE_NAMES.flatMap((type) => {
        const { part, ...rules } = rulesFor(modules, type);
        return part ? { ...rules, part, type } : [];
    });
}

/** As `submit`, but a whole is taken apart as its `PUT` or `DELETE` would be. */
export async function submitWithWholes(
    folder: LockedFolder,
    writer: Writer,
    changes: Submission[],
): Promise<Outcome[]> {
    const wholes = wholesOf(folder.modules);
    const outcomes: Outcome[] = [];
    const others: Submission[] = [];
    for (const sent of changes) {
        const whole = wholes.find(({ type }) => type === sent.type);
        const takeApart = whole?.[sent.record.deleted === true ? 'remove' : 'put'];
        if (!takeApart || !id.safeParse(sent.record.id).success || sent.restored) {
            others.push(sent);
            continue;
        }
        try {
            const parts = await takeApart(folder, sent.record, writer);
            for (const outcome of await submit(folder, writer, parts)) {
                outcomes.push({ ...outcome, asSent: false, ...(outcome.refusal && { sent }) });
            }
        } catch (refusal) {
            if (!(refusal instanceof Refusal)) throw refusal;
            outcomes.push({ sent, refusal });
        }
    }
    return [...outcomes, ...(await submit(folder, writer, others))];
}

/** No string can hold this, since its quotes would be escaped. */
const BETWEEN_CHANGES = /,(?=\{"type":"[a-z-]+","record":)/;

/**
 * Gives each whole that has changed, or whose part has, as its `GET` shows it. The changes are JSON
 * text, and the thousands of other types among them are passed on unread.
 */
export async function showWholes(
    folder: Folder,
    modules: ServerModule[],
    texts: string[],
): Promise<string[]> {
    let changes = texts.flatMap((text) => text.split(BETWEEN_CHANGES));
    const ofType = (type: TypeName): string[] =>
        changes.filter((text) => text.startsWith(`{"type":"${type}"`));
    const recordIn = (text: string): Change['record'] => (JSON.parse(text) as Change).record;

    for (const whole of wholesOf(modules)) {
        const { type, part } = whole;
        const bare = new Set(ofType(type).filter((text) => !recordIn(text).deleted));
        const parts = ofType(part.type).map(recordIn);
        const ids = [
            ...new Set([
                ...[...bare].map((text) => recordIn(text).id),
                ...parts.flatMap((record) => (record.deleted ? [] : part.wholeId(record))),
            ]),
        ];
        if (!ids.length) continue;
        const stored = await readRecords(folder, type, { ids });
        const shown = (await whole.get?.(folder, stored, { ids })) ?? stored;
        changes = [
            ...shown.map((record) => JSON.stringify({ type, record })),
            ...changes.filter((text) => !bare.has(text)),
        ];
    }
    return changes;
}
