import type { ReactNode } from 'react';

import type { Occurrence } from 'domain/agenda/occurrence';
import type { Status } from 'domain/agenda/status';
import { Row } from 'src/components/ui';
import { occurrenceTitle } from 'src/features/agenda/words';
import type { Path } from 'src/features/navigation/path';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { OccurrencePicture } from './OccurrencePicture';
import { StatusChip } from './StatusChip';

interface Props {
    occurrence: Occurrence;
    detail?: string;
    /** Shown as a chip. */
    status?: Status;
    path?: Path;
    action?: ReactNode;
}

export function OccurrenceRow({ occurrence, status, path, ...row }: Props): ReactNode {
    const router = useFolderRouter();
    return (
        <Row
            {...row}
            title={occurrenceTitle(occurrence)}
            leading={<OccurrencePicture occurrence={occurrence} />}
            trailing={status && <StatusChip occurrence={occurrence} status={status} />}
            onPress={path === undefined ? undefined : () => router.push(path)}
        />
    );
}
