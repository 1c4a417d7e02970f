import { type ReactNode, useState } from 'react';

import { Loaded } from 'src/components/ui';
import { useOccurrencesInMonth } from 'src/features/agenda/useOccurrences';

import { StatusMonth } from './StatusMonth';

interface Props {
    selected: string;
    today: string;
    now: Date;
    onSelect: (date: string) => void;
}

const DOTS = [
    ['brand', 'scheduled', 'due'],
    ['success', 'done', 'late'],
    ['warning', 'missed'],
    ['neutral', 'skipped'],
] as const;

export function AgendaMonth(props: Props): ReactNode {
    const [turnedTo, turnTo] = useState<string>();
    const month = turnedTo ?? props.selected;
    const occurrences = useOccurrencesInMonth(month);
    // Once shown, the grid stands while another month loads, so its arrows stay under the finger.
    const meanwhile = turnedTo === undefined ? undefined : [];
    return (
        <Loaded query={{ ...occurrences, data: occurrences.data ?? meanwhile }}>
            {(inMonth) => (
                <StatusMonth
                    {...props}
                    month={month}
                    onMonthChange={turnTo}
                    occurrences={inMonth}
                    dots={DOTS}
                    ofDrug={false}
                />
            )}
        </Loaded>
    );
}
