import { useTranslation } from 'react-i18next';

import type { Alert } from 'domain/patients/alert';
import type { QuestionnaireFinding, ReadingFinding } from 'domain/patients/findings';
import { readingConcern } from 'domain/safety/readings';
import { formatNumber } from 'src/locales/format';

import { useReadingWords } from '../measurements/useReadingWords';
import { trainingAlertWords } from '../training/alertWords';
import { medicineAlertWords } from './medicineAlertWords';
import { withReasons, type Wording } from './wording';

export function useAlertWords(): (alert: Alert) => Wording {
    const { t } = useTranslation('alerts');
    const readings = useReadingWords();

    function readingWords({ reading }: ReadingFinding): Wording {
        const name = readings.name(reading);
        const value =
            reading.kind === 'lab' ? readings.value(reading) : readings.parts(reading).figure;
        const pulse = reading.kind === 'bp' && reading.values.pulse;
        const concern = readingConcern(reading);
        return {
            label: t(pulse ? 'reading.withPulse' : 'reading.plain', { name, value, pulse }),
            facts: [concern && readings.concern(concern)],
        };
    }

    function answerWords({
        kind,
        title,
        reasons = [],
        score,
        freeText,
    }: QuestionnaireFinding): Wording {
        const why = reasons.map(
            (reason) => reason !== 'highScore' && t(`answers.reason.${reason}`),
        );
        const points = score && t('answers.score', score);
        const quote = freeText && t('quoted', { words: freeText });
        if (kind === 'urgent-answer') {
            return {
                label: withReasons(t('answers.urgent'), why),
                facts: [withReasons(title, [points]), quote],
            };
        }
        const saysMore = points || reasons.length > 0;
        return {
            label: saysMore
                ? withReasons(title, [points, ...why])
                : t('answers.answered', { title }),
            facts: [quote],
        };
    }

    return (alert) => {
        switch (alert.kind) {
            case 'urgent-reading':
            case 'high-reading':
            case 'low-reading':
                return readingWords(alert);
            case 'weight-gain': {
                const gain = { kg: formatNumber(alert.gainKg), count: Math.max(1, alert.days) };
                return {
                    label: t('reading.weight-gain', gain),
                    facts: [t('reading.weighs', { kg: formatNumber(alert.kg) })],
                };
            }
            case 'high-average-pressure': {
                const { systolic, diastolic, readings: count } = alert;
                return {
                    label: t('reading.average', { systolic, diastolic }),
                    facts: [t('reading.averageOf', { count })],
                };
            }
            case 'fast-at-rest':
                return {
                    label: t('reading.fast', { count: alert.days }),
                    facts: [t('reading.latestRate', { bpm: alert.bpm })],
                };
            case 'smoking-again': {
                const smoked = { count: alert.cigarettes, days: alert.smokeFreeDays };
                return { label: t('reading.smoking'), facts: [t('reading.smoked', smoked)] };
            }
            case 'urgent-answer':
            case 'questionnaire-answered':
                return answerWords(alert);
            case 'training-episode':
            case 'training-symptoms':
            case 'training-above-zone':
            case 'training-effort':
            case 'training-caution':
            case 'training-idle':
            case 'training-own-zone':
            case 'training-zone-review':
                return trainingAlertWords(alert);
            case 'unread-messages':
                return { label: t('unread', { count: alert.count }) };
            default:
                return medicineAlertWords(alert);
        }
    };
}
