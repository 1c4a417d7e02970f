import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Inline, Text } from 'src/components/ui';
import { useAnnouncement } from 'src/components/ui/useAnnouncement';

import { LivePanel } from './LivePanel';
import type { Look } from './zoneLooks';

interface Props {
    title: string;
    advice: string;
    look: Look;
    bpm: number | null;
    /** A button to call someone. */
    children: ReactNode;
}

/** What to do, in the place where the heart rate usually is. */
export function WarningPanel({ title, advice, look, bpm, children }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { fill, ink, icon } = look;
    useAnnouncement(title);
    return (
        <LivePanel aria-label={t('live.heartRate')} fill={fill}>
            <Column role="alert" gap="sm" align="center">
                <Icon name={icon} size="large" color={ink} />
                <Text variant="callout" color={ink} align="center">
                    {title}
                </Text>
                <Text variant="strong" color={ink} align="center">
                    {advice}
                </Text>
            </Column>
            {children ? <Inline justify="center">{children}</Inline> : null}
            {bpm !== null && (
                <Text variant="figure" color={ink} align="center">
                    {t('episode.now', { bpm })}
                </Text>
            )}
        </LivePanel>
    );
}
