import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tones } from 'designs/colors';
import type { Clash } from 'domain/labels/checkMedicines';
import type { InteractionLevel } from 'domain/labels/label';
import type { OwnWarning } from 'domain/labels/vocabulary';
import { distinct } from 'domain/labels/words';
import { Banner, Column, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { formatList } from 'src/locales/format';

import { LEVEL_LOOKS } from './levelLooks';
import { useCheckWords } from './useCheckWords';

interface Props {
    level: InteractionLevel;
    warnings: OwnWarning[];
    clashes: Clash[];
    /** Closes the banner, where it is read with the warning. */
    advice?: string;
}

/** A medicine's warnings of one level. Medicines with the same reason are named together. */
export function FindingsBanner({ level, warnings, clashes, advice }: Props): ReactNode {
    const { t } = useTranslation('labels');
    const { viewer } = useFolder();
    const words = useCheckWords();
    const { ink } = tones[LEVEL_LOOKS[level].tone];
    const lines = [
        ...warnings.map(({ kind, reason }) => ({ lead: t(`own.${kind}.lead`), reason })),
        ...distinct(clashes.map(words.reason)).map((reason) => {
            const others = clashes.filter((clash) => words.reason(clash) === reason);
            const names = formatList(distinct(others.map(words.otherName)));
            return { lead: t('with', { names }), reason };
        }),
    ];
    const [own] = clashes.length ? [] : warnings;
    const title = own
        ? t(`ownBanner.${viewer.role}.${own.level}`)
        : t(`banner.${viewer.role}.${level}`);
    return (
        <Banner {...LEVEL_LOOKS[level]} title={title}>
            <Column gap="sm">
                {lines.map(({ lead, reason }) => (
                    <Text key={reason} variant="caption" color={ink}>
                        <Text variant="label" color={ink}>
                            {lead}
                        </Text>{' '}
                        {reason}
                    </Text>
                ))}
                {advice ? (
                    <Text variant="label" color={ink}>
                        {advice}
                    </Text>
                ) : null}
            </Column>
        </Banner>
    );
}
