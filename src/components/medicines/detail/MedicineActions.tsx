import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { originOf, stopsOf } from 'domain/medicines/changes';
import { covers, pausesOf } from 'domain/medicines/pauses';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import type { Reason } from 'domain/medicines/records';
import { isActive } from 'domain/medicines/schedule';
import { localDate } from 'domain/time/zone';
import { Button, Column, Grid, useCommand, useToast } from 'src/components/ui';
import { useChangePauses, useStopMedicine } from 'src/features/medicines/useInterruptions';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { ReasonSheet } from '../ReasonSheet';
import { useOverrideQuestion } from '../useOverrideQuestion';
import { useSaveQuestions } from '../useSaveQuestions';
import { PauseSheet } from './PauseSheet';

interface Props {
    plan: MedicinePlan;
    now: Date;
}

export function MedicineActions({ plan, now }: Props): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const router = useFolderRouter();
    const toast = useToast();
    const mayOverride = useOverrideQuestion();
    const { id, name, kind } = plan.medicine;
    const stopMedicine = useStopMedicine(plan);
    const changePauses = useChangePauses(plan, useSaveQuestions()(kind).shorterGap);
    const [sheet, setSheet] = useState<'pause' | 'stop'>();
    const regimen = currentRegimen(plan, now);
    const pauses = pausesOf(regimen);
    const running = pauses.filter((pause) => covers(pause, localDate(now, regimen.zone)));

    const close = (): void => setSheet(undefined);
    const edit = (): void => router.push(`/medicines/${id}/edit`);
    const restart = useCommand(async () => (await mayOverride(...stopsOf(plan))) && edit());
    const resume = useCommand(async () => {
        if (!(await mayOverride(...running.map((pause) => originOf(plan, pause))))) return;
        if (await changePauses({ end: running })) toast(t('actions.resumed', { name }));
    });
    async function stop(why: Reason): Promise<void> {
        await stopMedicine(why);
        toast(t('stopOrPause.stop.done', { name }));
        close();
    }

    if (!isActive(currentState(plan, now))) {
        return <Button icon="refresh" label={t('actions.restart')} onPress={restart.run} />;
    }
    return (
        <Column gap="sm">
            <Button icon="create-outline" label={t('common:edit')} onPress={edit} />
            {running.length > 0 && (
                <Button
                    kind="secondary"
                    icon="play"
                    label={t('actions.resume')}
                    onPress={resume.run}
                />
            )}
            <Grid minWidth={pauses.length ? 230 : 115} gap="sm">
                <Button
                    kind="secondary"
                    icon="pause"
                    label={t(pauses.length ? 'actions.anotherPause' : 'actions.pause')}
                    onPress={() => setSheet('pause')}
                />
                <Button
                    kind="secondary"
                    icon="stop"
                    label={t('actions.stop')}
                    onPress={() => setSheet('stop')}
                />
            </Grid>
            {sheet === 'pause' && <PauseSheet plan={plan} onClose={close} />}
            {sheet === 'stop' && (
                <ReasonSheet
                    plan={plan}
                    action="stop"
                    title={t('stopOrPause.stop.title', { name })}
                    effect={t('stopOrPause.stop.effect')}
                    confirm={t(`stopOrPause.stop.${kind}`)}
                    onConfirm={stop}
                    onClose={close}
                />
            )}
        </Column>
    );
}
