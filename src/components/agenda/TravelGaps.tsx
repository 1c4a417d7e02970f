import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ZoneMove } from 'domain/medicines/zoneMove';
import { MINUTE } from 'domain/time/units';
import { Banner, Column, Text } from 'src/components/ui';
import { formatDuration, formatList } from 'src/locales/format';

interface Props {
    gaps: ZoneMove['gaps'];
}

/** Each gap that a move changes, shortest first, with the medicines that share it. */
export function TravelGaps({ gaps }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const changed = gaps
        .filter(({ medicine }) => medicine.kind === 'drug')
        .flatMap(({ medicine: { name }, shortened, lengthened }) =>
            [shortened, lengthened].flatMap((gap) => (gap ? { ...gap, name } : [])),
        )
        .sort((a, b) => a.minutes - b.minutes);
    if (!changed.length) return <Text variant="caption">{t('travel.keepsGaps')}</Text>;

    const namesByGap = new Map<string, string[]>();
    for (const { minutes, usualMinutes, name } of changed) {
        const [span, usual] = [minutes, usualMinutes].map((count) =>
            formatDuration(count * MINUTE),
        );
        const gap = t('travel.gap', { span, usual });
        namesByGap.set(gap, [...(namesByGap.get(gap) ?? []), name]);
    }
    return (
        <Banner tone="warning" title={t('travel.gaps')} message={t('travel.ask')}>
            {[...namesByGap].map(([gap, names]) => (
                <Column key={gap} gap="none">
                    <Text variant="label" color="ink">
                        {gap}
                    </Text>
                    <Text variant="caption" color="ink">
                        {formatList(names.sort())}
                    </Text>
                </Column>
            ))}
        </Banner>
    );
}
