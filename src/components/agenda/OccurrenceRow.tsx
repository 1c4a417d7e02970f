import type { ReactNode } from 'react';

import type { Occurrence } from 'domain/agenda/occurrence';
import type { Status } from 'domain/agenda/status';
import { MedicinePicture } from 'src/components/medicines/MedicinePicture';
import { IconTile, Row } from 'src/components/ui';
import { occurrenceTitle } from 'src/features/agenda/words';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { TYPE_ICONS } from './looks';
import { StatusChip } from './StatusChip';

interface Props {
    occurrence: Occurrence;
    detail?: string;
    /** Shown as a chip. */
    status?: Status;
    path?: string;
    action?: ReactNode;
}

export function OccurrenceRow({ occurrence, status, path, ...row }: Props): ReactNode {
    const router = useFolderRouter();
    const { taskId, type, dose } = occurrence;
    return (
        <Row
            {...row}
            title={occurrenceTitle(occurrence)}
            leading={
                dose ? (
                    <MedicinePicture medicineId={taskId} kind={dose.kind} form={dose.form} />
                ) : (
                    <IconTile icon={TYPE_ICONS[type]} />
                )
            }
            trailing={status && <StatusChip occurrence={occurrence} status={status} />}
            onPress={path === undefined ? undefined : () => router.push(path)}
        />
    );
}
