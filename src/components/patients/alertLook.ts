import type { Alert, AlertKind } from 'domain/patients/alert';
import type { Severity } from 'domain/safety/detection';
import type { IconName, Tone } from 'src/components/ui';

const TONES: Record<Severity, Tone> = { urgent: 'urgent', warning: 'warning', notice: 'info' };

const ICONS: Record<AlertKind, IconName> = {
    'urgent-reading': 'alert-circle',
    'urgent-answer': 'alert-circle',
    'questionnaire-answered': 'clipboard-outline',
    'high-reading': 'trending-up',
    'weight-gain': 'scale-outline',
    'high-average-pressure': 'trending-up',
    'fast-at-rest': 'trending-up',
    'smoking-again': 'flame-outline',
    'nitrate-used': 'pulse-outline',
    'nitrate-clash': 'alert-circle',
    'low-reading': 'trending-down',
    'training-symptoms': 'walk-outline',
    'training-above-zone': 'trending-up',
    'training-episode': 'pulse-outline',
    'training-effort': 'walk-outline',
    'training-caution': 'walk-outline',
    'training-idle': 'walk-outline',
    'training-own-zone': 'heart-outline',
    'training-zone-review': 'heart-outline',
    'missed-doses': 'time-outline',
    'other-amount': 'swap-horizontal',
    'medicine-stopped': 'stop-circle-outline',
    'medicine-paused': 'pause-circle-outline',
    'medicine-resumed': 'play-circle-outline',
    'medicine-changed': 'create-outline',
    'medicine-deleted': 'trash-outline',
    'medicine-conflict': 'warning-outline',
    'medicine-added': 'medkit-outline',
    'unread-messages': 'chatbubble-outline',
};

export function lookOf({ kind, severity }: Alert): { tone: Tone; icon: IconName } {
    return { tone: TONES[severity], icon: ICONS[kind] };
}
