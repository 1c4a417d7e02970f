import type { Activity } from 'domain/training/fields';
import type { IconName } from 'src/components/ui';

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
    walk: 'walk-outline',
    cycle: 'bicycle-outline',
    strength: 'barbell-outline',
    class: 'people-outline',
    other: 'fitness-outline',
};
