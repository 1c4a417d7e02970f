import type { TypeName } from 'domain/records/registry';

import { flatAnswers, flatAssignments } from './assignments';
import type { FlatType } from './flatType';
import { flatMedicines } from './medicines';
import { flatOccurrences } from './occurrences';

/** A type that is not listed is read and written just as it is stored. */
export const FLAT_TYPES: Partial<Record<TypeName, FlatType>> = {
    medicines: flatMedicines,
    occurrences: flatOccurrences,
    assignments: flatAssignments,
    answers: flatAnswers,
    profiles: {
        basicFields: ['birthYear', 'eventDate', 'hrZoneLow', 'hrZoneHigh', 'units'],
        show: (_, profiles) => profiles.map((profile) => ({ ...profile, userId: profile.id })),
    },
    tasks: { basicFields: ['type', 'title', 'startAt', 'repeatRule', 'endDate', 'sourceId'] },
    measurements: {
        basicFields: ['kind', 'values', 'takenAt', 'source'],
        show: (_, readings) => readings.map((reading) => ({ ...reading, synced: true })),
    },
    supplies: { basicFields: ['count', 'countedAt'] },
    'training-plans': {
        basicFields: ['zoneLow', 'zoneHigh', 'phaseMinutes', 'activity', 'weekdays', 'time'],
    },
    'training-sessions': {
        basicFields: [
            'state',
            'startedAt',
            'endedAt',
            'samples',
            'avgBpm',
            'maxBpm',
            'timeInZonePct',
        ],
    },
};
