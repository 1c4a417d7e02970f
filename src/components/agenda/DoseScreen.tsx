import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isGuided } from 'domain/agenda/chestPain';
import { asGroup, type Group } from 'domain/agenda/day';
import type { DoseContext } from 'domain/agenda/doseSafety';
import { isUnanswered } from 'domain/agenda/status';
import { calendarDate } from 'domain/input/fields';
import { localDate } from 'domain/time/zone';
import { Loaded, NotFoundScreen, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useDoseContext } from 'src/features/agenda/useDoseContext';
import { useClock } from 'src/features/agenda/useTravel';
import { clockTime, wordedFor } from 'src/features/agenda/words';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatRelativeDay } from 'src/locales/format';

import { DoseActions } from './DoseActions';
import { DoseAdvice } from './DoseAdvice';
import { DoseCard } from './DoseCard';
import { DoseRows } from './DoseRows';
import { DoseCorrections } from './DoseCorrections';
import { RemoveDoseButton } from './RemoveDoseButton';
import { ChestPainScreen } from './safety/ChestPainScreen';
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
    const read = useDoseContext(date, useNow());
    const context = read.data;
    const named = context?.nearby.filter(({ id, dose }) => dose && ids.includes(id)) ?? [];
    const doses = asGroup(named.filter(({ dueAt }) => dueAt === named[0]?.dueAt));
    if (context && doses) return <Doses doses={doses} context={context} />;
    // A use that was saved a moment ago may still be on its way from the store.
    if (context && !read.isFetching()) return <NotFoundScreen />;
    return (
        <Screen title={t('dose.title_drug', { count: ids.length })}>
            <Loaded query={{ ...read, data: undefined }}>{() => null}</Loaded>
        </Screen>
    );
}

function Doses({ doses, context }: { doses: Group; context: DoseContext }): ReactNode {
    const { t } = useTranslation('agenda');
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const { now } = context;
    const clock = useClock(now);
    const [correcting, setCorrecting] = useState(false);
    const close = (): void => router.back('/agenda');

    const [first] = doses;
    const isPatient = viewer.role === 'patient';
    if (isPatient && !correcting && isGuided(first, context.nearby, now)) {
        return (
            <ChestPainScreen
                use={first}
                context={context}
                onClose={close}
                onCorrect={() => setCorrecting(true)}
            />
        );
    }

    function buttons(): ReactNode {
        const unanswered = isPatient && asGroup(doses.filter(isUnanswered));
        if (unanswered) return <DoseActions doses={unanswered} context={context} onDone={close} />;
        if (doses.length > 1) return null;
        if (isPatient) return <DoseCorrections dose={first} context={context} onGone={close} />;
        return <RemoveDoseButton dose={first} now={now} onRemoved={close} />;
    }

    return (
        <Screen
            title={t('dose.title', wordedFor(doses))}
            subtitle={formatRelativeDay(first.date, localDate(now, zone))}
            onBack={correcting ? () => setCorrecting(false) : close}
            footer={buttons()}
            help
        >
            {isPatient && <DoseAdvice doses={doses} context={context} />}
            <DoseCard doses={doses} time={clockTime(first.dueAt, first.timeZone, clock)} now={now}>
                {doses.length > 1 ? (
                    <DoseRows doses={doses} context={context} clock={clock} />
                ) : (
                    <SingleDose dose={first} context={context} />
                )}
            </DoseCard>
        </Screen>
    );
}
