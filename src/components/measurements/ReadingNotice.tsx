import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reading } from 'domain/measurements/readings';
import { urgencyOf } from 'domain/measurements/urgency';
import { useSession } from 'src/context/account/AccountProvider';
import { useReadingWords } from 'src/features/measurements/useReadingWords';

import { CallButton } from '../help/CallButton';
import { Banner } from '../ui';

/** Tells the patient what to do about a very high or a low reading. It needs no connection. */
export function ReadingNotice({ reading }: { reading: Reading }): ReactNode {
    const { t } = useTranslation('measurements');
    const words = useReadingWords();
    const { user, clinic } = useSession();
    const urgency = urgencyOf(reading);
    if (!urgency || user.role !== 'patient') return null;

    const facts = { value: words.value(reading), number: clinic.emergencyNumber };
    return (
        <Banner
            tone={urgency === 'urgent' ? 'urgent' : 'warning'}
            title={t(`notice.${urgency}.title`)}
            message={t(`notice.${urgency}.message`, facts)}
        >
            {urgency === 'urgent' && <CallButton kind="pill" />}
        </Banner>
    );
}
