import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { Row } from 'src/components/ui';
import { formatWhen, wordedFor } from 'src/features/agenda/words';

interface Props {
    occurrence: Occurrence;
    now: Date;
}

/** What the patient said: when it was done, or why it was skipped. */
export function OutcomeDetails({ occurrence, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { doneAt, timeZone, skipReason, note } = occurrence;
    const when = doneAt && formatWhen(doneAt, timeZone, now);
    const title = when
        ? t('dose.doneAt', { ...wordedFor([occurrence]), when })
        : skipReason && t(`skip.reasons.${skipReason}`);
    if (!title) return null;
    const icon = doneAt ? 'time-outline' : 'chatbox-outline';
    return <Row icon={icon} tone="neutral" title={title} detail={note ?? undefined} />;
}
