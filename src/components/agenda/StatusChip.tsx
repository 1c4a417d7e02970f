import type { ReactNode } from 'react';

import type { Occurrence } from 'domain/agenda/occurrence';
import { isDrug, type Status } from 'domain/agenda/status';
import { Chip } from 'src/components/ui';
import { statusLabel } from 'src/features/agenda/words';

import { STATUS_LOOKS } from './looks';

interface Props {
    occurrence: Occurrence;
    status: Status;
}

export function StatusChip({ occurrence, status }: Props): ReactNode {
    return <Chip {...STATUS_LOOKS[status]} label={statusLabel(status, isDrug(occurrence))} />;
}
