import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type DescribedMedicine, leafletsFor } from 'domain/labels/identify';
import { Banner, Column } from 'src/components/ui';
import { useCatalogue } from 'src/features/labels/useCatalogue';

import { LabelLeaflet } from './LabelLeaflet';

interface Props {
    medicine: DescribedMedicine;
    /** Pictures of this strength come first. */
    strength?: string;
}

/** Pictures and text of the label that was chosen for a medicine, or of those its name gives. */
export function Leaflet({ medicine, strength }: Props): ReactNode {
    const { t } = useTranslation('labels');
    const catalogue = useCatalogue();
    const { labelSetId, name } = medicine;
    const ids = labelSetId ? [labelSetId] : catalogue && leafletsFor(name, catalogue);
    if (!ids) return null;
    if (!ids.length) {
        return <Banner tone="neutral" title={t('unavailable')} message={t('leaflet.none')} />;
    }
    return (
        <Column>
            {ids.map((id) => (
                <LabelLeaflet key={id} labelSetId={id} strength={strength} />
            ))}
        </Column>
    );
}
