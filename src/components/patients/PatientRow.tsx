import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListedPatient } from 'domain/patients/patientList';
import { Chip, Row, useIsWide } from 'src/components/ui';
import { useAlertWords } from 'src/features/patients/useAlertWords';
import { formatAgo, formatFacts } from 'src/locales/format';

import { lookOf } from './alertLook';

interface Props {
    patient: ListedPatient;
    now: Date;
}

export const PatientRow = memo(function PatientRow({ patient, now }: Props): ReactNode {
    const { t } = useTranslation('patients');
    const wide = useIsWide();
    const words = useAlertWords();
    const { id, displayName, birthYear, week, lastSyncAt, alerts } = patient;

    const chips = alerts.map((alert) => {
        const label = words.label(alert);
        const more = 'recordId' in alert ? alert.count - 1 : 0;
        const counted = more ? t('alert.andMore', { label, more }) : label;
        return <Chip key={alert.id} {...lookOf(alert)} label={counted} />;
    });
    return (
        <Row
            icon={wide ? 'person-outline' : undefined}
            title={displayName || t('unnamed')}
            detail={formatFacts(
                birthYear !== null && t('born', { year: birthYear }),
                week !== null && t('week', { week }),
                lastSyncAt
                    ? t('lastSynced', { ago: formatAgo(lastSyncAt, now) })
                    : t('neverSynced'),
            )}
            trailing={chips.length > 0 && chips}
            onPress={() => router.push(`/patients/${id}`)}
        />
    );
});
