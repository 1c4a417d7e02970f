import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Programme, TrainingPlan } from 'domain/training/planFields';
import { advanceStage, holdStage, positionOn } from 'domain/training/programme';
import { Button, Card, Grid, Text, useCommand, useToast } from 'src/components/ui';
import { useToday } from 'src/features/records/useToday';
import { workoutTitle } from 'src/features/training/planWords';
import { useSavePlan } from 'src/features/training/usePlan';
import { useLatestSessions } from 'src/features/training/useSavedSessions';
import { formatDate } from 'src/locales/format';

import { SessionRow } from './SessionRow';

const SESSIONS_SHOWN = 3;

interface Props {
    plan: TrainingPlan;
    programme: Programme;
}

/** A professional's choice to hold or advance a stage, beside the sessions that it rests on. */
export function StageControls({ plan, programme }: Props): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'programme' });
    const today = useToday();
    const toast = useToast();
    const savePlan = useSavePlan();
    const sessions = useLatestSessions(SESSIONS_SHOWN).data;
    const { state, next } = positionOn(programme, today);

    const change = useCommand(async (changed: Programme, outcome: 'held' | 'advanced') => {
        await savePlan({ ...plan, programme: changed });
        const { stage } = positionOn(changed, today);
        const facts = { workout: workoutTitle(stage), date: formatDate(stage.last, 'dayMonth') };
        toast(t(outcome, facts), { undo: () => savePlan(plan) });
    });

    if (state !== 'current' || !next) return null;
    return (
        <Card title={t('review')}>
            <Text variant="caption">
                {t('movesOn', { date: formatDate(next.first, 'dayMonth') })}
            </Text>
            {sessions?.map((session) => (
                <SessionRow key={session.id} session={session} />
            ))}
            {sessions?.length === 0 && <Text>{t('noSessions')}</Text>}
            <Grid minWidth={150} gap="sm">
                <Button
                    kind="secondary"
                    label={t('hold')}
                    onPress={() => change.run(holdStage(programme, today), 'held')}
                />
                <Button
                    kind="secondary"
                    label={t('advance')}
                    onPress={() => change.run(advanceStage(programme, today), 'advanced')}
                />
            </Grid>
        </Card>
    );
}
