import { HOUR } from 'domain/time/units';
import { localTime } from 'domain/time/zone';
import { i18n } from 'src/locales/i18n';
import type { Notice } from 'src/services/notifier/notifier';

/** Too short for last night's dose to come up beside this morning's. At night it would wake someone. */
const WORTH_TELLING = { byDay: 6 * HOUR, atNight: HOUR };
const DAYTIME = { from: '07:00', until: '22:00' };

interface Situation {
    /** The ids of the notices that are waiting or showing. */
    onDevice: string[];
    /** The patient had the app open, or was last told of a lost reminder, at this time. */
    seenUntil: string;
    now: Date;
    zone: string;
}

function dosesIn({ subject, confirmWith }: Notice): string[] {
    return subject.about === 'occurrences' && confirmWith !== 'done' ? subject.ids : [];
}

/**
 * A restart clears the reminders that are showing, and Android drops those that fell due while it
 * was off. This gives a notice for each open dose that has been left without one.
 */
export function lostNotices(
    wanted: Notice[],
    { onDevice, seenUntil, now, zone }: Situation,
): Notice[] {
    const time = localTime(now, zone);
    const isDay = time >= DAYTIME.from && time < DAYTIME.until;
    const oldest = now.getTime() - WORTH_TELLING[isDay ? 'byDay' : 'atNight'];
    const passed = wanted.filter(({ at }) => new Date(at) <= now);
    const covered = new Set(passed.filter(({ id }) => onDevice.includes(id)).flatMap(dosesIn));

    const lost: Notice[] = [];
    for (const notice of passed.reverse()) {
        const isRecent = notice.at > seenUntil && Date.parse(notice.at) >= oldest;
        if (!isRecent || dosesIn(notice).every((id) => covered.has(id))) continue;
        dosesIn(notice).forEach((id) => covered.add(id));
        // Without buttons, so that a late dose is seen with its advice before it is taken.
        const title = i18n.t('reminders:notice.lost', { title: notice.title });
        lost.push({ ...notice, title, confirmWith: null });
    }
    return lost;
}
