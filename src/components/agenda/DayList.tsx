import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { asGroup, dayGroups, type Group, isCurrent } from 'domain/agenda/day';
import { canConfirm } from 'domain/agenda/doseChecks';
import type { DoseContext } from 'domain/agenda/doseSafety';
import { isOverdue } from 'domain/agenda/rareDoses';
import { isDrug, statusAt } from 'domain/agenda/status';
import { localDate } from 'domain/time/zone';
import { Column, Loaded, Row } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { dosesPath } from 'src/features/agenda/paths';
import { cautionNote } from 'src/features/agenda/safetyWords';
import { useDoseContext } from 'src/features/agenda/useDoseContext';
import { useMonthReadAhead } from 'src/features/agenda/useOccurrences';
import { useClock } from 'src/features/agenda/useTravel';
import { doseDetail, dueWords } from 'src/features/agenda/words';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { DayRow } from './DayRow';
import { DoseCard } from './DoseCard';
import { DoseRows } from './DoseRows';
import { EmptyDay } from './EmptyDay';
import { TakeButton } from './TakeButton';

interface Props {
    date: string;
    now: Date;
    onDateChange: (date: string) => void;
}

export function DayList({ date, now, onDateChange }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const read = useDoseContext(date, now);
    useMonthReadAhead(date);
    const clock = useClock(now);
    const today = localDate(now, zone);
    const isPatient = viewer.role === 'patient';

    function entry(group: Group, context: DoseContext): ReactNode {
        const [first] = group;
        const shared = { time: dueWords(first, date, clock), now };
        const isCard =
            group.length > 1 || (first.dose && isCurrent(first, now)) || isOverdue(first, now);
        return isCard ? (
            <DoseCard key={first.id} doses={group} {...shared}>
                <DoseRows doses={group} context={context} clock={clock} />
                {isPatient && <TakeButton doses={group} context={context} />}
            </DoseCard>
        ) : (
            <DayRow
                key={first.id}
                occurrence={first}
                detail={doseDetail(first, clock)}
                caution={cautionNote(first, context, clock)}
                {...shared}
            />
        );
    }

    function leftFromYesterday({ nearby }: DoseContext): ReactNode {
        const left = asGroup(
            nearby
                .filter((dose) => dose.date < today && isDrug(dose) && canConfirm(dose, now))
                .filter((dose) => statusAt(dose, now) === 'missed' && !isOverdue(dose, now)),
        );
        if (!left) return null;
        const together = left.every(({ dueAt }) => dueAt === left[0].dueAt);
        return (
            <Row
                icon="alert-circle-outline"
                tone="warning"
                title={t('unconfirmedYesterday', { count: left.length })}
                onPress={() =>
                    together ? router.push(dosesPath(left)) : onDateChange(left[0].date)
                }
            />
        );
    }

    return (
        <Loaded query={read}>
            {(context) => {
                const groups = dayGroups(context.nearby, date, today, now);
                return (
                    <Column gap="sm">
                        {groups.map((group) => entry(group, context))}
                        {isPatient && date === today && leftFromYesterday(context)}
                        {groups.length === 0 && <EmptyDay />}
                    </Column>
                );
            }}
        </Loaded>
    );
}
