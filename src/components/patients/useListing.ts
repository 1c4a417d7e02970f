import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ListedPatient } from 'domain/patients/patientList';
import type { IconName, Tone } from 'src/components/ui';
import { useAlertWords } from 'src/features/patients/useAlertWords';
import { formatAgo, formatFacts } from 'src/locales/format';

import { lookOf } from './alertLook';

interface Listing {
    name: string;
    facts: string;
    chips: { id: string; label: string; tone: Tone; icon: IconName }[];
    open: () => void;
}

/** What the Patient List says of one patient, whether as a row or in the table. */
export function useListing(patient: ListedPatient, now: Date): Listing {
    const { t } = useTranslation(['patients', 'alerts']);
    const wordsOf = useAlertWords();
    const { id, displayName, birthYear, week, lastSyncAt, alerts } = patient;
    return {
        name: displayName || t('unnamed'),
        facts: formatFacts(
            birthYear !== null && t('born', { year: birthYear }),
            week !== null && t('week', { week }),
            lastSyncAt ? t('lastSynced', { ago: formatAgo(lastSyncAt, now) }) : t('neverSynced'),
            patient.appOutdated && t('appOutdated'),
        ),
        chips: alerts.map((alert) => {
            const { more, retracted } = alert;
            const said = wordsOf(alert).label;
            const label = retracted ? t(`alerts:marked.${retracted}`, { label: said }) : said;
            return {
                id: alert.id,
                ...lookOf(alert),
                label: more ? t('alerts:andMore', { label, more }) : label,
            };
        }),
        open: () => router.push(`/patients/${id}`),
    };
}
