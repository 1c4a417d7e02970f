import type { InteractionLevel } from 'domain/labels/label';
import type { IconName, Tone } from 'src/components/ui';

/** No warning and no reassurance has the tone of what was not checked. */
export const LEVEL_LOOKS: Record<InteractionLevel | 'unchecked', { tone: Tone; icon: IconName }> = {
    avoid: { tone: 'urgent', icon: 'alert-circle' },
    caution: { tone: 'warning', icon: 'warning-outline' },
    mentioned: { tone: 'warning', icon: 'document-text-outline' },
    expected: { tone: 'neutral', icon: 'link-outline' },
    unchecked: { tone: 'info', icon: 'help-circle-outline' },
};
