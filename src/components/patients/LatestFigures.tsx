import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { adherence } from 'domain/agenda/adherence';
import { daysUpTo } from 'domain/folder/dateRange';
import { outcomeOf } from 'domain/questionnaires/outcome';
import { answersDetection } from 'domain/safety/answers';
import { localDate } from 'domain/time/zone';
import { positionOn } from 'domain/training/programme';
import { KindCard } from 'src/components/measurements/KindCard';
import { Column, Grid, Section } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { occurrencePath } from 'src/features/agenda/paths';
import { useOccurrences } from 'src/features/agenda/useOccurrences';
import { useNextAppointment } from 'src/features/patients/useNextAppointment';
import { useVitalSigns } from 'src/features/patients/useVitalSigns';
import { withReasons } from 'src/features/patients/wording';
import { useAssignmentLists } from 'src/features/questionnaires/useAssignments';
import { useNow } from 'src/features/records/useNow';
import { useToday } from 'src/features/records/useToday';
import { positionWords } from 'src/features/training/planWords';
import { weekMinutesWords, weekSessionsWords } from 'src/features/training/progressWords';
import { usePlan } from 'src/features/training/usePlan';
import { useTrainingWeeks } from 'src/features/training/useProgress';
import {
    formatDate,
    formatFacts,
    formatPercent,
    formatRelativeDay,
    formatTime,
} from 'src/locales/format';

import { FigureCard } from './FigureCard';

const [TREND_DAYS, DOSE_DAYS] = [30, 7];

export function LatestFigures(): ReactNode {
    const { t } = useTranslation('patients');
    const range = daysUpTo(useToday(), TREND_DAYS);
    const vitalSigns = useVitalSigns(range).data ?? [];
    return (
        <Section title={t('figures.title')}>
            <Column>
                <Grid minWidth={280}>
                    {vitalSigns.map((sign, place) => (
                        <KindCard key={place} {...sign} {...range} />
                    ))}
                </Grid>
                <Grid minWidth={280} maxColumns={2}>
                    <DosesTaken />
                    <Training />
                    <LastQuestionnaire />
                    <NextAppointment />
                </Grid>
            </Column>
        </Section>
    );
}

function DosesTaken(): ReactNode {
    const { t } = useTranslation('patients', { keyPrefix: 'figures.doses' });
    const now = useNow();
    const { first, last } = daysUpTo(useToday(), DOSE_DAYS);
    const doses = useOccurrences(first, last).data;
    const shortfalls = useMemo(
        () =>
            [...new Map(doses?.map(({ taskId, title }) => [taskId, title]))]
                .map(([id, name]) => ({
                    name,
                    ...adherence(doses?.filter(({ taskId }) => taskId === id) ?? [], now),
                }))
                .filter(({ confirmed, due }) => confirmed < due),
        [doses, now],
    );
    if (!doses) return null;

    const { percent, confirmed, due } = adherence(doses, now);
    return (
        <FigureCard
            icon="medkit-outline"
            title={t('title')}
            caption={
                due
                    ? t('share', { confirmed, due, days: DOSE_DAYS })
                    : t('none', { days: DOSE_DAYS })
            }
            figure={percent === null ? undefined : formatPercent(percent)}
            lines={shortfalls.map((medicine) => t('ofMedicine', medicine))}
            path="/treatment"
        />
    );
}

function Training(): ReactNode {
    const { t } = useTranslation('patients', { keyPrefix: 'figures.training' });
    const today = useToday();
    const plan = usePlan().data;
    const [lastWeek, thisWeek] = useTrainingWeeks(2).data ?? [];
    if (!lastWeek || !thisWeek) return null;

    const position = plan?.programme && positionOn(plan.programme, today);
    return (
        <FigureCard
            icon="walk-outline"
            title={t('title')}
            caption={t(plan ? 'thisWeek' : 'noPlan')}
            figure={weekMinutesWords(thisWeek)}
            lines={[
                formatFacts(weekSessionsWords(thisWeek), position && positionWords(position)),
                t('lastWeek', { minutes: weekMinutesWords(lastWeek) }),
            ]}
            path="/training"
        />
    );
}

function LastQuestionnaire(): ReactNode {
    const { t } = useTranslation(['patients', 'alerts']);
    const { zone } = useFolder();
    const today = useToday();
    const lists = useAssignmentLists(1).data;
    if (!lists) return null;

    const card = { icon: 'clipboard-outline', title: t('figures.questionnaire.title') } as const;
    const [answers] = lists.completed;
    if (!answers)
        return (
            <FigureCard
                {...card}
                caption={t('figures.questionnaire.none')}
                path="/questionnaires"
            />
        );

    const { title, score } = outcomeOf(answers);
    const reasons = answersDetection(answers).finding.reasons.flatMap((reason) =>
        reason === 'highScore' ? [] : t(`alerts:answers.reason.${reason}`),
    );
    const figure = score
        ? t('alerts:answers.score', { ...score })
        : t('figures.questionnaire.concerns', { count: reasons.length });
    return (
        <FigureCard
            {...card}
            caption={formatRelativeDay(localDate(answers.completedAt, zone), today)}
            figure={figure}
            lines={[withReasons(title, [score?.band, ...reasons])]}
            path={`/questionnaires/${answers.id}`}
        />
    );
}

function NextAppointment(): ReactNode {
    const { t } = useTranslation('patients', { keyPrefix: 'figures.appointment' });
    const { zone } = useFolder();
    const next = useNextAppointment();
    if (next === undefined) return null;

    const card = { icon: 'calendar-outline', title: t('title') } as const;
    if (!next) return <FigureCard {...card} caption={t('none')} path="/agenda" />;
    const when = {
        date: formatDate(localDate(next.dueAt, zone), 'dayMonth'),
        time: formatTime(next.dueAt, zone),
    };
    return (
        <FigureCard
            {...card}
            caption={next.title}
            figure={t('when', when)}
            path={occurrencePath(next)}
        />
    );
}
