import { useTranslation } from 'react-i18next';

import type { Reading } from 'domain/measurements/readings';
import { urgencyOf } from 'domain/measurements/urgency';
import type { Alert } from 'domain/patients/alert';
import { localDate } from 'domain/time/zone';
import { formatDateTime, formatFacts, formatList, formatRelativeDay } from 'src/locales/format';

import { useReadingWords } from '../measurements/useReadingWords';
import { useSessionWords } from '../training/useSessionWords';

interface AlertWords {
    /** Short enough for a chip: "Blood pressure 185/112". */
    label: (alert: Alert) => string;
    /** Why, and when in the patient's zone. */
    detail: (alert: Alert, zone: string, now: Date) => string;
}

/** The pulse on a cuff, where it is graver than the pressure beside it. */
function pulseAtFault(reading: Reading): number | undefined {
    if (reading.kind !== 'bp') return undefined;
    const { pulse, ...values } = reading.values;
    return urgencyOf({ kind: 'bp', values }) === urgencyOf(reading)
        ? undefined
        : (pulse ?? undefined);
}

export function useAlertWords(): AlertWords {
    const { t } = useTranslation('patients');
    const readings = useReadingWords();
    const sessions = useSessionWords();

    function label(alert: Alert): string {
        if ('reading' in alert) {
            const { reading } = alert;
            const bpm = pulseAtFault(reading);
            const [name, value] = [readings.name(reading), readings.parts(reading).figure];
            return bpm ? t('alert.pulse', { bpm }) : t('alert.reading', { name, value });
        }
        if ('name' in alert) {
            const clashes = 'clashesWith' in alert && alert.clashesWith.length > 0;
            return t(clashes ? 'alert.medicine-clashes' : `alert.${alert.kind}`, {
                name: alert.name,
            });
        }
        if (alert.kind === 'training-above-zone') return sessions.concern(alert);
        return t(`alert.${alert.kind}`, { count: alert.count });
    }

    function why(alert: Exclude<Alert, { kind: 'missed-doses' }>): string {
        switch (alert.kind) {
            case 'urgent-reading':
            case 'low-reading':
                return t(`why.${alert.kind}`);
            case 'urgent-answer':
                return alert.title;
            case 'training-symptoms':
                return sessions.concern(alert);
            case 'training-above-zone':
                return t('why.training');
            case 'unread-messages':
                return t('why.latestMessage');
            case 'medicine-conflict':
                return t('why.conflict');
            default:
                return 'clashesWith' in alert && alert.clashesWith.length > 0
                    ? t('why.clash', { names: formatList(alert.clashesWith) })
                    : t('why.byPatient');
        }
    }

    return {
        label,
        detail: (alert, zone, now) =>
            alert.kind === 'missed-doses'
                ? t('why.latestDose', { day: formatRelativeDay(alert.date, localDate(now, zone)) })
                : formatFacts(why(alert), formatDateTime(alert.at, zone, now)),
    };
}
