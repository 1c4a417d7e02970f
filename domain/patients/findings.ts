import { ALERT_SEVERITY, CLASH_SEVERITY, URGENT_SYMPTOMS } from 'domain/clinical/patients';
import type { Reading } from 'domain/measurements/readings';
import { urgencyOf } from 'domain/measurements/urgency';
import { changeKind } from 'domain/medicines/changes';
import type { Period } from 'domain/medicines/plan';
import type { Medicine } from 'domain/medicines/records';
import { outcomeOf } from 'domain/questionnaires/outcome';
import type { Entry } from 'domain/records/registry';
import { sessionConcerns } from 'domain/training/concerns';

import type { Finding, MedicineFinding, Severity } from './alert';

/** What a record says by itself. Nearly all say nothing. */
export function findingsIn({ type, record }: Entry): Finding[] {
    switch (type) {
        case 'measurements': {
            const urgency = urgencyOf(record);
            const reading = { kind: record.kind, values: record.values } as Reading;
            return urgency ? [{ kind: `${urgency}-reading`, reading }] : [];
        }
        case 'answers': {
            const { concern, title } = outcomeOf(record);
            return concern ? [{ kind: 'urgent-answer', title }] : [];
        }
        case 'training-sessions':
            return sessionConcerns(record);
        default:
            return [];
    }
}

export function isPrescribed({ createdBy, patientId }: Medicine): boolean {
    return createdBy !== patientId;
}

function patientsDoing(
    medicine: Medicine,
    { change }: Period,
    clashesWith: string[],
): MedicineFinding[] {
    if (change.createdBy !== medicine.patientId) return [];
    const named = { medicineId: medicine.id, name: medicine.name };
    const kind = changeKind(change);
    switch (kind) {
        case 'added':
        case 'restarted':
            return [{ kind: 'medicine-added', ...named, clashesWith }];
        case 'stopped':
        case 'paused':
            return [{ kind: `medicine-${kind}`, ...named }];
        // A smaller dose or an earlier end date can amount to a stop.
        case 'changed':
            return isPrescribed(medicine) ? [{ kind: 'medicine-changed', ...named }] : [];
        default:
            return [];
    }
}

/** What one change to a medicine says. `clashesWith` names the medicines that it interacts with. */
export function findingsInPeriod(
    medicine: Medicine,
    period: Period,
    clashesWith: string[],
): MedicineFinding[] {
    const findings = patientsDoing(medicine, period, clashesWith);
    if (!period.conflict) return findings;
    return [
        ...findings,
        { kind: 'medicine-conflict', medicineId: medicine.id, name: medicine.name },
    ];
}

export function severityOf(finding: Finding): Severity {
    if (finding.kind === 'medicine-added' && finding.clashesWith.length) return CLASH_SEVERITY;
    const symptoms = finding.kind === 'training-symptoms' ? finding.symptoms : [];
    if (symptoms.some((symptom) => URGENT_SYMPTOMS.includes(symptom))) return 'urgent';
    return ALERT_SEVERITY[finding.kind];
}
