import { z } from 'zod';

import { id, instant } from 'domain/input/fields';
import type { Message } from 'domain/messages/records';
import { SEVERITIES, type Severity } from 'domain/safety/detection';
import { daysBetween } from 'domain/time/calendar';

import { type Alert, UNREAD_MESSAGES } from './alert';

export interface ListedPatient {
    id: string;
    displayName: string;
    /** Both are `null` until the patient has finished onboarding. */
    birthYear: number | null;
    week: number | null;
    lastSyncAt: string | null;
    /** The care team has changed something that no device of the patient's has fetched. */
    changeUndelivered: boolean;
    /** The patient's app is too old to sync. */
    appOutdated: boolean;
    /** Gravest first. The list holds one of each kind; a patient's overview holds the rest too. */
    alerts: Alert[];
    /** How many alerts of each severity the professional who asked has yet to review. */
    waiting: Record<Severity, number>;
}

export interface PatientOverview extends ListedPatient {
    /** Those that the professional who asked reviewed last. */
    reviewed: Alert[];
}

/** The most patients that one request for some of the list may name. */
export const MOST_NAMED = 50;

export interface InboxThread {
    patientId: string;
    displayName: string;
    birthYear: number | null;
    lastMessage: Pick<Message, 'senderId' | 'body' | 'sentAt'>;
    unread: number;
}

/** Names the alerts as they were seen, so that one raised meanwhile is not reviewed with them. */
export const reviewRequest = z.object({
    alerts: z
        .array(
            z.object({
                id: z.union([id, z.literal(UNREAD_MESSAGES)]),
                at: instant,
                revision: z.int32().optional(),
            }),
        )
        .min(1)
        .max(1000),
    /** `false` takes a review back. */
    reviewed: z.boolean().default(true),
});

export type ReviewRequest = z.output<typeof reviewRequest>;

const byName = new Intl.Collator('en', { numeric: true });

/** Most urgent alerts first, then most warnings, then most notices, then by name. */
export function inCallingOrder(patients: ListedPatient[]): ListedPatient[] {
    return [...patients].sort((a, b) => {
        const deciding = SEVERITIES.find((severity) => a.waiting[severity] !== b.waiting[severity]);
        return deciding
            ? b.waiting[deciding] - a.waiting[deciding]
            : byName.compare(a.displayName, b.displayName) || (a.id < b.id ? -1 : 1);
    });
}

/** The list after some of it was read again. A patient who was asked for and not given has left. */
export function withRenewed(
    list: ListedPatient[],
    askedFor: string[],
    renewed: ListedPatient[],
): ListedPatient[] {
    return inCallingOrder([...list.filter(({ id }) => !askedFor.includes(id)), ...renewed]);
}

/** The week of the heart event is week 1. */
export function recoveryWeek(eventDate: string, today: string): number {
    return Math.max(1, Math.floor(daysBetween(eventDate, today) / 7) + 1);
}

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    ħ: 'h',
    ı: 'i',
    ŧ: 't',
    ŋ: 'n',
    æ: 'ae',
    œ: 'oe',
    ß: 'ss',
    þ: 'th',
};

const plain = (words: string): string =>
    words
        .toLowerCase()
        .normalize('NFKD')
        .replace(/[\u0300-\u036f'’]/g, '')
        .replace(/[^a-z]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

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
