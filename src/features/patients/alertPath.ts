import type { Alert } from 'domain/patients/alert';
import type { FolderPath } from 'src/features/navigation/path';

/** Where in the patient's folder an alert's record is, unless it has been deleted. */
export function alertPath(alert: Alert): FolderPath | undefined {
    if (alert.retracted === 'deleted') return undefined;
    switch (alert.kind) {
        case 'urgent-reading':
        case 'high-reading':
        case 'low-reading':
            return `/measurements/${alert.reading.kind}/${alert.recordId}`;
        case 'weight-gain':
            return '/measurements/weight';
        case 'high-average-pressure':
            return '/measurements/bp';
        case 'fast-at-rest':
            return '/health';
        case 'smoking-again':
            return '/measurements/smoking';
        case 'urgent-answer':
        case 'questionnaire-answered':
            return `/questionnaires/${alert.recordId}`;
        case 'training-idle':
        case 'training-own-zone':
        case 'training-zone-review':
            return '/training';
        case 'training-episode':
        case 'training-symptoms':
        case 'training-above-zone':
        case 'training-effort':
        case 'training-caution':
            return `/training/sessions/${alert.recordId}`;
        case 'unread-messages':
            return '/messages';
        case 'medicine-deleted':
            // One that was deleted before its schedule was kept has no page.
            return alert.before && `/medicines/${alert.medicineId}`;
        default:
            return `/medicines/${alert.medicineId}`;
    }
}
