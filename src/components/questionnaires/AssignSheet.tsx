import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { assignmentForm } from 'domain/questionnaires/assign';
import { QUESTIONNAIRES } from 'domain/questionnaires/catalogue';
import { addDays } from 'domain/time/calendar';
import {
    Banner,
    DateField,
    RadioField,
    SaveButton,
    Sheet,
    Toggle,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAssignmentLists } from 'src/features/questionnaires/useAssignments';
import { useAssign } from 'src/features/questionnaires/useAssignmentWrites';
import { useToday } from 'src/features/records/useToday';
import { formatDate, formatFacts } from 'src/locales/format';

interface Props {
    onClose: () => void;
}

export function AssignSheet({ onClose }: Props): ReactNode {
    const { t } = useTranslation('questionnaires');
    const { profile } = useFolder();
    const assign = useAssign();
    const toast = useToast();
    const today = useToday();
    const { pending = [], planned = [] } = useAssignmentLists(1).data ?? {};
    const form = useSaveForm({
        schema: assignmentForm(today),
        defaultValues: {
            questionnaireId: '',
            dueDate: addDays(today, 7),
            weekly: false,
            until: addDays(today, 12 * 7),
        },
        guardLeaving: false,
        onSave: async (fields) => {
            await assign(fields);
            toast(formatFacts(t('assign.done'), profile.displayName));
            onClose();
        },
    });
    const weekly = form.watch('weekly');

    function alreadyAssigned(id: string): string {
        const repeat = planned.find(({ next }) => next.questionnaireId === id);
        if (repeat) return t('assign.repeating', { until: formatDate(repeat.until, 'medium') });
        return pending.some((one) => one.questionnaireId === id) ? t('assign.pending') : '';
    }
    const replaces = weekly && alreadyAssigned(form.watch('questionnaireId')) !== '';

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
                        alreadyAssigned(id),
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
            <Toggle
                label={t('assign.weekly')}
                value={weekly}
                onChange={(on) => form.setValue('weekly', on)}
            />
            {weekly && (
                <DateField
                    control={form.control}
                    name="until"
                    label={t('assign.until')}
                    min={today}
                />
            )}
            {replaces && <Banner message={t('assign.replaces')} />}
        </Sheet>
    );
}
