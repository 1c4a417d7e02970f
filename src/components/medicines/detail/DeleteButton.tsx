import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteMedicine } from 'domain/medicines/deletion';
import { currentState, type MedicinePlan } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { remove } from 'domain/records/writes';
import { Button, useCommand, useDialog, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

interface Props {
    plan: MedicinePlan;
}

export function DeleteButton({ plan }: Props): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const { records, viewer } = useFolder();
    const router = useFolderRouter();
    const dialog = useDialog();
    const toast = useToast();
    const { id, name } = plan.medicine;

    /** A deletion leaves nothing to tell the patient by, so they would go on out of habit. */
    async function mustStopFirst(): Promise<boolean> {
        if (viewer.role === 'patient' || !isActive(currentState(plan, new Date()))) return false;
        const acts = await records.list('occurrences', { topic: id, newestFirst: true, limit: 50 });
        return acts.some(({ status }) => status === 'done');
    }

    const erase = useCommand(async () => {
        if (await mustStopFirst()) return dialog.tell(t('delete.inUse', { returnObjects: true }));
        const agreed = await dialog.confirm({
            title: t('delete.title', { name }),
            message: t(`delete.message.${viewer.role}`),
            confirm: t('common:delete'),
            danger: true,
        });
        if (!agreed) return;
        const regimens = plan.periods.map(({ change }) => change);
        const advice = (await records.list('recommendations', { topic: id }))
            .filter(({ authorId }) => viewer.role === 'patient' || authorId === viewer.id)
            .map((recommendation) => remove('recommendations', recommendation.id));
        await records.save(...deleteMedicine(id, regimens), ...advice);
        toast(t('delete.done', { name }));
        router.back('/treatment');
    });
    return (
        <Button
            compact
            kind="danger"
            icon="trash-outline"
            label={t('delete.action')}
            onPress={erase.run}
        />
    );
}
