import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicineChangeFinding } from 'domain/safety/medicineChanges';
import { Sheet } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { reasonWords } from 'src/features/medicines/changeWords';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { regimenSentence } from 'src/features/medicines/scheduleWords';
import { formatDate, formatDateTime } from 'src/locales/format';

import { Facts } from './Facts';

interface Props {
    deletion: MedicineChangeFinding & { at: string };
    today: string;
    onClose: () => void;
}

/** The medicine's own page is gone, so this shows what its alert has kept. */
export function DeletedMedicineSheet({ deletion, today, onClose }: Props): ReactNode {
    const { t } = useTranslation('alerts', { keyPrefix: 'deleted' });
    const { zone } = useFolder();
    const { name, at, before } = deletion;
    return (
        <Sheet
            title={t('title', { name: medicineTitle(name, before?.dosing.strength ?? '') })}
            onClose={onClose}
        >
            <Facts
                columns={1}
                facts={[
                    [t('when'), formatDateTime(at, zone)],
                    [t('reason'), reasonWords(deletion)],
                    [t('schedule'), before && regimenSentence(before, today)],
                    [t('started'), before && formatDate(before.startDate)],
                    [t('instructions'), before?.instructions],
                ]}
            />
        </Sheet>
    );
}
