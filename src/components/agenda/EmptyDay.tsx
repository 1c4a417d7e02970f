import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useTasks } from 'src/features/agenda/useOccurrences';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

export function EmptyDay(): ReactNode {
    const { t } = useTranslation(['agenda', 'treatment']);
    const { viewer } = useFolder();
    const router = useFolderRouter();
    const medicines = useMedicinePlans().data;
    const tasks = useTasks().data;

    if (medicines?.length || tasks?.length) {
        return <EmptyState icon="sunny-outline" message={t('emptyDay')} />;
    }
    return (
        <EmptyState
            icon="calendar-outline"
            message={t(viewer.role === 'patient' ? 'empty' : 'emptyForTeam')}
            action={{
                label: t('addMedicine'),
                icon: 'add',
                onPress: () => router.push('/medicines/new'),
            }}
            otherAction={{
                label: t('treatment:addSeveral'),
                icon: 'list',
                onPress: () => router.push('/medicines/several'),
            }}
        />
    );
}
