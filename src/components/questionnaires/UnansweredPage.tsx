import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { questionnaireOf } from 'domain/questionnaires/catalogue';
import type { Assignment } from 'domain/questionnaires/records';
import { remove } from 'domain/records/writes';
import { EmptyState, Screen, useCommand, useDialog } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { formatDate } from 'src/locales/format';

interface Props {
    assignment: Assignment;
    expired: boolean;
    onBack: () => void;
}

export function UnansweredPage({ assignment, expired, onBack }: Props): ReactNode {
    const { t } = useTranslation('questionnaires');
    const { viewer, records } = useFolder();
    const dialog = useDialog();
    const author = useAuthorName()(assignment.createdBy);
    const date = formatDate(assignment.dueDate);

    const withdraw = useCommand(async () => {
        const { action, ...question } = t('withdraw', { returnObjects: true });
        if (!(await dialog.confirm({ ...question, confirm: action, danger: true }))) return;
        await records.save(remove('assignments', assignment.id));
        onBack();
    });

    return (
        <Screen
            title={questionnaireOf(assignment).title}
            pageTitle={t('pageTitle')}
            onBack={onBack}
        >
            {expired ? (
                <EmptyState
                    icon="time-outline"
                    title={t('expired.title')}
                    message={t(`expired.${viewer.role}`, { date })}
                />
            ) : (
                <EmptyState
                    icon="hourglass-outline"
                    title={t('waiting.title')}
                    message={t('waiting.message', { author, date })}
                    action={{ label: t('withdraw.action'), onPress: withdraw.run }}
                />
            )}
        </Screen>
    );
}
