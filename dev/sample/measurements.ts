import type { Reading } from 'domain/measurements/readings';
import type { Change } from 'domain/records/registry';
import { put } from 'domain/records/writes';
import { addDays, datesFrom } from 'domain/time/calendar';
import { instantAt } from 'domain/time/zone';

import { sampleChange, sampleId, type SamplePatient } from './samplePatient';

const DIET_NOTES = ['Lentil stew and fruit', '', 'Ate out, quite salty', '', 'Grilled fish', ''];

/** A test, its unit, and its result in hospital and once treatment has settled. */
const PANEL = [
    ['Potassium', 'mmol/L', 4.1, 4.5],
    ['HbA1c', '%', 6.1, 5.7],
    ['HDL cholesterol', 'mg/dL', 38, 44],
    ['LDL cholesterol', 'mg/dL', 142, 58],
] as const;

/** The readings of the `day`th day of a recovery, each with its time of day. */
function readingsOn(day: number, random: () => number): [string, Reading][] {
    const recovering = (start: number, end: number, wobble = 0, decimals = 0): number =>
        Number((end + (start - end) * 0.97 ** day + (random() - 0.5) * wobble).toFixed(decimals));
    const readings: [string, Reading][] = [];
    const every = (days: number, time: string, reading: Reading): void => {
        if (day % days === 0) readings.push([time, reading]);
    };

    const [systolic, diastolic] = [recovering(146, 124, 16), recovering(90, 77, 10)];
    const pulse = recovering(74, 62, 10);
    if (random() < 0.9) every(1, '07:30', { kind: 'bp', values: { systolic, diastolic, pulse } });
    every(2, '07:20', { kind: 'weight', values: { kg: recovering(86, 82, 0.8, 1) } });
    every(3, '18:00', { kind: 'hr', values: { bpm: recovering(76, 63, 9) } });

    const score = Math.min(5, recovering(3, 4, 2));
    const note = DIET_NOTES[Math.floor(random() * DIET_NOTES.length)] ?? '';
    every(2, '21:00', { kind: 'diet', values: { score, note } });
    const minutes = 5 * recovering(3, 7, 4);
    every(4, '17:30', { kind: 'exercise', values: { type: 'walking', minutes } });
    const cigarettes = Math.max(0, recovering(10, -1, 2));
    every(day < 90 ? 2 : 14, '21:05', { kind: 'smoking', values: { cigarettes } });

    PANEL.forEach(([test, unit, start, end], index) => {
        const value = recovering(start, end, end / 20, end < 10 ? 1 : 0);
        every(day < 90 ? 35 : 175, `09:0${index}`, { kind: 'lab', values: { test, unit, value } });
    });
    return readings;
}

export function sampleMeasurements(patient: SamplePatient): Change[] {
    const { today, days, zone, now, random } = patient;
    return datesFrom(addDays(today, -days), today).flatMap((date, day) =>
        readingsOn(day, random).flatMap(([time, reading]) => {
            const at = instantAt(date, time, zone);
            const id = sampleId(patient, 'reading', date, time);
            const write = put('measurements', id, { ...reading, takenAt: at.toISOString() });
            return at <= now ? [sampleChange(patient, write, at)] : [];
        }),
    );
}
