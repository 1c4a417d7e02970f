import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasExpired } from 'domain/questionnaires/status';
import { Loaded, NotFoundScreen, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAssignment } from 'src/features/questionnaires/useAssignments';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';

import { AnswersPage } from './AnswersPage';
import { QuestionsPage } from './QuestionsPage';
import { UnansweredPage } from './UnansweredPage';

export function AssignmentScreen(): ReactNode {
    const { t } = useTranslation('questionnaires');
    const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const now = useNow();
    const query = useAssignment(assignmentId);
    const onBack = (): void => router.back('/questionnaires');

    if (!query.data) {
        return (
            <Screen title={t('pageTitle')} onBack={onBack}>
                <Loaded query={query}>{() => null}</Loaded>
            </Screen>
        );
    }
    const { assignment, answers } = query.data;
    if (answers) return <AnswersPage answers={answers} onBack={onBack} />;
    if (!assignment) return <NotFoundScreen />;

    const expired = hasExpired(assignment, now, zone);
    return viewer.role === 'patient' && !expired ? (
        <QuestionsPage assignment={assignment} onBack={onBack} />
    ) : (
        <UnansweredPage assignment={assignment} expired={expired} onBack={onBack} />
    );
}
