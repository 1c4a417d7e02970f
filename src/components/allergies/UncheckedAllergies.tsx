import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isKnownAllergen } from 'domain/labels/allergens';
import { Text } from 'src/components/ui';
import { useAllergies } from 'src/features/allergies/useAllergies';
import { useIdentify } from 'src/features/labels/useIdentify';
import { formatList } from 'src/locales/format';

/** Wherever medicines are checked, so that no warning is not taken to mean no conflict. */
export function UncheckedAllergies(): ReactNode {
    const { t } = useTranslation('allergies');
    const identify = useIdentify();
    const unknown = (useAllergies().data?.allergies ?? [])
        .map(({ substance }) => substance)
        .filter((substance) => identify && !isKnownAllergen(substance, identify));
    if (!unknown.length) return null;
    return (
        <Text variant="caption" color="warning">
            {t('unchecked', { count: unknown.length, substances: formatList(unknown) })}
        </Text>
    );
}
