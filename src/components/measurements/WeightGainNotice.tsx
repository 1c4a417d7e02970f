import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Measurement } from 'domain/measurements/records';
import { useSession } from 'src/context/account/AccountProvider';
import { useWeightGain } from 'src/features/measurements/useWeightGain';
import { formatNumber } from 'src/locales/format';

import { CallClinicButton } from '../help/CallButton';
import { Banner } from '../ui';

export function WeightGainNotice({ reading }: { reading: Measurement }): ReactNode {
    const { t } = useTranslation('measurements');
    const { user, clinic } = useSession();
    const gain = useWeightGain(reading);
    if (!gain || user.role !== 'patient') return null;

    const figures = { kg: formatNumber(gain.gainKg, 2), count: Math.max(gain.days, 1) };
    return (
        <Banner
            tone="warning"
            title={t('weightGain.title', figures)}
            message={t('weightGain.message', { number: clinic.emergencyNumber })}
        >
            <CallClinicButton />
        </Banner>
    );
}
