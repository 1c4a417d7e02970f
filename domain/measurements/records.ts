import { z } from 'zod';

import { id, instant } from 'domain/input/fields';
import { defineRecordType, type Stored } from 'domain/records/recordType';

import { measurementError } from './errors';
import { type MeasurementKind, readingValues } from './readings';

const ofKind = <Kind extends MeasurementKind>(kind: Kind) =>
    z.object({
        kind: z.literal(kind),
        values: readingValues[kind],
        /** For exercise, when it ended. */
        takenAt: instant,
        source: z.enum(['manual', 'monitor', 'healthStore']).default('manual'),
        /** The training session that recorded it. */
        sessionId: id.optional(),
    });

const measurementFields = z.discriminatedUnion(
    'kind',
    [
        ofKind('weight'),
        ofKind('bp'),
        ofKind('hr'),
        ofKind('diet'),
        ofKind('exercise'),
        ofKind('smoking'),
        ofKind('lab'),
    ],
    measurementError('kind'),
);

export type Measurement = Stored<z.output<typeof measurementFields>>;

export const measurementRecords = {
    measurements: defineRecordType({
        fields: measurementFields,
        writers: ['patient'],
        at: (measurement) => measurement.takenAt,
        groupKey: (measurement) => measurement.kind,
    }),
};
