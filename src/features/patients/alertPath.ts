import type { Alert } from 'domain/patients/alert';
import type { Path } from 'src/features/navigation/path';

/** Where in the patient's folder an alert's record is. */
export function alertPath(alert: Alert): Path {
    switch (alert.kind) {
        case 'urgent-reading':
        case 'low-reading':
            return `/measurements/${alert.reading.kind}/${alert.recordId}`;
        case 'urgent-answer':
            return `/questionnaires/${alert.recordId}`;
        case 'training-symptoms':
        case 'training-above-zone':
            return `/training/sessions/${alert.recordId}`;
        case 'missed-doses':
            return `/agenda?date=${alert.date}`;
        case 'unread-messages':
            return '/messages';
        case 'medicine-deleted':
            return '/treatment';
        default:
            return `/medicines/${alert.medicineId}`;
    }
}
