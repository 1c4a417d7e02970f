import { dequal } from 'dequal';
import { type ComponentProps, createContext, memo, type ReactNode, use } from 'react';

import { type Group, groupStatus } from 'domain/agenda/day';
import type { DoseContext } from 'domain/agenda/doseSafety';
import { isWithdrawn, statusAt } from 'domain/agenda/status';
import { Column, Text } from 'src/components/ui';
import { occurrencePath } from 'src/features/agenda/paths';
import { cautionNote } from 'src/features/agenda/safetyWords';
import { type Clock, doseDetail } from 'src/features/agenda/words';

import { OccurrenceRow } from './OccurrenceRow';

// Confirming a card changes only this line of each row, so it goes to them past their memo.
const Details = createContext<Record<string, string>>({});

function Detail({ id }: { id: string }): ReactNode {
    const detail = use(Details)[id];
    return detail ? <Text variant="caption">{detail}</Text> : null;
}

type RowProps = ComponentProps<typeof OccurrenceRow>;

function shownOf({ occurrence: { title, dose }, ...rest }: RowProps): object {
    return { title, dose, ...rest };
}

const DoseRow = memo(
    function DoseRow(props: RowProps): ReactNode {
        return (
            <OccurrenceRow {...props}>
                <Detail id={props.occurrence.id} />
            </OccurrenceRow>
        );
    },
    (before, after) => dequal(shownOf(before), shownOf(after)),
);

const Rows = memo(function Rows({ rows }: { rows: (RowProps & { detail: string })[] }): ReactNode {
    const details = Object.fromEntries(rows.map((row) => [row.occurrence.id, row.detail]));
    return (
        <Details value={details}>
            <Column gap="sm">
                {rows.map((row) => (
                    <DoseRow key={row.occurrence.id} {...row} detail={undefined} />
                ))}
            </Column>
        </Details>
    );
}, dequal);

interface Props {
    doses: Group;
    context: DoseContext;
    clock: Clock;
}

/** Each opens its own dose. Those whose status is not their card's say so. */
export function DoseRows({ doses, context, clock }: Props): ReactNode {
    const shared = groupStatus(doses, context.now);
    const needed = doses.filter((dose) => !isWithdrawn(dose));
    const rows = [...needed, ...doses.filter(isWithdrawn)].map((dose) => {
        const own = statusAt(dose, context.now);
        return {
            occurrence: dose,
            detail: doseDetail(dose, clock),
            caution: cautionNote(dose, context, clock),
            status: own === shared ? undefined : own,
            path: occurrencePath(dose),
        };
    });
    return <Rows rows={rows} />;
}
