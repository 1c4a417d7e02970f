import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicineCheck } from 'domain/labels/checkMedicines';
import { Chip } from 'src/components/ui';

import { LEVEL_LOOKS } from './levelLooks';

interface Props {
    check: MedicineCheck | undefined;
}

/** The most serious of a medicine's interactions, in a few words. */
export function InteractionChip({ check }: Props): ReactNode {
    const { t } = useTranslation('labels');
    if (!check) return null;
    if (!check.checkedAs.length) return <Chip {...LEVEL_LOOKS.unchecked} label={t('unchecked')} />;

    const [worst, ...rest] = check.clashes;
    if (!worst) return null;
    const { level, other } = worst;
    const count = rest.filter((clash) => clash.level === level).length;
    const name = count ? t('andMore', { name: other.name, count }) : other.name;
    return <Chip {...LEVEL_LOOKS[level]} label={t(`chip.${level}`, { name })} />;
}
