import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';

import { type Group, groupStatus } from 'domain/agenda/day';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isDrug, isWithdrawn, type Status, statusAt } from 'domain/agenda/status';
import { Card, Column } from 'src/components/ui';
import { occurrencePath } from 'src/features/agenda/paths';
import { doseDetail, statusLabel } from 'src/features/agenda/words';
import { formatFacts } from 'src/locales/format';

import { STATUS_LOOKS } from './looks';
import { OccurrenceRow } from './OccurrenceRow';

interface Props {
    doses: Group;
    now: Date;
}

/** Doses that are due together, under a tab with their time and most pressing status. */
export function DoseCard({
    doses,
    now,
    time,
    children,
}: Props & { time: string; children: ReactNode }): ReactNode {
    const status = groupStatus(doses, now);
    const label = formatFacts(time, statusLabel(status, isDrug(doses[0])));
    return <Card tab={{ ...STATUS_LOOKS[status], label }}>{children}</Card>;
}

/** Each opens its own dose. Those whose status is not the tab's say so. */
export function DoseRows({ doses, now }: Props): ReactNode {
    const shared = groupStatus(doses, now);
    return (
        <Column gap="sm">
            {[...doses.filter((dose) => !isWithdrawn(dose)), ...doses.filter(isWithdrawn)].map(
                (dose) => {
                    const own = statusAt(dose, now);
                    return (
                        <DoseRow
                            key={dose.id}
                            dose={dose}
                            status={own === shared ? undefined : own}
                        />
                    );
                },
            )}
        </Column>
    );
}

// Any log entry expands the day afresh, so only a comparison by value spares the rows that it left alone.
const DoseRow = memo(function DoseRow({ dose, status }: { dose: Occurrence; status?: Status }) {
    return (
        <OccurrenceRow
            occurrence={dose}
            detail={doseDetail(dose)}
            status={status}
            path={occurrencePath(dose)}
        />
    );
}, dequal);
