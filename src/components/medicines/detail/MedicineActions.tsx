import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { interruptionOf } from 'domain/medicines/changes';
import { setPause } from 'domain/medicines/stopOrPause';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { Button, Column, Grid, useCommand, useDialog, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { changeWords } from 'src/features/medicines/changeWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { useSaveQuestions } from '../useSaveQuestions';
import { StopOrPauseSheet } from './StopOrPauseSheet';

interface Props {
    plan: MedicinePlan;
    now: Date;
}

export function MedicineActions({ plan, now }: Props): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const { records, viewer } = useFolder();
    const router = useFolderRouter();
    const dialog = useDialog();
    const toast = useToast();
    const authorName = useAuthorName();
    const questionsFor = useSaveQuestions();
    const [interrupting, setInterrupting] = useState<'pause' | 'stop'>();
    const { id, name, kind } = plan.medicine;

    /** A patient may undo the care team's pause or stop, but not by a slip of the thumb. */
    async function mayGoOn(): Promise<boolean> {
        const interruption = interruptionOf(plan, now);
        if (viewer.role !== 'patient' || !interruption || interruption.createdBy === viewer.id)
            return true;
        return dialog.confirm({
            title: changeWords(interruption, authorName(interruption.createdBy)),
            message: t('actions.teamHalted'),
            confirm: t('common:continue'),
            danger: true,
        });
    }
    const edit = (): void => router.push(`/medicines/${id}/edit`);
    const restart = useCommand(async () => (await mayGoOn()) && edit());
    const resume = useCommand(async () => {
        if (!(await mayGoOn())) return;
        const write = await setPause(
            plan,
            { pause: null },
            new Date(),
            questionsFor(kind).shorterGap,
        );
        if (!write) return;
        await records.save(write);
        toast(t('actions.resumed', { name }));
    });

    const state = currentState(plan, now);
    if (!isActive(state)) {
        return <Button icon="refresh" label={t('actions.restart')} onPress={restart.run} />;
    }
    const { pause } = currentRegimen(plan, now);
    return (
        <Column gap="sm">
            <Button icon="create-outline" label={t('common:edit')} onPress={edit} />
            {pause && (
                <Button
                    kind="secondary"
                    icon="play"
                    label={t(state === 'paused' ? 'actions.resume' : 'actions.cancelPause')}
                    onPress={resume.run}
                />
            )}
            <Grid minWidth={pause ? 170 : 115} gap="sm">
                <Button
                    kind="secondary"
                    icon="pause"
                    label={t(pause ? 'actions.changePause' : 'actions.pause')}
                    onPress={() => setInterrupting('pause')}
                />
                <Button
                    kind="secondary"
                    icon="stop"
                    label={t('actions.stop')}
                    onPress={() => setInterrupting('stop')}
                />
            </Grid>
            {interrupting && (
                <StopOrPauseSheet
                    interruption={interrupting}
                    plan={plan}
                    onClose={() => setInterrupting(undefined)}
                />
            )}
        </Column>
    );
}
