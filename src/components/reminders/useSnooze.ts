import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { localClock } from 'src/features/agenda/localClock';
import { clockTime } from 'src/features/agenda/words';
import { useReminderScheduler } from 'src/features/reminders/reminderScheduler';

export function useSnooze(): (occurrences: Occurrence[]) => Promise<void> {
    const { t } = useTranslation('reminders');
    const { zone } = useFolder();
    const scheduler = useReminderScheduler();
    const toast = useToast();
    return async (occurrences) => {
        const until = await scheduler.snooze(occurrences);
        toast(t('snooze.until', { time: clockTime(until, zone, localClock(zone)) }));
    };
}
