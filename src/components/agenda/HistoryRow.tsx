import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { statusAt } from 'domain/agenda/status';
import { Row } from 'src/components/ui';
import { occurrencePath } from 'src/features/agenda/paths';
import { type Clock, clockTime, doseDetail, skipReasonWords } from 'src/features/agenda/words';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatDate, formatFacts } from 'src/locales/format';

import { StatusChip } from './StatusChip';

interface Props {
    dose: Occurrence;
    clock: Clock;
    now: Date;
}

export function HistoryRow({ dose, clock, now }: Props): ReactNode {
    const { t } = useTranslation();
    const router = useFolderRouter();
    const reason = dose.skipReason && skipReasonWords(dose.skipReason, [dose]);
    return (
        <Row
            title={t('date.withTime', {
                date: formatDate(dose.date, 'medium'),
                time: clockTime(dose.dueAt, dose.timeZone, clock),
            })}
            detail={formatFacts(dose.dose?.strength, doseDetail(dose, clock), reason)}
            trailing={<StatusChip occurrence={dose} status={statusAt(dose, now)} />}
            onPress={() => router.push(occurrencePath(dose))}
        />
    );
}
