import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { isAhead } from 'domain/agenda/status';
import type { Medicine } from 'domain/medicines/records';
import { localDate } from 'domain/time/zone';
import { Button, Loaded, Section, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useOccurrencesInMonth } from 'src/features/agenda/useOccurrences';
import { useClock } from 'src/features/agenda/useTravel';
import { useNow } from 'src/features/records/useNow';

import { AdherenceStats } from './AdherenceStats';
import { ExtraDoseButton } from './ExtraDoseButton';
import { HistoryRow } from './HistoryRow';
import { StatusMonth } from './StatusMonth';

interface Props {
    medicine: Medicine;
}

const DOTS = [
    ['success', 'done'],
    ['info', 'late'],
    ['neutral', 'skipped'],
    ['warning', 'missed'],
] as const;

const FIRST_ROWS = 4;

export function DoseHistory({ medicine }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { viewer, zone } = useFolder();
    const now = useNow();
    const clock = useClock(now);
    const today = localDate(now, zone);
    /** The list shows one day, the whole month, or else the month's latest doses. */
    const [{ month, day, whole }, show] = useState<{ month: string; day?: string; whole?: true }>({
        month: today,
    });
    const occurrences = useOccurrencesInMonth(month, medicine.id);

    function list(inMonth: Occurrence[]): ReactNode {
        const past = inMonth.filter((dose) => !isAhead(dose, now)).reverse();
        const rows = day
            ? past.filter(({ date }) => date === day)
            : past.slice(0, whole ? undefined : FIRST_ROWS);
        return (
            <>
                {rows.map((dose) => (
                    <HistoryRow key={dose.id} dose={dose} clock={clock} now={now} />
                ))}
                {rows.length === 0 && <Text>{t(day ? 'history.emptyDay' : 'history.empty')}</Text>}
                {rows.length < past.length && (
                    <Button
                        kind="link"
                        label={t('history.wholeMonth')}
                        onPress={() => show({ month, whole: true })}
                    />
                )}
            </>
        );
    }

    return (
        <Section title={t('history.title')}>
            <AdherenceStats medicineId={medicine.id} today={today} now={now} />
            <StatusMonth
                month={month}
                today={today}
                selected={day}
                occurrences={occurrences.data}
                dots={DOTS}
                ofDrug={medicine.kind === 'drug'}
                now={now}
                onSelect={(date) => show({ month, day: date })}
                onMonthChange={(first) => show({ month: first })}
            />
            <Loaded query={occurrences}>{list}</Loaded>
            {viewer.role === 'patient' && medicine.kind === 'drug' && (
                <ExtraDoseButton medicineId={medicine.id} now={now} />
            )}
        </Section>
    );
}
