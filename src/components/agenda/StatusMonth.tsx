import { type ComponentProps, type ReactNode, useMemo } from 'react';

import { byDate, countByStatus } from 'domain/agenda/day';
import type { Occurrence } from 'domain/agenda/occurrence';
import type { Status } from 'domain/agenda/status';
import { MonthGrid, type Tone } from 'src/components/ui';
import { statusCountWords, statusLabel } from 'src/features/agenda/words';
import { formatList } from 'src/locales/format';

interface Props extends Omit<ComponentProps<typeof MonthGrid>, 'marksOf' | 'legend'> {
    occurrences: Occurrence[] | undefined;
    /** The statuses that get a dot, by its tone. The first of each names it in the legend. */
    dots: readonly (readonly [Tone, Status, ...Status[]])[];
    ofDrug: boolean;
    now: Date;
}

/** On a small phone, more would run into the next day's. */
const USUAL_DOTS = 3;

/** A month with a dot for each occurrence. On a full day, every kind of dot still shows. */
export function StatusMonth({ occurrences, dots, ofDrug, now, ...grid }: Props): ReactNode {
    const days = useMemo(() => byDate(occurrences ?? []), [occurrences]);

    function marksOf(date: string): { dots: Tone[]; label: string } | undefined {
        const marks = countByStatus(days.get(date) ?? [], now).flatMap(([status, total]) => {
            const tone = dots.find(([, ...statuses]) => statuses.includes(status))?.[0];
            const words = statusCountWords(status, ofDrug, total);
            return tone ? { tone, total, words } : [];
        });
        if (!marks.length) return undefined;
        const all = marks.flatMap(({ tone, total }) => Array<Tone>(total).fill(tone));
        const kinds = [...new Set(all)];
        const repeats = all.filter((tone, index) => all.indexOf(tone) < index);
        return {
            dots: [...kinds, ...repeats].slice(0, Math.max(kinds.length, USUAL_DOTS)).sort(),
            label: formatList(marks.map(({ words }) => words)),
        };
    }

    const legend = dots.map(([tone, status]) => ({ tone, label: statusLabel(status, ofDrug) }));
    return <MonthGrid {...grid} marksOf={marksOf} legend={legend} />;
}
