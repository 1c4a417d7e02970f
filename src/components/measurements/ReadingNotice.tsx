import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tones } from 'designs/colors';
import type { Reading } from 'domain/measurements/readings';
import { readingConcern, type ReadingFlag } from 'domain/safety/readings';
import { useSession } from 'src/context/account/AccountProvider';
import { useReadingWords } from 'src/features/measurements/useReadingWords';

import { CallButton, CallClinicButton } from '../help/CallButton';
import { Banner, Column, Text } from '../ui';

const ADVICE = {
    highPressure: 'high',
    fastPulse: 'high',
    lowPressure: 'low',
    slowPulse: 'low',
    highPotassium: 'lab',
    lowPotassium: 'lab',
    highGlucose: 'lab',
    lowEgfr: 'lab',
    highInr: 'bleeding',
    lowGlucose: 'sugar',
} as const satisfies Record<ReadingFlag, string>;

/** Tells the patient what to do about a figure that is too high or low. It needs no connection. */
export function ReadingNotice({ reading }: { reading: Reading }): ReactNode {
    const { t } = useTranslation('measurements');
    const words = useReadingWords();
    const { user, clinic } = useSession();
    const concern = readingConcern(reading);
    if (!concern || user.role !== 'patient') return null;

    const { severity, flags } = concern;
    const color = tones[severity].ink;
    const advice = ADVICE[flags[0]];
    const steps = [
        t(`notice.first.${advice}`, { number: clinic.emergencyNumber }),
        t(`notice.then.${severity === 'warning' && advice === 'low' ? 'again' : severity}`),
    ];
    return (
        <Banner
            tone={severity}
            title={t(`notice.title.${severity}`, { concern: words.concern(concern) })}
        >
            <Column>
                <Text variant="label" color={color}>
                    {words.value(reading)}
                </Text>
                {steps.map((step) => (
                    <Text key={step} variant="caption" color={color}>
                        {step}
                    </Text>
                ))}
                <CallButton kind="pill" />
                <CallClinicButton />
            </Column>
        </Banner>
    );
}
