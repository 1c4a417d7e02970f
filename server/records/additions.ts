import type { Version } from 'domain/records/recordType';
import type { RecordOf, TypeName } from 'domain/records/registry';

/** The app's own fields, of which a plain client of the API need not have heard. */
const ADDITIONS: { [Name in TypeName]?: (keyof RecordOf<Name>)[] } = {
    profiles: ['displayName', 'timeZone', 'restingLow', 'restingHigh', 'remindersNameMedicines'],
    medicines: ['reason'],
    tasks: ['timeZone', 'measurementKind', 'notes', 'earlier'],
    measurements: ['sessionId'],
    'training-sessions': [
        'activity',
        'phaseSeconds',
        'zone',
        'mainInZonePct',
        'secondsBelow',
        'secondsInZone',
        'secondsAbove',
        'effort',
        'symptoms',
        'note',
    ],
};

/** An edit that leaves them out must not move a patient to UTC, or erase a reported symptom. */
export function withExistingAdditions(
    type: TypeName,
    sent: object,
    existing: Version | undefined,
): object {
    const additions: string[] | undefined = ADDITIONS[type];
    if (!existing || !additions) return sent;
    const kept = Object.entries(existing).filter(([field]) => additions.includes(field));
    return { ...Object.fromEntries(kept), ...sent };
}
