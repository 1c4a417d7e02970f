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
    const [month, setMonth] = useState(props.selected);
    const occurrences = useOccurrencesInMonth(month);
    return (
        // The grid stands while its dots load, so that its arrows stay under the finger.
        <Loaded query={{ ...occurrences, data: month }}>
            {() => (
                <StatusMonth
                    {...props}
                    month={month}
                    onMonthChange={setMonth}
                    occurrences={occurrences.data}
                    dots={DOTS}
                    ofDrug={false}
                />
            )}
        </Loaded>
    );
}
