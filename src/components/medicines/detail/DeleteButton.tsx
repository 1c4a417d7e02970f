import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicinePlan } from 'domain/medicines/plan';
import type { Reason } from 'domain/medicines/records';
import { heartCutBack } from 'domain/safety/cutBacks';
import { Button, useCommand, useDialog, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useIdentify } from 'src/features/labels/useIdentify';
import { useDeleteMedicine } from 'src/features/medicines/useDeletedMedicines';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { ReasonSheet } from '../ReasonSheet';

export function DeleteButton({ plan }: { plan: MedicinePlan }): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const identify = useIdentify();
    const { role } = useFolder().viewer;
    const router = useFolderRouter();
    const dialog = useDialog();
    const toast = useToast();
    const deleteMedicine = useDeleteMedicine(plan);
    const [isAskingWhy, setAskingWhy] = useState(false);
    const { name } = plan.medicine;
    const [title, message] = [t('delete.title', { name }), t(`delete.message.${role}`)];
    const confirm = t('common:delete');

    async function erase(why: Reason): Promise<void> {
        await deleteMedicine(why);
        toast(t('delete.done', { name }));
        router.back('/treatment');
    }
    const ask = useCommand(async () => {
        const cutsBack = identify && heartCutBack(plan, { regimen: null }, identify, new Date());
        if (role === 'patient' && cutsBack) {
            setAskingWhy(true);
        } else if (await dialog.confirm({ title, message, confirm, danger: true })) {
            await erase({});
        }
    });

    return (
        <>
            <Button
                compact
                kind="danger"
                icon="trash-outline"
                label={t('delete.action')}
                disabled={!identify}
                onPress={ask.run}
            />
            {isAskingWhy && (
                <ReasonSheet
                    {...{ plan, title, confirm }}
                    action="delete"
                    caution={message}
                    onConfirm={erase}
                    onClose={() => setAskingWhy(false)}
                />
            )}
        </>
    );
}
