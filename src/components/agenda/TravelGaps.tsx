import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ZoneMove } from 'domain/medicines/zoneMove';
import { MINUTE } from 'domain/time/units';
import { Banner, Text } from 'src/components/ui';
import { formatDuration } from 'src/locales/format';

interface Props {
    gaps: ZoneMove['gaps'];
}

export function TravelGaps({ gaps }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const lines = gaps.flatMap(({ medicine, shortened, lengthened }) =>
        [shortened, lengthened]
            .filter((gap) => gap !== null)
            .map(({ minutes, usualMinutes }) =>
                t('travel.gap', {
                    name: medicine.name,
                    span: formatDuration(minutes * MINUTE),
                    usual: formatDuration(usualMinutes * MINUTE),
                }),
            ),
    );
    if (!lines.length) return <Text variant="caption">{t('travel.keepsGaps')}</Text>;
    return (
        <Banner
            tone={gaps.some(({ shortened }) => shortened) ? 'warning' : 'info'}
            title={t('travel.gaps')}
            message={[...lines, t('travel.ask')].join('\n')}
        />
    );
}
