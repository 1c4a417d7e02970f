import type { TrainingConcern } from 'domain/safety/training';
import type { TrainingPlanFinding } from 'domain/safety/trainingPlan';
import type { Wording } from 'src/features/patients/wording';
import { i18n } from 'src/locales/i18n';

import { concernWords } from './sessionWords';

const t = i18n.getFixedT(null, 'training', 'alerts');

export function trainingAlertWords(finding: TrainingConcern | TrainingPlanFinding): Wording {
    switch (finding.kind) {
        case 'training-symptoms':
            return { label: t('symptoms'), facts: [concernWords(finding)] };
        case 'training-episode':
            return { label: concernWords(finding), facts: [t('episode')] };
        case 'training-idle':
            return { label: t('idle', { days: finding.days }), facts: [t('idleFact')] };
        case 'training-own-zone': {
            const { low, high, limit } = finding;
            return { label: t('ownZone', { low, high }), facts: [t('ownZoneFact', { limit })] };
        }
        case 'training-zone-review': {
            const { low, high, medicine, move } = finding;
            return {
                label: t(`review.${move}`, { medicine }),
                facts: [t('reviewFact', { low, high })],
            };
        }
        default:
            return { label: t('inTraining', { what: concernWords(finding) }) };
    }
}
