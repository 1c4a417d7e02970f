import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { asGroup, type Group } from 'domain/agenda/day';
import type { Occurrence } from 'domain/agenda/occurrence';
import { calendarDate } from 'domain/input/fields';
import { localDate } from 'domain/time/zone';
import { Loaded, NotFoundScreen, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useOccurrencesAround } from 'src/features/agenda/useOccurrences';
import { wordedFor } from 'src/features/agenda/words';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatRelativeDay, formatTime } from 'src/locales/format';

import { DoseActions } from './DoseActions';
import { DoseAdvice } from './DoseAdvice';
import { DoseCard, DoseRows } from './DoseCard';
import { DoseCorrections } from './DoseCorrections';
import { RemoveDoseButton } from './RemoveDoseButton';
import { SingleDose } from './SingleDose';

/** One dose, or several that are due together. */
export function DoseScreen(): ReactNode {
    const params = useLocalSearchParams();
    const date = calendarDate.safeParse(params.date).data;
    return date ? (
        <FindDoses date={date} ids={String(params.ids).split(',')} />
    ) : (
        <NotFoundScreen />
    );
}

function FindDoses({ date, ids }: { date: string; ids: string[] }): ReactNode {
    const { t } = useTranslation('agenda');
    const occurrences = useOccurrencesAround(date);
    const nearby = occurrences.data;
    if (!nearby) {
        return (
            <Screen title={t('dose.title_drug', { count: ids.length })}>
                <Loaded query={occurrences}>{() => null}</Loaded>
            </Screen>
        );
    }
    const named = nearby.filter(({ id, dose }) => dose && ids.includes(id));
    const doses = asGroup(named.filter(({ dueAt }) => dueAt === named[0]?.dueAt));
    return doses ? <Doses doses={doses} nearby={nearby} /> : <NotFoundScreen />;
}

function Doses({ doses, nearby }: { doses: Group; nearby: Occurrence[] }): ReactNode {
    const { t } = useTranslation('agenda');
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const now = useNow();
    const close = (): void => router.back('/agenda');

    const [first] = doses;
    const isPatient = viewer.role === 'patient';
    const unanswered =
        isPatient &&
        asGroup(doses.filter(({ status }) => status === 'scheduled' || status === 'removed'));

    function buttons(): ReactNode {
        if (unanswered)
            return <DoseActions doses={unanswered} nearby={nearby} now={now} onDone={close} />;
        if (doses.length > 1) return null;
        if (isPatient)
            return <DoseCorrections dose={first} nearby={nearby} now={now} onGone={close} />;
        return <RemoveDoseButton dose={first} now={now} onRemoved={close} />;
    }

    return (
        <Screen
            title={t('dose.title', wordedFor(doses))}
            subtitle={formatRelativeDay(first.date, localDate(now, zone))}
            onBack={close}
            footer={buttons()}
            help
        >
            {unanswered && <DoseAdvice doses={unanswered} now={now} />}
            <DoseCard doses={doses} time={formatTime(first.dueAt, first.timeZone)} now={now}>
                {doses.length > 1 ? (
                    <DoseRows doses={doses} now={now} />
                ) : (
                    <SingleDose dose={first} now={now} />
                )}
            </DoseCard>
        </Screen>
    );
}
