import type { Occurrence } from 'domain/agenda/occurrence';
import type { Status } from 'domain/agenda/status';
import type { IconName, Tone } from 'src/components/ui';

export const STATUS_LOOKS: Record<Status, { tone: Tone; icon: IconName }> = {
    scheduled: { tone: 'neutral', icon: 'time-outline' },
    due: { tone: 'brand', icon: 'notifications-outline' },
    missed: { tone: 'warning', icon: 'alert-circle-outline' },
    done: { tone: 'success', icon: 'checkmark' },
    late: { tone: 'info', icon: 'checkmark' },
    skipped: { tone: 'neutral', icon: 'remove-circle-outline' },
    withdrawn: { tone: 'neutral', icon: 'stop-circle-outline' },
};

export const TYPE_ICONS: Record<Occurrence['type'], IconName> = {
    dose: 'medkit-outline',
    measurement: 'speedometer-outline',
    training: 'walk-outline',
    check: 'clipboard-outline',
    appointment: 'people-outline',
    other: 'flag-outline',
};
