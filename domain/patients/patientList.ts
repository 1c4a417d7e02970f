import { z } from 'zod';

import { id, instant } from 'domain/input/fields';
import type { Message } from 'domain/messages/records';
import { daysBetween } from 'domain/time/calendar';

import { type Alert, SEVERITIES } from './alert';

export interface ListedPatient {
    id: string;
    displayName: string;
    /** Both are `null` until the patient has finished onboarding. */
    birthYear: number | null;
    week: number | null;
    lastSyncAt: string | null;
    /** The care team has changed something that no device of the patient's has fetched. */
    changeUndelivered: boolean;
    /** Gravest first. The list holds one of each kind; a patient's overview holds the rest too. */
    alerts: Alert[];
}

export interface InboxThread {
    patientId: string;
    displayName: string;
    lastMessage: Pick<Message, 'senderId' | 'body' | 'sentAt'>;
    unread: number;
}

/** Names the alerts as they were seen, so that one raised meanwhile is not reviewed with them. */
export const reviewRequest = z.object({
    alerts: z
        .array(
            z.object({
                id: z.union([id, z.enum(['missed-doses', 'unread-messages'])]),
                at: instant,
            }),
        )
        .min(1)
        .max(1000),
    /** `false` takes a review back. */
    reviewed: z.boolean().default(true),
});

export type ReviewRequest = z.output<typeof reviewRequest>;

const byName = new Intl.Collator('en', { numeric: true });

function loadOf({ alerts }: ListedPatient): number[] {
    return SEVERITIES.map((severity) =>
        alerts.reduce((sum, alert) => (alert.severity === severity ? sum + alert.count : sum), 0),
    );
}

/** Most urgent alerts first, then most warnings, then most notices, then by name. */
export function inCallingOrder(patients: ListedPatient[]): ListedPatient[] {
    return patients
        .map((patient) => ({ patient, load: loadOf(patient) }))
        .sort(
            (a, b) =>
                b.load.map((count, rank) => count - (a.load[rank] ?? 0)).find(Boolean) ??
                byName.compare(a.patient.displayName, b.patient.displayName),
        )
        .map(({ patient }) => patient);
}

/** The week of the heart event is week 1. */
export function recoveryWeek(eventDate: string, today: string): number {
    return Math.max(1, Math.floor(daysBetween(eventDate, today) / 7) + 1);
}

const plain = (words: string): string =>
    words
        .normalize('NFD')
        .replace(/[\u0300-\u036f'’]/g, '')
        .toLowerCase();

/** Finds "José O’Neill" by "oneill, jose": any order, case or accents. */
export function withName<Named extends { displayName: string }>(
    people: Named[],
    search: string,
): Named[] {
    const words = plain(search).split(/[\s,.-]+/);
    return people.filter(({ displayName }) => {
        const name = plain(displayName);
        return words.every((word) => name.includes(word));
    });
}
