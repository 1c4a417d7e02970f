import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicineCheck } from 'domain/labels/checkMedicines';
import { distinct } from 'domain/labels/words';
import { Banner, Column, Text } from 'src/components/ui';
import { formatList } from 'src/locales/format';

import { ClashBanner } from './ClashBanner';
import { LEVEL_LOOKS } from './levelLooks';

interface Props {
    check: MedicineCheck | undefined;
}

/** All of a medicine's interactions with their reasons, and what the check could not cover. */
export function InteractionWarnings({ check }: Props): ReactNode {
    const { t } = useTranslation('labels');
    if (!check) return null;

    const { checkedAs, notCheckedWith, clashes } = check;
    if (!checkedAs.length) {
        return <Banner {...LEVEL_LOOKS.unchecked} title={t('unchecked')} message={t('askAbout')} />;
    }
    if (!clashes.length && !notCheckedWith.length) return null;
    return (
        <Column gap="sm">
            {distinct(clashes.map(({ level }) => level)).map((level, index) => (
                <ClashBanner
                    key={level}
                    level={level}
                    clashes={clashes.filter((clash) => clash.level === level)}
                    advice={index === 0 ? t('doNotStop') : undefined}
                />
            ))}
            {notCheckedWith.length > 0 && (
                <Text variant="caption">
                    {t('notCheckedWith', { names: formatList(notCheckedWith) })}
                </Text>
            )}
            <Text variant="caption">
                {t('checkedAs', { names: formatList(checkedAs) })} {t('informationOnly')}
            </Text>
        </Column>
    );
}
