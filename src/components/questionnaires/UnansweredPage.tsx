import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { questionnaireOf } from 'domain/questionnaires/catalogue';
import type { Assignment } from 'domain/questionnaires/records';
import { EmptyState, Screen, useCommand, useDialog } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { useWithdraw } from 'src/features/questionnaires/useAssignmentWrites';
import { formatDate } from 'src/locales/format';

interface Props {
    assignment: Assignment;
    onBack: () => void;
}

export function UnansweredPage({ assignment, onBack }: Props): ReactNode {
    const { t } = useTranslation('questionnaires');
    const { viewer } = useFolder();
    const dialog = useDialog();
    const withdraw = useWithdraw();
    const { createdBy, dueDate, opensOn, seriesId } = assignment;
    const facts = { author: useAuthorName()(createdBy), date: formatDate(dueDate) };

    const withdrawal = useCommand(async () => {
        const { title, message, action, ...labels } = t('withdraw', { returnObjects: true });
        const scopes = seriesId ? (['one', 'series'] as const) : (['one'] as const);
        const scope = await dialog.choose({
            title,
            message,
            choices: scopes.map((value) => ({
                value,
                label: seriesId ? labels[value] : action,
                kind: 'danger',
            })),
        });
        if (!scope) return;
        await withdraw(assignment, scope);
        onBack();
    });

    return (
        <Screen
            title={questionnaireOf(assignment).title}
            pageTitle={t('pageTitle')}
            onBack={onBack}
        >
            <EmptyState
                icon="hourglass-outline"
                title={t('waiting.title')}
                message={
                    opensOn
                        ? t('waiting.between', { ...facts, from: formatDate(opensOn) })
                        : t('waiting.message', facts)
                }
                action={
                    viewer.role === 'professional'
                        ? { label: t('withdraw.action'), onPress: withdrawal.run }
                        : undefined
                }
            />
        </Screen>
    );
}
