import type { UseQueryResult } from '@tanstack/react-query';

import { type DateRange, instantsOf } from 'domain/folder/dateRange';
import {
    type TimelineItem,
    timelineItemsIn,
    type Subject,
    typesAbout,
    withAccessChanges,
} from 'domain/folder/timeline';
import type { Medicine } from 'domain/medicines/records';
import { indexOf } from 'domain/records/registry';
import { useFolder } from 'src/context/folder';
import type { FolderReader } from 'src/store/folderReader';

import { useFolderQuery } from '../records/useFolderQuery';

export interface TimelineFilter extends DateRange {
    subject: Subject | 'all';
}

/** In records. The first page is about two screens, so that it shows at once. */
export const PAGE = { first: 24, further: 60 };

export const THE_BEGINNING = '1900-01-01';

export interface Timeline {
    items: TimelineItem[];
    /** For the names of the medicines that the items speak of. */
    medicines: Medicine[];
    more: boolean;
}

/** A questionnaire that has been answered shows as its answers, and no longer as due. */
async function withoutAnswered(
    records: FolderReader,
    all: TimelineItem[],
): Promise<TimelineItem[]> {
    const answered = await Promise.all(
        all.map(
            async ({ type, record }) => type === 'assignments' && records.get('answers', record.id),
        ),
    );
    return all.filter((_, index) => !answered[index]);
}

/** The newest `limit` records that pass the filter. */
export function useTimeline(filter: TimelineFilter, limit: number): UseQueryResult<Timeline> {
    const slice = { ...instantsOf(filter, useFolder().zone), newestFirst: true, limit };
    const types = typesAbout(filter.subject);
    return useFolderQuery(
        ['timeline', filter.subject, slice],
        [...types, 'medicines'],
        async (records) => {
            const [entries, medicines, links] = await Promise.all([
                records.entries(types, slice),
                records.list('medicines'),
                types.includes('care-links') ? records.list('care-links') : [],
            ]);
            const more = entries.length === limit;
            const items = await withoutAnswered(records, timelineItemsIn(entries, more));
            const oldest = more ? entries.at(-1) : undefined;
            const covered = { from: (oldest && indexOf(oldest).at) ?? slice.from, to: slice.to };
            return { items: withAccessChanges(items, links, covered), medicines, more };
        },
        { keepPrevious: true },
    );
}
