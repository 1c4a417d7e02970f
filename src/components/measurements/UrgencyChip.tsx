import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Measurement } from 'domain/measurements/records';
import { urgencyOf } from 'domain/measurements/urgency';

import { Chip } from '../ui';

const LOOKS = {
    urgent: { tone: 'urgent', icon: 'alert-circle' },
    low: { tone: 'warning', icon: 'arrow-down' },
} as const;

export function UrgencyChip({ reading }: { reading: Measurement }): ReactNode {
    const { t } = useTranslation('measurements');
    const urgency = urgencyOf(reading);
    return urgency && <Chip {...LOOKS[urgency]} label={t(`flag.${urgency}`)} />;
}
