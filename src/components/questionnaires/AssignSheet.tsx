import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QUESTIONNAIRES } from 'domain/questionnaires/catalogue';
import { newAssignment } from 'domain/questionnaires/records';
import { put } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { DateField, RadioField, SaveButton, Sheet, useSaveForm, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { usePendingAssignments } from 'src/features/questionnaires/useAssignments';
import { useToday } from 'src/features/records/useToday';
import { formatFacts } from 'src/locales/format';

interface Props {
    onClose: () => void;
}

export function AssignSheet({ onClose }: Props): ReactNode {
    const { t } = useTranslation('questionnaires');
    const { records, profile } = useFolder();
    const toast = useToast();
    const today = useToday();
    const pending = usePendingAssignments().data?.map((one) => one.questionnaireId) ?? [];
    const form = useSaveForm({
        schema: newAssignment(today),
        defaultValues: { questionnaireId: '', dueDate: addDays(today, 7) },
        guardLeaving: false,
        onSave: async (fields) => {
            await records.save(put('assignments', randomUUID(), fields));
            toast(formatFacts(t('assign.done'), profile.displayName));
            onClose();
        },
    });

    return (
        <Sheet
            title={t('assign.open')}
            onClose={onClose}
            footer={<SaveButton form={form} label={t('assign.save')} />}
        >
            <RadioField
                control={form.control}
                name="questionnaireId"
                label={t('assign.which')}
                options={QUESTIONNAIRES.map(({ id, title, questions }) => ({
                    value: id,
                    label: title,
                    detail: formatFacts(
                        t('questions', { count: questions.length }),
                        pending.includes(id) && t('assign.pending'),
                    ),
                }))}
            />
            <DateField
                control={form.control}
                name="dueDate"
                label={t('assign.dueDate')}
                hint={t('assign.dueHint')}
                min={today}
            />
        </Sheet>
    );
}
