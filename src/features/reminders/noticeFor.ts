import type { Occurrence } from 'domain/agenda/occurrence';
import { isDrug } from 'domain/agenda/status';
import type { Reminder, SharedReminder } from 'domain/reminders/plan';
import {
    type Clock,
    clockTime,
    formatWhen,
    occurrenceTitle,
    wordedFor,
} from 'src/features/agenda/words';
import { formatList } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';
import type { Notice } from 'src/services/notifier/notifier';

const t = i18n.getFixedT(null, 'reminders');

function counted(occurrences: Occurrence[]): string[] {
    const doses = occurrences.filter(isDrug).length;
    const counts = { doses, tasks: occurrences.length - doses };
    return (['doses', 'tasks'] as const)
        .filter((kind) => counts[kind] > 0)
        .map((kind) => t(`notice.${kind}`, { count: counts[kind] }));
}

type Content = Omit<Notice, 'id' | 'at'>;

function sharedContent(
    { kind, occurrences, justTaken }: SharedReminder,
    named: boolean,
    clock: Clock,
): Content {
    const [{ date, dueAt, timeZone }] = occurrences;
    const subject = { about: 'occurrences' as const, date, ids: occurrences.map(({ id }) => id) };
    const what = formatList(named ? occurrences.map(occurrenceTitle) : counted(occurrences));
    // Where there is something to read first, the notification has no Taken button.
    if (kind === 'overdue') {
        const words = { title: t('notice.overdue'), body: t('notice.overdueBody', { what }) };
        return { ...words, confirmWith: null, subject };
    }
    const [last] = justTaken;
    if (last?.doneAt) {
        const taken = {
            what: formatList(named ? justTaken.map(occurrenceTitle) : counted(justTaken)),
            when: formatWhen(last.doneAt, timeZone, new Date(dueAt), clock),
        };
        const words = { title: t('notice.justTaken'), body: t('notice.justTakenBody', taken) };
        return { ...words, confirmWith: null, subject };
    }
    return {
        title: t(kind === 'due' ? 'notice.due' : 'notice.again', wordedFor(occurrences)),
        body: t('notice.body', { what, time: clockTime(dueAt, timeZone, clock) }),
        confirmWith: occurrences.some(isDrug) ? 'taken' : 'done',
        subject,
    };
}

function contentOf(reminder: Reminder, named: boolean, clock: Clock): Content {
    switch (reminder.kind) {
        case 'open-app':
            return {
                title: t('notice.openApp'),
                body: t('notice.openAppBody'),
                confirmWith: null,
                subject: { about: 'app' },
            };
        case 'refill':
        case 'expiry': {
            const { kind, name, medicineId } = reminder;
            return {
                title: t(`notice.${kind}`),
                body: named ? t(`notice.${kind}Named`, { name }) : t(`notice.${kind}Unnamed`),
                confirmWith: null,
                subject: { about: 'refill', medicineId },
            };
        }
        case 'chest-pain':
            return {
                title: t('notice.chestPain'),
                body: t('notice.chestPainBody'),
                confirmWith: null,
                subject: { about: 'occurrences', date: reminder.use.date, ids: [reminder.use.id] },
            };
        default:
            return sharedContent(reminder, named, clock);
    }
}

/** Anyone can read a lock screen, so unless `named` it says nothing of what is due. */
export function noticeFor(reminder: Reminder, named: boolean, clock: Clock): Notice {
    return { id: reminder.id, at: reminder.at, ...contentOf(reminder, named, clock) };
}
