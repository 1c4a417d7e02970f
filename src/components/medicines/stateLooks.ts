import type { MedicineState } from 'domain/medicines/schedule';
import type { IconName, Tone } from 'src/components/ui';

export const STATE_LOOKS: Record<MedicineState, { tone: Tone; icon: IconName }> = {
    upcoming: { tone: 'info', icon: 'calendar-outline' },
    taking: { tone: 'brand', icon: 'time-outline' },
    asNeeded: { tone: 'brand', icon: 'hand-left-outline' },
    paused: { tone: 'warning', icon: 'pause' },
    finished: { tone: 'neutral', icon: 'checkmark' },
    stopped: { tone: 'neutral', icon: 'stop' },
};
