import { useTranslation } from 'react-i18next';

import { SYMPTOMS } from 'domain/clinical/training';
import { ACTIVITIES, type Activity } from 'domain/training/fields';
import type { Symptom } from 'domain/training/records';
import { formatFacts } from 'src/locales/format';

/** Every other step of the scale, each tied to how easy it was to talk. */
const EFFORTS = [0, 2, 4, 6, 8, 10] as const;

type Options<Value> = { value: Value; label: string }[];

export function useTrainingOptions(): {
    activities: Options<Activity>;
    symptoms: Options<Symptom>;
    efforts: Options<number>;
} {
    const { t } = useTranslation('training');
    return {
        activities: ACTIVITIES.map((value) => ({ value, label: t(`activity.${value}`) })),
        symptoms: SYMPTOMS.map((value) => ({ value, label: t(`symptom.${value}`) })),
        efforts: EFFORTS.map((value) => ({
            value,
            label: formatFacts(String(value), t(`feedback.level.${value}`)),
        })),
    };
}
