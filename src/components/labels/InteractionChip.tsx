import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicineCheck } from 'domain/labels/checkMedicines';
import { Chip } from 'src/components/ui';

import { LEVEL_LOOKS } from './levelLooks';

interface Props {
    check: MedicineCheck | undefined;
}

/** What needs attention about a medicine, in a few words. A usual combination needs none. */
export function InteractionChip({ check }: Props): ReactNode {
    const { t } = useTranslation('labels');
    if (!check) return null;

    const { understood, warnings, clashes } = check;
    const [own] = warnings;
    const [worst, ...rest] = clashes.filter(({ level }) => level !== 'expected');
    const count = rest.filter(({ level }) => level === worst?.level).length;
    const name = worst?.other.name ?? '';
    return (
        <>
            {own && <Chip {...LEVEL_LOOKS[own.level]} label={t(`own.${own.kind}.${own.level}`)} />}
            {worst && (
                <Chip
                    {...LEVEL_LOOKS[worst.level]}
                    label={t(`chip.${worst.level}`, {
                        name: count ? t('andMore', { name, count }) : name,
                    })}
                />
            )}
            {understood !== 'whole' && (
                <Chip {...LEVEL_LOOKS.unchecked} label={t(`unchecked.${understood}`)} />
            )}
        </>
    );
}
