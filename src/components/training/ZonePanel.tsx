import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type HeartZone, standingOf } from 'domain/training/zone';
import { Column, Icon, Inline, makeStyles, Text, useTheme } from 'src/components/ui';

import { ZoneGauge } from './ZoneGauge';
import { ZONE_LOOKS } from './zoneLooks';

interface Props {
    bpm: number | null;
    zone: HeartZone;
}

/** The heart rate at arm's length, with its place in the zone as a colour, a word and an icon. */
export const ZonePanel = memo(function ZonePanel({ bpm, zone }: Props): ReactNode {
    const { t } = useTranslation('training');
    const styles = useStyles();
    const { colors } = useTheme();
    const standing = bpm === null ? 'none' : standingOf(bpm, zone);
    const { fill, ink, icon } = ZONE_LOOKS[standing];
    return (
        <Column
            role="group"
            aria-label={t('live.heartRate')}
            gap="none"
            align="center"
            style={[styles.panel, { backgroundColor: colors[fill] }]}
        >
            <Inline style={styles.standing}>
                <Icon name={icon} size="large" color={ink} />
                <Text variant="heading" color={ink}>
                    {t(`live.standing.${standing}`)}
                </Text>
            </Inline>
            <Text variant="display" color={ink}>
                {bpm ?? t('live.blank')}
            </Text>
            <Text color={ink} align="center">
                {t('live.unit')}
                {(standing === 'above' || standing === 'below') && (
                    <Text variant={standing === 'above' ? 'strong' : 'body'} color={ink}>
                        {t(`live.guidance.${standing}`)}
                    </Text>
                )}
            </Text>
            <ZoneGauge bpm={bpm} zone={zone} fill={fill} ink={ink} />
        </Column>
    );
});

const useStyles = makeStyles(({ radius, space }) => ({
    panel: { padding: space.gutter, paddingBottom: space.md, borderRadius: radius.dialog },
    standing: { maxWidth: '100%' },
}));
