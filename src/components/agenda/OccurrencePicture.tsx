import { memo, type ReactNode } from 'react';

import type { Occurrence } from 'domain/agenda/occurrence';
import { MedicinePicture } from 'src/components/medicines/MedicinePicture';
import { IconTile } from 'src/components/ui';

import { TYPE_ICONS } from './looks';

interface Props {
    occurrence: Occurrence;
}

const DosePicture = memo(MedicinePicture);

export function OccurrencePicture({ occurrence: { taskId, type, dose } }: Props): ReactNode {
    if (!dose) return <IconTile icon={TYPE_ICONS[type]} />;
    return <DosePicture medicineId={taskId} kind={dose.kind} form={dose.form} />;
}
