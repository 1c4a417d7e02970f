import type { Change } from 'domain/records/registry';
import { put } from 'domain/records/writes';
import { addDays } from 'domain/time/calendar';
import { HOUR } from 'domain/time/units';
import { instantAt } from 'domain/time/zone';

import { sampleChange, sampleId, type SamplePatient } from './samplePatient';

/** What the patient asks, and what the professional answers. */
const EXCHANGES = [
    [
        'I walked to the market and back without stopping today.',
        'That is real progress. Keep to a pace at which you can still talk.',
    ],
    [
        'I bruise more easily than I used to. Is that the new tablets?',
        'It can be. Please keep taking them, and I will call you this afternoon to talk it through.',
    ],
    [
        'What should I bring to my next appointment?',
        'Your medicine boxes and comfortable shoes. I can already see your readings here.',
    ],
    [
        'When is the best time to take my blood pressure?',
        'In the morning before your tablets, after sitting quietly for five minutes.',
    ],
];

const DAYS_APART = 9;

function exchange(patient: SamplePatient, date: string, lines: string[]): Change[] {
    const { patientId, professionalId, zone } = patient;
    return lines.map((body, turn) => {
        const at = instantAt(date, turn ? '12:05' : '10:20', zone);
        const senderId = turn ? professionalId : patientId;
        const message = put('messages', sampleId(patient, 'message', date, turn), {
            threadPatientId: patientId,
            senderId,
            recipientId: turn ? patientId : professionalId,
            body,
            sentAt: at.toISOString(),
            readAt: new Date(at.getTime() + HOUR).toISOString(),
        });
        return sampleChange(patient, message, at, senderId);
    });
}

/** A question and its answer every nine days, all of them read. */
export function sampleMessages(patient: SamplePatient): Change[] {
    const changes = [];
    for (let ago = 2, count = 0; ago <= patient.days; ago += DAYS_APART, count += 1) {
        const lines = EXCHANGES[count % EXCHANGES.length] ?? [];
        changes.unshift(...exchange(patient, addDays(patient.today, -ago), lines));
    }
    return changes;
}
