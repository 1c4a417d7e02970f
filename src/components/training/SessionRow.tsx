import type { ReactNode } from 'react';

import type { TrainingSession } from 'domain/training/records';
import { Row, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { sessionBrief, sessionTitle } from 'src/features/training/sessionWords';
import { formatDateTime } from 'src/locales/format';

import { ACTIVITY_ICONS } from './activityIcons';
import { ConcernChips } from './ConcernChips';

interface Props {
    session: TrainingSession;
}

export function SessionRow({ session }: Props): ReactNode {
    const { zone } = useFolder();
    const router = useFolderRouter();
    return (
        <Row
            icon={ACTIVITY_ICONS[session.activity]}
            title={sessionTitle(session)}
            detail={formatDateTime(session.startedAt, zone, useNow())}
            onPress={() => router.push(`/training/sessions/${session.id}`)}
        >
            <Text variant="caption">{sessionBrief(session)}</Text>
            <ConcernChips session={session} />
        </Row>
    );
}
