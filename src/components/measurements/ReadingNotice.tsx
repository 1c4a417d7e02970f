import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tones } from 'designs/colors';
import type { Reading } from 'domain/measurements/readings';
import { urgencyOf } from 'domain/measurements/urgency';
import { useSession } from 'src/context/account/AccountProvider';
import { useReadingWords } from 'src/features/measurements/useReadingWords';

import { CallButton } from '../help/CallButton';
import { Banner, Column, Text } from '../ui';

/** Tells the patient what to do about a very high or a low reading. It needs no connection. */
export function ReadingNotice({ reading }: { reading: Reading }): ReactNode {
    const { t } = useTranslation('measurements');
    const words = useReadingWords();
    const { user, clinic } = useSession();
    const urgency = urgencyOf(reading);
    if (!urgency || user.role !== 'patient') return null;

    const tone = urgency === 'urgent' ? 'urgent' : 'warning';
    const color = tones[tone].ink;
    return (
        <Banner tone={tone} title={t(`notice.${urgency}.title`)}>
            <Column>
                <Text variant="label" color={color}>
                    {words.value(reading)}
                </Text>
                {(['first', 'then'] as const).map((step) => (
                    <Text key={step} variant="caption" color={color}>
                        {t(`notice.${urgency}.${step}`, { number: clinic.emergencyNumber })}
                    </Text>
                ))}
                <CallButton kind="pill" />
            </Column>
        </Banner>
    );
}
