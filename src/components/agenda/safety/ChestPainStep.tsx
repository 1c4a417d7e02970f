import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { checkTimeOf, stageOf } from 'domain/agenda/chestPain';
import type { Occurrence } from 'domain/agenda/occurrence';
import { NITRATE_WORKS_WITHIN } from 'domain/clinical/safety';
import { CallButton } from 'src/components/help/CallButton';
import { Banner, Button, Card, Column, Text } from 'src/components/ui';
import { useShortWindow } from 'src/components/ui/useWindow';
import { type Clock, clockTime } from 'src/features/agenda/words';
import { formatDuration } from 'src/locales/format';

interface Props {
    use: Occurrence;
    now: Date;
    clock: Clock;
    /** False after a second use, when the advice to wait no longer holds. */
    mayWait: boolean;
    onAnswer: (gone: boolean) => void;
}

/** The one thing to do at this point after using a nitrate. */
export function ChestPainStep({ use, now, clock, mayWait, onAnswer }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const isShort = useShortWindow();
    const stage = stageOf(use, now);
    const { title, message } = t(`chestPain.${stage}`, {
        returnObjects: true,
        span: formatDuration(NITRATE_WORKS_WITHIN),
        // Nobody in pain should have two clocks to think about.
        time: clockTime(checkTimeOf(use), clock.zone),
    });

    if (stage === 'gone' || stage === 'notGone') {
        const gone = stage === 'gone';
        return (
            <Column gap="none">
                <Banner tone={gone ? 'success' : 'urgent'} title={title} message={message}>
                    {/* In a short window, the screen's own button has scrolled away by now. */}
                    {!gone && isShort && <CallButton kind="pill" />}
                </Banner>
                <Button
                    kind="link"
                    label={t(`chestPain.takeBack.${stage}`)}
                    onPress={() => onAnswer(!gone)}
                />
            </Column>
        );
    }
    return (
        <Card>
            <Text variant="heading" aria-live="assertive">
                {title}
            </Text>
            {(mayWait || stage === 'asking') && <Text color="ink">{message}</Text>}
            {stage === 'asking' && (
                <Button
                    kind="secondary"
                    label={t('chestPain.answers.no')}
                    onPress={() => onAnswer(false)}
                />
            )}
            <Button
                kind="secondary"
                label={t(
                    stage === 'asking' ? 'chestPain.answers.yes' : 'chestPain.answers.already',
                )}
                onPress={() => onAnswer(true)}
            />
        </Card>
    );
}
