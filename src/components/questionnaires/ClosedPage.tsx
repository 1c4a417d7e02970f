import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { questionnaireOf } from 'domain/questionnaires/catalogue';
import { outcomeOf } from 'domain/questionnaires/outcome';
import type { Assignment } from 'domain/questionnaires/records';
import { EmptyState, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import type { AnswerDraft } from 'src/features/questionnaires/useAnswerDraft';
import { formatDate } from 'src/locales/format';

import { ConcernBanner } from './ConcernBanner';

interface Props {
    /** `null` once it has been withdrawn. */
    assignment: Assignment | null;
    draft: AnswerDraft | undefined;
    onBack: () => void;
}

/** An assignment that has expired or been withdrawn. Help that an answer called for stays in sight. */
export function ClosedPage({ assignment, draft, onBack }: Props): ReactNode {
    const { t } = useTranslation('questionnaires');
    const { role } = useFolder().viewer;
    const known = assignment ?? draft;
    const concern = draft && outcomeOf(draft).concern;
    const message = assignment
        ? t(`expired.${role}`, { date: formatDate(assignment.dueDate) })
        : t('withdrawn.message');
    return (
        <Screen
            title={known ? questionnaireOf(known).title : t('pageTitle')}
            pageTitle={t('pageTitle')}
            onBack={onBack}
        >
            {concern && <ConcernBanner concern={concern} />}
            <EmptyState
                icon="time-outline"
                title={t(assignment ? 'expired.title' : 'withdrawn.title')}
                message={draft ? `${message} ${t('notSent')}` : message}
            />
        </Screen>
    );
}
