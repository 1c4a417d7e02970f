import type { ColorName } from 'designs/colors';
import type { ZoneStanding } from 'domain/training/zone';
import type { IconName } from 'src/components/ui';

export const ZONE_LOOKS: Record<
    ZoneStanding | 'none',
    { fill: ColorName; ink: ColorName; icon: IconName }
> = {
    below: { fill: 'zoneBelow', ink: 'onZoneBelow', icon: 'leaf' },
    in: { fill: 'zoneIn', ink: 'onZoneIn', icon: 'checkmark-circle' },
    above: { fill: 'zoneAbove', ink: 'onZoneAbove', icon: 'warning' },
    none: { fill: 'card', ink: 'body', icon: 'heart-outline' },
};
