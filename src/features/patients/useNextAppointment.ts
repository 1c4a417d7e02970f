import { isOpen } from 'domain/agenda/status';
import type { Occurrence } from 'domain/agenda/occurrence';
import { addDays } from 'domain/time/calendar';
import { useFolder } from 'src/context/folder';

import { readOccurrences } from '../agenda/readOccurrences';
import { useFolderQuery } from '../records/useFolderQuery';
import { useNow } from '../records/useNow';
import { useToday } from '../records/useToday';

const DAYS_AHEAD = 364;

/** The first within a year, or `null`. It is undefined until it has been read. */
export function useNextAppointment(): Occurrence | null | undefined {
    const { zone } = useFolder();
    const [now, today] = [useNow(), useToday()];
    const { data } = useFolderQuery(
        ['appointments', today, zone],
        ['tasks', 'occurrences'],
        async (records) => {
            const tasks = (await records.list('tasks')).filter(
                ({ type }) => type === 'appointment',
            );
            const plan = { medicines: [], tasks, zone };
            return (await readOccurrences(records, plan, today, addDays(today, DAYS_AHEAD))).filter(
                isOpen,
            );
        },
    );
    return data && (data.find(({ dueAt }) => Date.parse(dueAt) >= +now) ?? null);
}
