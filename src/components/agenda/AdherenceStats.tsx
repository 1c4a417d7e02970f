import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { adherence } from 'domain/agenda/adherence';
import { addDays } from 'domain/time/calendar';
import { Grid, Stat } from 'src/components/ui';
import { useOccurrences } from 'src/features/agenda/useOccurrences';
import { formatPercent } from 'src/locales/format';

interface Props {
    medicineId: string;
    today: string;
    now: Date;
}

const [WEEK, MONTH] = [7, 30];

export function AdherenceStats({ medicineId, today, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const doses = useOccurrences(addDays(today, 1 - MONTH), today, medicineId).data ?? [];
    const stats = [WEEK, MONTH].flatMap((days) => {
        const first = addDays(today, 1 - days);
        const { percent, confirmed, due } = adherence(
            doses.filter(({ date }) => date >= first),
            now,
        );
        if (percent === null) return [];
        const label = t('history.share', { days, confirmed, due });
        return [<Stat key={days} value={formatPercent(percent)} label={label} />];
    });
    return stats.length > 0 && <Grid minWidth={130}>{stats}</Grid>;
}
