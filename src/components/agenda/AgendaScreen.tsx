import { memo, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { localDate } from 'domain/time/zone';
import { ChangesToCheck } from 'src/components/medicines/ChangesToCheck';
import { RefillsDue } from 'src/components/medicines/RefillsDue';
import { PillBoxNotice } from 'src/components/pill-box/PillBoxNotice';
import { PendingQuestionnaires } from 'src/components/questionnaires/PendingQuestionnaires';
import { BrowserReminderNote, ReminderBanner } from 'src/components/reminders/ReminderBanner';
import {
    Column,
    Grid,
    IconButton,
    Inline,
    NotFoundScreen,
    Screen,
    Segments,
    useIsWide,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAgendaDate } from 'src/features/agenda/useAgendaDate';
import { dayHeading } from 'src/features/agenda/words';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';

import { AgendaMonth } from './AgendaMonth';
import { DayList } from './DayList';
import { DayStepper } from './DayStepper';
import { SafetyNotices } from './safety/SafetyNotices';
import { TravelNotice } from './TravelNotice';

const VIEWS = ['day', 'month'] as const;

interface NoticesProps {
    isPatient: boolean;
    today: string;
    now: Date;
}

/** These are the same for every day and view, so changing either leaves them alone. */
const Notices = memo(function Notices({ isPatient, today, now }: NoticesProps): ReactNode {
    return (
        <>
            {isPatient && <SafetyNotices today={today} now={now} />}
            {isPatient && <ReminderBanner />}
            <ChangesToCheck />
            <PillBoxNotice />
            <TravelNotice now={now} />
        </>
    );
});

export function AgendaScreen(): ReactNode {
    const { t } = useTranslation('agenda');
    const { viewer, zone } = useFolder();
    const router = useFolderRouter();
    const isWide = useIsWide();
    const now = useNow();
    const today = localDate(now, zone);
    const [view, setView] = useState<(typeof VIEWS)[number]>('day');
    const [date, setDate] = useAgendaDate(today, now);
    const scroll = useRef<ScrollView>(null);
    if (!date) return <NotFoundScreen />;

    const isPatient = viewer.role === 'patient';

    function show(day: string): void {
        setDate(day);
        scroll.current?.scrollTo({ y: 0, animated: false });
        setView('day');
    }

    // Today begins with what is due. On other days the arrows come first, to step on from there.
    const stepper = <DayStepper date={date} today={today} onChange={show} />;
    return (
        <Screen
            {...dayHeading(date, today)}
            pageTitle={t('title')}
            scrollRef={scroll}
            wide={isWide}
            help
        >
            <Inline>
                <Column grow>
                    <Segments
                        label={t('view.label')}
                        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
                        value={view}
                        onChange={setView}
                    />
                </Column>
                <IconButton
                    kind="primary"
                    icon="add"
                    label={t('addTask')}
                    onPress={() => router.push(`/tasks/new?date=${date}`)}
                />
            </Inline>
            <Notices isPatient={isPatient} today={today} now={now} />
            <Grid minWidth={280} gap="lg">
                {view === 'day' && (
                    <Column gap="sm">
                        {date !== today && stepper}
                        <DayList date={date} now={now} onDateChange={show} />
                        {date === today && <RefillsDue now={now} />}
                        {isPatient && date === today && <PendingQuestionnaires />}
                        {date === today && stepper}
                    </Column>
                )}
                {(view === 'month' || isWide) && (
                    <AgendaMonth
                        key={date.slice(0, 7)}
                        selected={date}
                        today={today}
                        now={now}
                        onSelect={show}
                    />
                )}
            </Grid>
            {isPatient && <BrowserReminderNote />}
        </Screen>
    );
}
