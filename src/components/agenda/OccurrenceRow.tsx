import type { ReactNode } from 'react';

import type { Occurrence } from 'domain/agenda/occurrence';
import type { Status } from 'domain/agenda/status';
import { Column, Icon, Inline, Row, Text } from 'src/components/ui';
import { occurrenceTitle } from 'src/features/agenda/words';
import type { Path } from 'src/features/navigation/path';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { OccurrencePicture } from './OccurrencePicture';
import { StatusChip } from './StatusChip';

interface Props {
    occurrence: Occurrence;
    detail?: string;
    /** A reason to think twice before taking it. */
    caution?: string;
    /** Shown as a chip. */
    status?: Status;
    path?: Path;
    action?: ReactNode;
    children?: ReactNode;
}

export function OccurrenceRow({
    occurrence,
    caution,
    status,
    path,
    children,
    ...row
}: Props): ReactNode {
    const router = useFolderRouter();
    return (
        <Row
            {...row}
            title={occurrenceTitle(occurrence)}
            leading={<OccurrencePicture occurrence={occurrence} />}
            trailing={status && <StatusChip occurrence={occurrence} status={status} />}
            onPress={path === undefined ? undefined : () => router.push(path)}
        >
            {children}
            {caution !== undefined && (
                <Inline gap="xs">
                    <Icon name="warning-outline" size="small" color="warning" />
                    <Column grow>
                        <Text variant="label" color="warning">
                            {caution}
                        </Text>
                    </Column>
                </Inline>
            )}
        </Row>
    );
}
