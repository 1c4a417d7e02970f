import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Medicine } from 'domain/medicines/records';
import { Button, useCommand, useDialog, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { deleteMedicine } from 'src/features/medicines/deleteMedicine';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

interface Props {
    medicine: Medicine;
}

export function DeleteButton({ medicine: { id, name } }: Props): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const { records, viewer } = useFolder();
    const router = useFolderRouter();
    const dialog = useDialog();
    const toast = useToast();
    const erase = useCommand(async () => {
        const agreed = await dialog.confirm({
            title: t('delete.title', { name }),
            message: t(`delete.message.${viewer.role}`),
            confirm: t('common:delete'),
            danger: true,
        });
        if (!agreed) return;
        await records.save(...(await deleteMedicine(records, id, viewer)));
        toast(t('delete.done', { name }));
        router.back('/treatment');
    });
    return (
        <Button kind="danger" icon="trash-outline" label={t('delete.action')} onPress={erase.run} />
    );
}
