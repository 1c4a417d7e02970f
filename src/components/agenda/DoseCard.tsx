import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';

import { type Group, groupStatus } from 'domain/agenda/day';
import type { DoseContext } from 'domain/agenda/doseSafety';
import { isDrug, isWithdrawn, statusAt } from 'domain/agenda/status';
import { Card, Column } from 'src/components/ui';
import { occurrencePath } from 'src/features/agenda/paths';
import { cautionNote } from 'src/features/agenda/safetyWords';
import { type Clock, doseDetail, statusLabel } from 'src/features/agenda/words';
import { formatFacts } from 'src/locales/format';

import { STATUS_LOOKS } from './looks';
import { OccurrenceRow } from './OccurrenceRow';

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

// Any log entry expands the day afresh, so only a comparison by value spares the rows that it left alone.
const DoseRow = memo(OccurrenceRow, dequal);

interface RowsProps {
    doses: Group;
    context: DoseContext;
    clock: Clock;
}

/** Each opens its own dose. Those whose status is not the tab's say so. */
export function DoseRows({ doses, context, clock }: RowsProps): ReactNode {
    const shared = groupStatus(doses, context.now);
    const neededFirst = [
        ...doses.filter((dose) => !isWithdrawn(dose)),
        ...doses.filter(isWithdrawn),
    ];
    return (
        <Column gap="sm">
            {neededFirst.map((dose) => {
                const own = statusAt(dose, context.now);
                return (
                    <DoseRow
                        key={dose.id}
                        occurrence={dose}
                        detail={doseDetail(dose, clock)}
                        caution={cautionNote(dose, context, clock)}
                        status={own === shared ? undefined : own}
                        path={occurrencePath(dose)}
                    />
                );
            })}
        </Column>
    );
}
