import type { ReactNode } from 'react';

import { type Group, groupStatus } from 'domain/agenda/day';
import { isDrug } from 'domain/agenda/status';
import { Card } from 'src/components/ui';
import { statusLabel } from 'src/features/agenda/words';
import { formatFacts } from 'src/locales/format';

import { STATUS_LOOKS } from './looks';

interface Props {
    doses: Group;
    time: string;
    now: Date;
    children: ReactNode;
}

/** Doses that are due together, under a tab with their time and most pressing status. */
export function DoseCard({ doses, now, time, children }: Props): ReactNode {
    const status = groupStatus(doses, now);
    const label = formatFacts(time, statusLabel(status, isDrug(doses[0])));
    return <Card tab={{ ...STATUS_LOOKS[status], label }}>{children}</Card>;
}
