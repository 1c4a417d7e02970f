import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { Row } from 'src/components/ui';
import { useClock } from 'src/features/agenda/useTravel';
import { formatWhen, skipReasonWords, wordedFor } from 'src/features/agenda/words';
import { formatFacts } from 'src/locales/format';

interface Props {
    occurrence: Occurrence;
    now: Date;
}

/** What the patient said: when it was done, or why it was skipped. */
export function OutcomeDetails({ occurrence, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const clock = useClock(now);
    const { doneAt, timeZone, skipReason, note, chestPain = {} } = occurrence;
    const when = doneAt && formatWhen(doneAt, timeZone, now, clock);
    const title = when
        ? t('dose.doneAt', { ...wordedFor([occurrence]), when })
        : skipReason && skipReasonWords(skipReason, [occurrence]);
    if (!title) return null;
    const answers = (['atRest', 'gone'] as const).map((question) => {
        const answer = chestPain[question];
        return answer !== undefined && t(`chestPain.said.${question}.${answer}`);
    });
    const icon = doneAt ? 'time-outline' : 'chatbox-outline';
    return <Row icon={icon} tone="neutral" title={title} detail={formatFacts(...answers, note)} />;
}
