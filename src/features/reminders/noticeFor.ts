import type { Occurrence } from 'domain/agenda/occurrence';
import { isDrug } from 'domain/agenda/status';
import type { Reminder } from 'domain/reminders/plan';
import { occurrenceTitle, wordedFor } from 'src/features/agenda/words';
import { formatList, formatTime } from 'src/locales/format';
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

/** Anyone can read a lock screen, so unless `named` it says nothing of what is due. */
export function noticeFor(reminder: Reminder, named: boolean): Notice {
    const plain = { id: reminder.id, at: reminder.at, confirmWith: null };
    if (reminder.kind === 'open-app') {
        const words = { title: t('notice.openApp'), body: t('notice.openAppBody') };
        return { ...plain, ...words, subject: { about: 'app' } };
    }
    if (reminder.kind === 'refill') {
        const { name, medicineId } = reminder;
        return {
            ...plain,
            title: t('notice.refill'),
            body: named ? t('notice.refillNamed', { name }) : t('notice.refillUnnamed'),
            subject: { about: 'refill', medicineId },
        };
    }

    const { kind, occurrences } = reminder;
    const [{ date, dueAt, timeZone }] = occurrences;
    const what = formatList(named ? occurrences.map(occurrenceTitle) : counted(occurrences));
    return {
        ...plain,
        title: t(kind === 'due' ? 'notice.due' : 'notice.again', wordedFor(occurrences)),
        body: t('notice.body', { what, time: formatTime(dueAt, timeZone) }),
        confirmWith: occurrences.some(isDrug) ? 'taken' : 'done',
        subject: { about: 'occurrences', date, ids: occurrences.map(({ id }) => id) },
    };
}
