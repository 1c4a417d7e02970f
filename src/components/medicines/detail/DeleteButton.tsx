import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteMedicine } from 'domain/medicines/deletion';
import type { MedicinePlan } from 'domain/medicines/plan';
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

    const erase = useCommand(async () => {
        const agreed = await dialog.confirm({
            title: t('delete.title', { name }),
            message: t(`delete.message.${viewer.role}`),
            confirm: t('common:delete'),
            danger: true,
        });
        if (!agreed) return;
        const advice = await records.list('recommendations', { groupKey: id });
        await records.save(...deleteMedicine(plan, advice, viewer, new Date()));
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
