import type { Finding } from 'domain/patients/alert';
import type { Assessment } from 'domain/patients/reconcile';
import type { RecordOf, TypeName } from 'domain/records/registry';
import type { Detection } from 'domain/safety/detection';
import type { LockedFolder, StoredChange } from 'server/records/folder';

/** Reads what one family of the pure rules in `domain/safety` needs, and runs them. */
export interface RuleFamily {
    /** Runs with every write, so it must make no query for changes that do not concern it. */
    afterChanges(
        folder: LockedFolder,
        changes: StoredChange[],
    ): Promise<Assessment[]> | Assessment[];
    /** Runs at least once a day, and soon after a dose is missed. */
    byClock?(folder: LockedFolder): Promise<Assessment[]>;
}

/** What a change holds and what it replaced, if it is of this type. Tombstones are left out. */
export function versionsIn<Name extends TypeName>(
    change: StoredChange,
    type: Name,
): RecordOf<Name>[] {
    if (change.type !== type) return [];
    return [change.record, change.existing].filter(
        (one) => one && !one.deleted,
    ) as RecordOf<Name>[];
}

/** For a rule that judges each record by itself. */
export function assessRecords<Name extends TypeName>(
    changes: StoredChange[],
    type: Name,
    detect: (record: RecordOf<Name>) => Detection<Finding>[],
): Assessment[] {
    return changes.flatMap((change) => {
        const found = versionsIn(change, type).map(detect);
        if (!found.flat().length) return [];
        const { id, deleted, updatedAt } = change.record;
        const detections = (deleted ? [] : (found[0] ?? [])).map((detection) => ({
            ...detection,
            // A clock that runs fast must not keep an alert at the top.
            at: detection.at < updatedAt ? detection.at : updatedAt,
        }));
        return [{ topic: id, detections, deleted }];
    });
}

interface History {
    topic: string;
    /** The times of the records that have changed. */
    changedAt: string[];
    /** How far the rule looks back, and the longest gap within one alert. In milliseconds. */
    reach: number;
    /** Reads the records from this instant on, and runs the rule. */
    assess: (from: string) => Promise<Omit<Assessment, 'topic' | 'since'>>;
}

const EARLIEST = `SELECT min(since) FROM alerts WHERE patient_id = $1 AND topic = $2 AND at >= $3`;

/**
 * For a rule that looks back over days. It judges again all that a change can have touched, from the
 * start of any alert that was then under way, so the order in which records arrive does not matter.
 */
export async function assessHistory(
    { database, patientId }: LockedFolder,
    { topic, changedAt, reach, assess }: History,
): Promise<Assessment[]> {
    async function assessSince(start: number): Promise<Assessment[]> {
        const since = new Date(start).toISOString();
        const [{ rows }, assessed] = await Promise.all([
            database.$client.query<{ min: Date | null }>({
                name: 'earliest_alert',
                text: EARLIEST,
                values: [patientId, topic, since],
            }),
            // An alert depends on the one before it, and that one on what went before it.
            assess(new Date(start - 2 * reach).toISOString()),
        ]);
        const underWay = rows[0]?.min;
        if (underWay && +underWay < start) return assessSince(+underWay);
        const detections = assessed.detections.filter(({ at }) => at >= since);
        return underWay || detections.length ? [{ ...assessed, topic, since, detections }] : [];
    }
    const [earliest] = changedAt.toSorted();
    return earliest ? assessSince(Date.parse(earliest) - reach) : [];
}
