import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TALK_ANSWERS, type TalkAnswer } from 'domain/training/records';
import { Button, Column, Icon, Text } from 'src/components/ui';
import { useTrainer } from 'src/features/training/useTrainer';
import { formatFacts } from 'src/locales/format';

import { LivePanel } from './LivePanel';
import { ZONE_LOOKS } from './zoneLooks';

interface Props {
    bpm: number | null;
    stopBpm: number;
    /** `due` while the question is waiting, and `null` when there is nothing to act on. */
    talkTest: TalkAnswer | 'due' | null;
}

const LOOKS = {
    sentences: { ...ZONE_LOOKS.below, icon: 'chatbubble-ellipses' },
    due: { ...ZONE_LOOKS.none, icon: 'chatbubble-ellipses' },
    words: ZONE_LOOKS.above,
    none: ZONE_LOOKS.above,
    atLimit: ZONE_LOOKS.above,
} as const;

/** For a heart whose rate is a poor guide: the talk test leads, and the rate is only a limit. */
export const EffortPanel = memo(function EffortPanel({ bpm, stopBpm, talkTest }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { send } = useTrainer();
    const state = bpm !== null && bpm >= stopBpm ? 'atLimit' : (talkTest ?? 'sentences');
    const { fill, ink, icon } = LOOKS[state];
    return (
        <LivePanel aria-label={t('talk.name')} fill={fill}>
            <Column gap="sm" align="center">
                <Icon name={icon} size="large" color={ink} />
                <Text variant="callout" color={ink} align="center">
                    {t(`talk.${state}.title`)}
                </Text>
                <Text color={ink} align="center">
                    {t(`talk.${state}.advice`)}
                </Text>
            </Column>
            {state === 'due' &&
                TALK_ANSWERS.map((answer) => (
                    <Button
                        key={answer}
                        kind="secondary"
                        label={t(`talk.${answer}.answer`)}
                        onPress={() => send({ type: 'talkTest', answer })}
                    />
                ))}
            <Text variant="strong" color={ink} align="center">
                {formatFacts(
                    bpm !== null && t('monitor.bpm', { bpm }),
                    t('talk.limit', { bpm: stopBpm }),
                )}
            </Text>
        </LivePanel>
    );
});
