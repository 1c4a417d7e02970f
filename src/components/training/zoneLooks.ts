import type { ColorName } from 'designs/colors';
import type { EpisodeKind } from 'domain/training/records';
import type { ZoneStanding } from 'domain/training/zone';
import type { IconName } from 'src/components/ui';

export interface Look {
    fill: ColorName;
    ink: ColorName;
    icon: IconName;
}

export const ZONE_LOOKS: Record<ZoneStanding | 'none', Look> = {
    below: { fill: 'zoneBelow', ink: 'onZoneBelow', icon: 'leaf' },
    in: { fill: 'zoneIn', ink: 'onZoneIn', icon: 'checkmark-circle' },
    above: { fill: 'zoneAbove', ink: 'onZoneAbove', icon: 'warning' },
    none: { fill: 'card', ink: 'body', icon: 'heart-outline' },
};

const URGENT: Look = { fill: 'urgent', ink: 'onUrgent', icon: 'hand-left' };

export const EPISODE_LOOKS: Record<EpisodeKind, Look> = {
    fast: { ...ZONE_LOOKS.above, icon: 'hand-left' },
    'very-fast': URGENT,
    slow: URGENT,
};
