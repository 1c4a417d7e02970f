import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletedMedicine } from 'domain/medicines/deletion';
import { Button, Card, Screen } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { changeWords, reasonWords, regimenFacts } from 'src/features/medicines/changeWords';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatDateTime, formatFacts } from 'src/locales/format';

import { Fact } from './Fact';
import { CrossedDeletion } from './updates/CrossedDeletion';

/** What was deleted, as it stood, for whoever follows an alert or the timeline to it. */
export function DeletedMedicineScreen(medicine: DeletedMedicine): ReactNode {
    const { id, name, regimen, notice, crossedWith } = medicine;
    const { t } = useTranslation('medicines');
    const { zone } = useFolder();
    const router = useFolderRouter();
    const authorName = useAuthorName();
    return (
        <Screen
            help
            title={medicineTitle(name, regimen.dosing.strength)}
            pageTitle={t('deleted.title')}
            onBack={() => router.back('/treatment')}
        >
            <Card tab={{ label: t('deleted.title'), tone: 'warning', icon: 'trash-outline' }}>
                <Fact
                    label={changeWords(notice, authorName(notice.createdBy))}
                    value={formatFacts(formatDateTime(notice.from, zone), reasonWords(notice))}
                />
                {regimenFacts(regimen).map((fact) => (
                    <Fact key={fact.label} {...fact} />
                ))}
                {crossedWith && <CrossedDeletion change={crossedWith} />}
                <Button
                    kind="secondary"
                    icon="add"
                    label={t('deleted.addAgain')}
                    onPress={() => router.replace(`/medicines/new?again=${id}`)}
                />
            </Card>
        </Screen>
    );
}
