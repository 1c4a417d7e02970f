import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { dayGroups, type Group, isCurrent } from 'domain/agenda/day';
import { canConfirm } from 'domain/agenda/doseChecks';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isDrug, isOpen, statusAt } from 'domain/agenda/status';
import { localDate } from 'domain/time/zone';
import { Column, Loaded, Row } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { dosesPath } from 'src/features/agenda/paths';
import { useOccurrencesAround } from 'src/features/agenda/useOccurrences';
import { useAwayZone } from 'src/features/agenda/useTravel';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatTime } from 'src/locales/format';

import { DayRow } from './DayRow';
import { DoseCard, DoseRows } from './DoseCard';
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
    const occurrences = useOccurrencesAround(date);
    const awayZone = useAwayZone(now);
    const today = localDate(now, zone);
    const isPatient = viewer.role === 'patient';

    function timeOf(group: Group): string {
        const [{ dueAt, timeZone }] = group;
        const time = formatTime(dueAt, timeZone);
        const here = formatTime(dueAt, awayZone ?? zone);
        return isPatient && here !== time && group.some(isOpen)
            ? t('timeHere', { time, here })
            : time;
    }

    function entry(group: Group, nearby: Occurrence[]): ReactNode {
        const [first] = group;
        const shared = { time: timeOf(group), now };
        return group.length > 1 || (first.dose && isCurrent(first, now)) ? (
            <DoseCard key={first.id} doses={group} {...shared}>
                <DoseRows doses={group} now={now} />
                {isPatient && <TakeButton doses={group} nearby={nearby} now={now} />}
            </DoseCard>
        ) : (
            <DayRow key={first.id} occurrence={first} {...shared} />
        );
    }

    function leftFromYesterday(nearby: Occurrence[]): ReactNode {
        const left = nearby
            .filter((dose) => dose.date < today && isDrug(dose) && canConfirm(dose, now))
            .filter((dose) => statusAt(dose, now) === 'missed');
        const [first, ...rest] = left;
        if (!first) return null;
        const together = rest.every(({ dueAt }) => dueAt === first.dueAt);
        return (
            <Row
                icon="alert-circle-outline"
                tone="warning"
                title={t('unconfirmedYesterday', { count: left.length })}
                onPress={() =>
                    together ? router.push(dosesPath([first, ...rest])) : onDateChange(first.date)
                }
            />
        );
    }

    return (
        <Loaded query={occurrences}>
            {(nearby) => {
                const groups = dayGroups(nearby, date, today, now);
                return (
                    <Column gap="sm">
                        {groups.map((group) => entry(group, nearby))}
                        {isPatient && date === today && leftFromYesterday(nearby)}
                        {groups.length === 0 && <EmptyDay />}
                    </Column>
                );
            }}
        </Loaded>
    );
}
