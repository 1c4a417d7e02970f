import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasExpired, hasOpened } from 'domain/questionnaires/status';
import { localDate } from 'domain/time/zone';
import { Loaded, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAnswerDraft } from 'src/features/questionnaires/useAnswerDraft';
import { useAssignment } from 'src/features/questionnaires/useAssignments';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';

import { AnswersPage } from './AnswersPage';
import { ClosedPage } from './ClosedPage';
import { QuestionsPage } from './QuestionsPage';
import { UnansweredPage } from './UnansweredPage';

export function AssignmentScreen(): ReactNode {
    const { t } = useTranslation('questionnaires');
    const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const now = useNow();
    const query = useAssignment(assignmentId);
    const kept = useAnswerDraft(assignmentId);
    const onBack = (): void => router.back('/questionnaires');

    if (!query.data || !kept) {
        return (
            <Screen title={t('pageTitle')} onBack={onBack}>
                <Loaded query={query}>{() => null}</Loaded>
            </Screen>
        );
    }
    const { assignment, answers } = query.data;
    if (answers) return <AnswersPage answers={answers} onBack={onBack} />;

    if (!assignment || hasExpired(assignment, now, zone)) {
        return <ClosedPage assignment={assignment} draft={kept.draft} onBack={onBack} />;
    }
    return viewer.role === 'patient' && hasOpened(assignment, localDate(now, zone)) ? (
        <QuestionsPage assignment={assignment} kept={kept} onBack={onBack} />
    ) : (
        <UnansweredPage assignment={assignment} onBack={onBack} />
    );
}
