import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { questionnaireOf } from 'domain/questionnaires/catalogue';
import type { Assignment } from 'domain/questionnaires/records';
import { Row } from 'src/components/ui';
import { useToday } from 'src/features/records/useToday';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatDate, formatFacts } from 'src/locales/format';

interface Props {
    assignment: Assignment;
    /** For the next week of a repeat, the day on which its last week is due. */
    until?: string;
}

/** An assignment without answers: planned, pending or expired. */
export function AssignmentRow({ assignment, until }: Props): ReactNode {
    const { t } = useTranslation('questionnaires');
    const router = useFolderRouter();
    const today = useToday();
    const { id, dueDate, opensOn } = assignment;
    const { title, questions } = questionnaireOf(assignment);
    const row = { title, onPress: () => router.push(`/questionnaires/${id}`) };

    if (opensOn && until) {
        const detail = t('weekly', {
            from: formatDate(opensOn, 'short'),
            until: formatDate(until, 'medium'),
        });
        return <Row {...row} icon="repeat" tone="neutral" detail={detail} />;
    }
    if (dueDate < today) {
        const detail = t('wasDue', { date: formatDate(dueDate, 'medium') });
        return <Row {...row} icon="time-outline" tone="neutral" detail={detail} />;
    }
    const due =
        dueDate === today ? t('dueToday') : t('due', { date: formatDate(dueDate, 'short') });
    const detail = formatFacts(t('questions', { count: questions.length }), due);
    return <Row {...row} icon="clipboard-outline" detail={detail} />;
}
