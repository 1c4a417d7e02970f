import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from 'domain/agenda/day';
import { statusAt } from 'domain/agenda/status';
import { calendarDate } from 'domain/input/fields';
import { Column, Loaded, NotFoundScreen, Row, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { occurrencePath } from 'src/features/agenda/paths';
import { useOccurrencesAround } from 'src/features/agenda/useOccurrences';
import { doseDetail, wordedFor } from 'src/features/agenda/words';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatDateTime } from 'src/locales/format';

import { ActRecord } from './ActRecord';
import { DoseActions } from './DoseActions';
import { DoseAdvice } from './DoseAdvice';
import { DoseCorrections } from './DoseCorrections';
import { OccurrenceRow } from './OccurrenceRow';
import { RemoveDoseButton } from './RemoveDoseButton';
import { ScreenActions } from './ScreenActions';

/** One dose, or several that are due together. */
export function DoseScreen(): ReactNode {
    const params = useLocalSearchParams();
    const date = calendarDate.safeParse(params.date).data;
    return date ? <Doses date={date} ids={String(params.ids).split(',')} /> : <NotFoundScreen />;
}

function Doses({ date, ids }: { date: string; ids: string[] }): ReactNode {
    const { t } = useTranslation('agenda');
    const isPatient = useFolder().viewer.role === 'patient';
    const router = useFolderRouter();
    const now = useNow();
    const occurrences = useOccurrencesAround(date);
    const plans = useMedicinePlans().data;
    const frame = {
        pageTitle: t('dose.pageTitle'),
        onBack: () => router.back('/agenda'),
        help: true,
    };

    const nearby = occurrences.data;
    if (!nearby) {
        return (
            <Screen {...frame} title={frame.pageTitle}>
                <Loaded query={occurrences}>{() => null}</Loaded>
            </Screen>
        );
    }
    const [first, ...rest] = nearby.filter(({ id, dose }) => dose && ids.includes(id));
    if (!first) return <NotFoundScreen />;

    const doses: Group = [first, ...rest.filter(({ dueAt }) => dueAt === first.dueAt)];
    const isSingle = doses.length === 1;
    const [unanswered, ...more] = doses.filter(({ status }) => status === 'scheduled');
    const open = isPatient && unanswered && { doses: [unanswered, ...more] as Group, nearby, now };

    function actions(dose: Group[0], around: typeof rest): ReactNode {
        if (open) return <DoseActions {...open} onDone={frame.onBack} />;
        if (!isSingle) return null;
        if (isPatient)
            return <DoseCorrections dose={dose} nearby={around} now={now} onGone={frame.onBack} />;
        const isAhead = ['scheduled', 'due'].includes(statusAt(dose, now));
        return isAhead && <RemoveDoseButton dose={dose} onRemoved={frame.onBack} />;
    }

    return (
        <Screen
            {...frame}
            title={t('dose.title', wordedFor(doses))}
            subtitle={formatDateTime(first.dueAt, first.timeZone, now)}
        >
            {open && <DoseAdvice {...open} />}
            <Column gap="sm">
                {doses.map((dose) => (
                    <OccurrenceRow
                        key={dose.id}
                        occurrence={dose}
                        detail={doseDetail(dose)}
                        status={statusAt(dose, now)}
                        path={isSingle ? undefined : occurrencePath(dose)}
                    />
                ))}
                {isSingle && <ActRecord occurrence={first} now={now} />}
                {isSingle && plans?.some(({ medicine }) => medicine.id === first.taskId) && (
                    <Row
                        icon="information-circle-outline"
                        tone="info"
                        title={t('dose.about', { name: first.title })}
                        onPress={() => router.push(`/medicines/${first.taskId}`)}
                    />
                )}
            </Column>
            <ScreenActions>{actions(first, nearby)}</ScreenActions>
        </Screen>
    );
}
