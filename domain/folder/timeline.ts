import { isDrug, statusAt } from 'domain/agenda/status';
import { historyOf } from 'domain/care-links/history';
import type { CareLink } from 'domain/care-links/records';
import { type Entry, indexOf, type TypeName } from 'domain/records/registry';

export const SUBJECTS = [
    'readings',
    'agenda',
    'medicines',
    'training',
    'questionnaires',
    'messages',
    'access',
] as const;

/** What the timeline can be narrowed to. */
export type Subject = (typeof SUBJECTS)[number];

/** A medicine shows through its regimens, and having looked at a change is not an event. */
type Unlisted = 'medicines' | 'regimen-checks';

export type TimelineType = Exclude<TypeName, Unlisted>;

const SUBJECT_OF: Record<TimelineType, Subject> = {
    measurements: 'readings',
    occurrences: 'agenda',
    tasks: 'agenda',
    regimens: 'medicines',
    recommendations: 'medicines',
    supplies: 'medicines',
    'medicine-photos': 'medicines',
    'medicine-reviews': 'medicines',
    allergies: 'medicines',
    'training-sessions': 'training',
    'training-plans': 'training',
    'walk-tests': 'training',
    assignments: 'questionnaires',
    answers: 'questionnaires',
    messages: 'messages',
    'care-links': 'access',
    profiles: 'access',
};

export function typesAbout(subject: Subject | 'all'): TimelineType[] {
    const types = Object.keys(SUBJECT_OF) as TimelineType[];
    return types.filter((type) => subject === 'all' || SUBJECT_OF[type] === subject);
}

/** One line of the timeline: a record, or the doses that were due and taken together. */
export type TimelineItem = {
    [Type in TimelineType]: Entry<Type> & { at: string; alongWith: Entry<Type>['record'][] };
}[TimelineType];

/** A session makes a reading, and either can complete a task, but each event is listed once. */
function isListed({ type, record }: Entry<TimelineType>): boolean {
    // It has a line for each change, from `withAccessChanges`.
    if (type === 'care-links') return false;
    if (type === 'measurements') return !record.sessionId;
    if (type !== 'occurrences') return true;
    return record.status === 'skipped' || (record.status === 'done' && !record.recordId);
}

function lineOf({ type, record }: Entry<TimelineType>): string {
    if (type !== 'occurrences' || !isDrug(record)) return `${type}/${record.id}`;
    return `${record.dueAt}/${statusAt(record, new Date(record.dueAt))}`;
}

/**
 * `entries` are newest first. When they were `cutShort`, those of the last instant wait for the
 * next page, since a part of the doses taken together would read as all of them.
 */
export function timelineItemsIn(entries: Entry<TimelineType>[], cutShort: boolean): TimelineItem[] {
    const lines = new Map<string, Entry & { at: string; alongWith: Entry['record'][] }>();
    for (const entry of entries.filter(isListed)) {
        const line = lines.get(lineOf(entry));
        if (line) line.alongWith.push(entry.record);
        else lines.set(lineOf(entry), { ...entry, at: indexOf(entry).at ?? '', alongWith: [] });
    }
    const last = entries.at(-1);
    const cutAt = cutShort && last ? indexOf(last).at : null;
    return [...lines.values()].filter(({ at }) => at !== cutAt) as TimelineItem[];
}

/** Adds a line for each request, grant and end of access within `period`. Newest comes first. */
export function withAccessChanges(
    items: TimelineItem[],
    links: CareLink[],
    period: { from: string; to: string },
): TimelineItem[] {
    const changes = links.flatMap((link) =>
        historyOf(link)
            .filter(({ at }) => at >= period.from && at < period.to)
            .map(({ status, at }): TimelineItem => ({
                type: 'care-links',
                record: { ...link, status },
                at,
                alongWith: [],
            })),
    );
    return [...items, ...changes].sort((a, b) => Number(a.at < b.at) - Number(a.at > b.at));
}
