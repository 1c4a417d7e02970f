import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssignmentStatus } from 'domain/questionnaires/status';
import { Button, Column, EmptyState, Loaded, Screen, Section } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAssignmentLists } from 'src/features/questionnaires/useAssignments';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { AnswersRow } from './AnswersRow';
import { AssignmentRow } from './AssignmentRow';
import { AssignSheet } from './AssignSheet';

const PAGE = 10;

function StatusList({
    status,
    rows,
}: {
    status: AssignmentStatus | 'planned';
    rows: ReactNode[];
}): ReactNode {
    const title = useTranslation('questionnaires').t(`status.${status}`);
    if (!rows.length) return null;
    return (
        <Column role="region" aria-label={title}>
            <Section title={title}>{rows}</Section>
        </Column>
    );
}

export function QuestionnairesScreen(): ReactNode {
    const { t } = useTranslation(['questionnaires', 'common']);
    const { role } = useFolder().viewer;
    const router = useFolderRouter();
    const [limit, setLimit] = useState(PAGE);
    const [assigning, setAssigning] = useState(false);
    const lists = useAssignmentLists(limit);

    return (
        <Screen
            title={t('title')}
            wide
            onBack={role === 'patient' ? () => router.back('/health') : undefined}
            footer={
                role === 'professional' && (
                    <Button
                        icon="add"
                        label={t('assign.open')}
                        onPress={() => setAssigning(true)}
                    />
                )
            }
        >
            <Loaded query={lists}>
                {({ pending, planned, completed, expired, hasEarlier }) => (
                    <>
                        {[pending, planned, completed, expired].flat().length === 0 && (
                            <EmptyState
                                icon="clipboard-outline"
                                title={t('empty.title')}
                                message={t(`empty.${role}`)}
                            />
                        )}
                        <StatusList
                            status="pending"
                            rows={pending.map((one) => (
                                <AssignmentRow key={one.id} assignment={one} />
                            ))}
                        />
                        <StatusList
                            status="planned"
                            rows={planned.map(({ next, until }) => (
                                <AssignmentRow key={next.id} assignment={next} until={until} />
                            ))}
                        />
                        <StatusList
                            status="completed"
                            rows={completed.map((one) => (
                                <AnswersRow key={one.id} answers={one} />
                            ))}
                        />
                        <StatusList
                            status="expired"
                            rows={expired.map((one) => (
                                <AssignmentRow key={one.id} assignment={one} />
                            ))}
                        />
                        {hasEarlier && (
                            <Button
                                kind="secondary"
                                label={t('common:showMore')}
                                onPress={() => setLimit(limit + PAGE)}
                            />
                        )}
                    </>
                )}
            </Loaded>
            {assigning && <AssignSheet onClose={() => setAssigning(false)} />}
        </Screen>
    );
}
