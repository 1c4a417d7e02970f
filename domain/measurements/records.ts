import { z } from 'zod';

import { id, instant } from 'domain/input/fields';
import { defineRecordType, type Stored } from 'domain/records/recordType';

import { measurementError } from './errors';
import { confirmedValues, type MeasurementKind, readingValues } from './readings';

const ofKind = <Kind extends MeasurementKind>(kind: Kind) =>
    z.object({
        kind: z.literal(kind),
        values: readingValues[kind],
        outOfRange: z.literal(false).optional(),
        /** For exercise, when it ended. */
        takenAt: instant,
        source: z.enum(['manual', 'monitor', 'healthStore']).default('manual'),
        /** The training session that recorded it. */
        sessionId: id.optional(),
    });

/** A pressure or rate may be `outOfRange`, once the patient has said that it is real. */
const vitalSign = <Kind extends 'bp' | 'hr'>(kind: Kind) =>
    z.discriminatedUnion('outOfRange', [
        ofKind(kind),
        z.object({
            ...ofKind(kind).shape,
            values: confirmedValues[kind],
            outOfRange: z.literal(true),
        }),
    ]);

const measurementFields = z.discriminatedUnion(
    'kind',
    [
        ofKind('weight'),
        vitalSign('bp'),
        vitalSign('hr'),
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
