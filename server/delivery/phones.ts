import { DAY } from 'domain/time/units';

/** A phone of the patient's. It rings by the plan that it last had, also with the app closed. */
export interface Phone {
    id: string;
    signInId: string;
    /** Its reminders follow every change up to this stamp. */
    plannedUntil: number;
    outdated: boolean;
    seenAt: string;
}

/** What one request shows about the patient's device that sent it. */
export interface DeviceReport {
    signInId: string;
    /** A browser and a plain API client have none. */
    phoneId?: string;
    /** It has acted on every change up to this stamp. 0 says nothing new. */
    reached: number;
    outdated: boolean;
}

/** How far the care team's changes have got. */
export interface Delivered {
    phones: Phone[];
    pulledUntil: number;
    appOutdated: boolean;
}

/** By then a phone has used up the reminders that it had set. */
const SILENT_UNTIL_UNUSED = 31 * DAY;

/** A phone that stays silent this long while another is in use has been replaced. */
const SILENT_UNTIL_REPLACED = 7 * DAY;

const MOST_PHONES = 10;

/** A change is delivered once each phone in use has it. Without a phone, any device will do. */
export function deliveredAfter(before: Delivered, report: DeviceReport, now: Date): Delivered {
    const { signInId, phoneId, reached, outdated } = report;
    const sender = before.phones.find(({ id }) => id === phoneId);
    const longestSilence = phoneId ? SILENT_UNTIL_REPLACED : SILENT_UNTIL_UNUSED;
    const phones = before.phones.filter(
        (phone) =>
            phone !== sender &&
            phone.signInId !== signInId &&
            now.getTime() - Date.parse(phone.seenAt) < longestSilence,
    );
    if (phoneId) {
        const plannedUntil = Math.max(sender?.plannedUntil ?? 0, reached);
        phones.push({ id: phoneId, signInId, plannedUntil, outdated, seenAt: now.toISOString() });
    }
    const everywhere = phones.length ? Math.min(...phones.map((one) => one.plannedUntil)) : reached;
    return {
        phones: phones.slice(-MOST_PHONES),
        pulledUntil: Math.max(before.pulledUntil, everywhere),
        appOutdated: outdated || phones.some((phone) => phone.outdated),
    };
}
