import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { stageOf } from 'domain/agenda/chestPain';
import type { DoseContext } from 'domain/agenda/doseSafety';
import type { ChestPainAnswers, Occurrence } from 'domain/agenda/occurrence';
import { CallButton } from 'src/components/help/CallButton';
import { Button, Radios, Screen, Text, useCommand } from 'src/components/ui';
import { useAnswerChestPain } from 'src/features/agenda/useOccurrenceWrites';
import { useClock } from 'src/features/agenda/useTravel';
import { clockTime } from 'src/features/agenda/words';

import { ChestPainStep } from './ChestPainStep';
import { ClashBanner } from './ClashBanner';
import { EpisodeWarning } from './EpisodeWarning';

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
    const answer = useCommand((answers: ChestPainAnswers) => saveAnswers(use, answers));
    const isOver = stageOf(use, now) === 'gone';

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
                    <CallButton kind={isOver ? 'secondary' : 'urgent'} />
                </>
            }
        >
            <ClashBanner doses={[use]} context={context} />
            <EpisodeWarning use={use} context={context} />
            <ChestPainStep
                use={use}
                now={now}
                clock={clock}
                onAnswer={(gone) => answer.run({ gone })}
            />
            <Radios
                label={t('chestPain.atRest.question')}
                value={use.chestPain?.atRest}
                onChange={(atRest) => answer.run({ atRest })}
                options={[true, false].map((value) => ({
                    value,
                    label: t(`chestPain.atRest.${value}`),
                }))}
            />
            <Text variant="caption">{t('chestPain.unwatched')}</Text>
            <Button kind="link" label={t('chestPain.correct')} onPress={onCorrect} />
        </Screen>
    );
}
