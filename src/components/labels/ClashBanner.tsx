import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tones } from 'designs/colors';
import type { Clash } from 'domain/labels/checkMedicines';
import type { InteractionLevel } from 'domain/labels/label';
import { distinct } from 'domain/labels/words';
import { Banner, Column, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { formatList } from 'src/locales/format';

import { LEVEL_LOOKS } from './levelLooks';

interface Props {
    level: InteractionLevel;
    clashes: Clash[];
    /** Closes the banner, where it is read with the warning. */
    advice?: string;
}

/** A medicine's interactions of one level. Medicines with the same reason are named together. */
export function ClashBanner({ level, clashes, advice }: Props): ReactNode {
    const { t } = useTranslation('labels');
    const { viewer } = useFolder();
    const { ink } = tones[LEVEL_LOOKS[level].tone];
    return (
        <Banner {...LEVEL_LOOKS[level]} title={t(`banner.${viewer.role}.${level}`)}>
            <Column gap="sm">
                {distinct(clashes.map(({ reason }) => reason)).map((reason) => {
                    const alike = clashes.filter((clash) => clash.reason === reason);
                    const names = formatList(distinct(alike.map(({ other }) => other.name)));
                    const title = alike[0]?.quotedFrom;
                    return (
                        <Text key={reason} variant="caption" color={ink}>
                            <Text variant="label" color={ink}>
                                {t('with', { names })}
                            </Text>{' '}
                            {title ? t('quote', { title, reason }) : reason}
                        </Text>
                    );
                })}
                {advice ? (
                    <Text variant="label" color={ink}>
                        {advice}
                    </Text>
                ) : null}
            </Column>
        </Banner>
    );
}
