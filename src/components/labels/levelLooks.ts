import type { InteractionLevel } from 'domain/labels/label';
import type { IconName, Tone } from 'src/components/ui';

export const LEVEL_LOOKS: Record<InteractionLevel | 'unchecked', { tone: Tone; icon: IconName }> = {
    avoid: { tone: 'urgent', icon: 'alert-circle' },
    caution: { tone: 'warning', icon: 'warning-outline' },
    mentioned: { tone: 'info', icon: 'document-text-outline' },
    expected: { tone: 'neutral', icon: 'link-outline' },
    unchecked: { tone: 'neutral', icon: 'help-circle-outline' },
};
