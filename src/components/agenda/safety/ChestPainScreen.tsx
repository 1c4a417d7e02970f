import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { concernAbout, stageOf } from 'domain/agenda/chestPain';
import { type DoseContext, recentClash } from 'domain/agenda/doseSafety';
import type { ChestPainAnswers, Occurrence } from 'domain/agenda/occurrence';
import { CallButton } from 'src/components/help/CallButton';
import { Button, Radios, Screen, Text, useCommand } from 'src/components/ui';
import { useShortWindow } from 'src/components/ui/useWindow';
import { useAnswerChestPain } from 'src/features/agenda/useOccurrenceWrites';
import { useClock } from 'src/features/agenda/useTravel';
import { clockTime } from 'src/features/agenda/words';

import { ChestPainStep } from './ChestPainStep';
import { ClashBanner } from './ClashBanner';
import { EpisodeWarning } from './EpisodeWarning';
import { useRetractionQuestion } from './useRetractionQuestion';

interface Props {
    use: Occurrence;
    context: DoseContext;
    onClose: () => void;
    onCorrect: () => void;
}

/** Opens once a short-acting nitrate is logged. Nothing has to be answered before the advice shows. */
export function ChestPainScreen({ use, context, onClose, onCorrect }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { now } = context;
    const clock = useClock(now);
    const saveAnswers = useAnswerChestPain();
    const mayRetract = useRetractionQuestion();
    const { atRest, gone } = use.chestPain ?? {};
    const answer = useCommand(async (answers: ChestPainAnswers) => {
        const retracts =
            (atRest === true && answers.atRest === false) ||
            (gone === false && answers.gone === true);
        if (await mayRetract(retracts)) await saveAnswers(use, answers);
    });

    const clash = recentClash([use], context);
    const stage = stageOf(use, now);
    const isOver = stage === 'gone' && !clash;
    // In a short window the footer scrolls out of sight, so the button comes first instead.
    const callLeads = useShortWindow() && !isOver;
    const concern = concernAbout(use, context);
    const warning = concern && <EpisodeWarning concern={concern} stage={stage} />;
    // The reply to a question goes below it, so that nothing moves under the finger.
    const isReply = concern === 'atRest' && !isOver;

    return (
        <Screen
            title={t('chestPain.title')}
            subtitle={t('chestPain.logged', {
                name: use.title,
                time: clockTime(use.dueAt, use.timeZone, clock),
            })}
            onBack={onClose}
            footer={
                <>
                    {isOver && <Button label={t('chestPain.done')} onPress={onClose} />}
                    {!callLeads && <CallButton kind={isOver ? 'secondary' : 'urgent'} />}
                </>
            }
        >
            {callLeads && <CallButton />}
            {clash ? (
                <ClashBanner pair={clash} />
            ) : (
                <>
                    {!isReply && warning}
                    <ChestPainStep
                        use={use}
                        now={now}
                        clock={clock}
                        mayWait={concern !== 'repeated'}
                        onAnswer={(value) => answer.run({ gone: value })}
                    />
                    <Radios
                        label={t('chestPain.atRest.question')}
                        value={atRest}
                        onChange={(value) => answer.run({ atRest: value })}
                        options={[true, false].map((value) => ({
                            value,
                            label: t(`chestPain.atRest.${value}`),
                        }))}
                    />
                    {isReply && warning}
                </>
            )}
            <Text variant="caption">{t('chestPain.unwatched')}</Text>
            <Button kind="link" label={t('chestPain.correct')} onPress={onCorrect} />
        </Screen>
    );
}
