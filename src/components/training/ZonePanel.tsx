import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { typeScale } from 'designs/type';
import { type HeartZone, standingOf } from 'domain/training/zone';
import { Column, Icon, Inline, Text } from 'src/components/ui';
import { formatFacts } from 'src/locales/format';

import { LivePanel } from './LivePanel';
import { ZoneGauge } from './ZoneGauge';
import { ZONE_LOOKS } from './zoneLooks';

interface Props {
    bpm: number | null;
    zone: HeartZone;
}

/** The heart rate, with its place in the zone as a colour, a word and an icon. */
export const ZonePanel = memo(function ZonePanel({ bpm, zone }: Props): ReactNode {
    const { t } = useTranslation('training');
    const standing = bpm === null ? 'none' : standingOf(bpm, zone);
    const { fill, ink, icon } = ZONE_LOOKS[standing];
    return (
        <LivePanel aria-label={t('live.heartRate')} fill={fill} gap="none" align="center">
            <Inline style={styles.standing}>
                <Icon name={icon} size="large" color={ink} />
                <Text variant="heading" color={ink}>
                    {t(`live.standing.${standing}`)}
                </Text>
            </Inline>
            <Text variant="display" color={ink}>
                {bpm ?? t('live.blank')}
            </Text>
            <Column justify="center" style={styles.guidance}>
                <Text
                    variant={standing === 'above' ? 'callout' : 'body'}
                    color={ink}
                    align="center"
                >
                    {standing === 'above'
                        ? t('cues.above.title')
                        : formatFacts(t('live.unit'), standing === 'below' && t('live.noPush'))}
                </Text>
            </Column>
            <ZoneGauge bpm={bpm} zone={zone} fill={fill} ink={ink} />
        </LivePanel>
    );
});

const styles = StyleSheet.create({
    standing: { maxWidth: '100%' },
    // As tall as "Slow down", so that nothing below moves when the rate crosses the zone's edge.
    guidance: { maxWidth: '100%', minHeight: typeScale.callout.line },
});
