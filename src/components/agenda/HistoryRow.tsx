import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { statusAt } from 'domain/agenda/status';
import { Row } from 'src/components/ui';
import { occurrencePath } from 'src/features/agenda/paths';
import { doseDetail } from 'src/features/agenda/words';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatDateTime, formatFacts } from 'src/locales/format';

import { StatusChip } from './StatusChip';

interface Props {
    dose: Occurrence;
    now: Date;
}

export function HistoryRow({ dose, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const router = useFolderRouter();
    const reason = dose.skipReason && t(`skip.reasons.${dose.skipReason}`);
    return (
        <Row
            title={formatDateTime(dose.dueAt, dose.timeZone)}
            detail={formatFacts(dose.dose?.strength, doseDetail(dose), reason)}
            trailing={<StatusChip occurrence={dose} status={statusAt(dose, now)} />}
            onPress={() => router.push(occurrencePath(dose))}
        />
    );
}
