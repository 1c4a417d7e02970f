import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { byDate, countByStatus } from 'domain/agenda/day';
import type { Occurrence } from 'domain/agenda/occurrence';
import type { Status } from 'domain/agenda/status';
import { MonthGrid, type Tone } from 'src/components/ui';
import { statusLabel } from 'src/features/agenda/words';
import { formatList } from 'src/locales/format';

interface Props extends Omit<ComponentProps<typeof MonthGrid>, 'marksOf' | 'legend'> {
    occurrences: Occurrence[] | undefined;
    /** The statuses that get a dot, by its tone. The first of each names it in the legend. */
    dots: readonly (readonly [Tone, Status, ...Status[]])[];
    ofDrug: boolean;
    now: Date;
}

/** A month with a dot for each occurrence. On a full day, every kind of dot still shows. */
export function StatusMonth({ occurrences, dots, ofDrug, now, ...grid }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const days = useMemo(() => byDate(occurrences ?? []), [occurrences]);
    const toneOf = (status: Status): Tone | undefined =>
        dots.find(([, ...statuses]) => statuses.includes(status))?.[0];

    function marksOf(date: string): { dots: Tone[]; label: string } | undefined {
        const counts = countByStatus(days.get(date) ?? [], now).filter(([one]) => toneOf(one));
        if (!counts.length) return undefined;
        const tones = counts.flatMap(([status, total]) => Array<Tone>(total).fill(toneOf(status)!));
        const repeats = tones.filter((tone, index) => tones.indexOf(tone) < index);
        const facts = counts.map(([status, total]) =>
            t('statusCount', { status: statusLabel(status, ofDrug), total }),
        );
        return { dots: [...new Set(tones), ...repeats], label: formatList(facts) };
    }

    const legend = dots.map(([tone, status]) => ({ tone, label: statusLabel(status, ofDrug) }));
    return <MonthGrid {...grid} marksOf={marksOf} legend={legend} />;
}
