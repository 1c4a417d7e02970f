import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid, Section } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useDeletedMedicines } from 'src/features/medicines/useDeletedMedicines';

import { DeletedRow } from './DeletedRow';

/** For the care team. The patient's own list stays free of what they should not take. */
export function DeletedMedicines(): ReactNode {
    const { t } = useTranslation('medicines');
    const { viewer } = useFolder();
    const deleted = useDeletedMedicines().data;
    if (viewer.role === 'patient' || !deleted?.length) return null;
    return (
        <Section title={t('deleted.title')}>
            <Grid minWidth={380} gap="sm">
                {deleted.map((medicine) => (
                    <DeletedRow key={medicine.id} {...medicine} />
                ))}
            </Grid>
        </Section>
    );
}
