import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useReminderKeeper } from 'src/features/reminders/reminderKeeper';
import { formatTime } from 'src/locales/format';

export function useSnooze(): (occurrences: Occurrence[]) => Promise<void> {
    const { t } = useTranslation('reminders');
    const { zone } = useFolder();
    const keeper = useReminderKeeper();
    const toast = useToast();
    return async (occurrences) => {
        const until = await keeper.snooze(occurrences);
        toast(t('snooze.until', { time: formatTime(until, zone) }));
    };
}
