import type { MeasurementKind } from 'domain/measurements/readings';
import { detectInReading } from 'domain/patients/findings';
import { readingTrends } from 'domain/safety/readingTrends';
import { DAY } from 'domain/time/units';
import { readRecords, readPatientZone } from 'server/records/readRecords';

import { assessHistory, assessRecords, type RuleFamily, versionsIn } from './family';

/** The rules count a patient's calendar days, so each reach has a day to spare. */
const TRENDS: { topic: string; kinds: MeasurementKind[]; reach: number }[] = [
    { topic: 'weight', kinds: ['weight'], reach: 5 * DAY },
    { topic: 'pressure-and-pulse', kinds: ['bp', 'hr'], reach: 9 * DAY },
    // Someone who has given up may go months without logging it.
    { topic: 'smoking', kinds: ['smoking'], reach: 122 * DAY },
];

export const readingRules: RuleFamily = {
    async afterChanges(folder, changes) {
        const readings = changes.flatMap((change) => versionsIn(change, 'measurements'));
        const trends = TRENDS.map(({ kinds, ...trend }) =>
            assessHistory(folder, {
                ...trend,
                changedAt: readings
                    .filter(({ kind }) => kinds.includes(kind))
                    .map(({ takenAt }) => takenAt),
                async assess(from) {
                    const [series, zone] = await Promise.all([
                        readRecords(folder, 'measurements', { groupKeys: kinds, from }),
                        readPatientZone(folder),
                    ]);
                    return { detections: readingTrends(series, zone) };
                },
            }),
        );
        return [
            assessRecords(changes, 'measurements', detectInReading),
            ...(await Promise.all(trends)),
        ].flat();
    },
};
