import type { MeasurementKind } from 'domain/measurements/readings';

import type { IconName } from '../ui';

export const KIND_ICONS: Record<MeasurementKind, IconName> = {
    weight: 'scale-outline',
    bp: 'speedometer-outline',
    hr: 'heart-outline',
    diet: 'nutrition-outline',
    exercise: 'footsteps-outline',
    smoking: 'logo-no-smoking',
    lab: 'flask-outline',
};
