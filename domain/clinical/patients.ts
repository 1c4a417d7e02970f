import type { AlertKind, Severity } from 'domain/patients/alert';
import type { Symptom } from 'domain/training/records';

/** Decides who comes first on the Patient List. */
export const ALERT_SEVERITY: Record<AlertKind, Severity> = {
    'urgent-reading': 'urgent',
    'urgent-answer': 'urgent',
    'low-reading': 'warning',
    'training-symptoms': 'warning',
    'training-above-zone': 'warning',
    'missed-doses': 'warning',
    'medicine-stopped': 'warning',
    'medicine-paused': 'warning',
    'medicine-changed': 'warning',
    'medicine-deleted': 'warning',
    'medicine-conflict': 'warning',
    'medicine-added': 'notice',
    'unread-messages': 'notice',
};

/** An added medicine that clashes with another. */
export const CLASH_SEVERITY: Severity = 'warning';

/** In training, any of these makes the alert urgent. */
export const URGENT_SYMPTOMS: readonly Symptom[] = ['chestPain'];
