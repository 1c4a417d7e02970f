import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { concernSeverity } from 'domain/safety/training';
import type { Symptom, TrainingSession } from 'domain/training/records';
import { Checks, useDialog } from 'src/components/ui';
import { useAlertStaysNote } from 'src/features/patients/useAlertStaysNote';
import { useSavedAnswer } from 'src/features/training/useSavedSessions';
import { useTrainingOptions } from 'src/features/training/useTrainingOptions';

interface Props {
    session: TrainingSession;
    label: string;
}

function areUrgent(symptoms: Symptom[]): boolean {
    return concernSeverity({ kind: 'training-symptoms', symptoms }) === 'urgent';
}

/** Each tick is saved as it is made. */
export function SymptomChecks({ session, label }: Props): ReactNode {
    const { t } = useTranslation('training');
    const dialog = useDialog();
    const alertStaysNote = useAlertStaysNote();
    const { value, onChange, failed } = useSavedAnswer(session, 'symptoms');

    function change(symptoms: Symptom[]): void {
        const message = alertStaysNote(areUrgent(value) && !areUrgent(symptoms), 'corrected');
        if (!message) return onChange(symptoms);
        void dialog
            .confirm({ ...t('feedback.untick', { returnObjects: true }), message })
            .then((agreed) => agreed && onChange(symptoms));
    }
    return (
        <Checks
            value={value}
            onChange={change}
            label={label}
            options={useTrainingOptions().symptoms}
            error={failed ? t('feedback.notSaved') : undefined}
        />
    );
}
