import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { SNOOZE_FOR } from 'domain/clinical/agenda';
import { Button, useCommand } from 'src/components/ui';
import { useObservable } from 'src/context/useObservable';
import { canRemind, useReminderScheduler } from 'src/features/reminders/reminderScheduler';
import { formatDuration } from 'src/locales/format';

import { useSnooze } from './useSnooze';

interface Props {
    occurrences: Occurrence[];
    onSnoozed: () => void;
}

/** Absent when the reminder that it promises could not be shown. */
export function SnoozeButton({ occurrences, onSnoozed }: Props): ReactNode {
    const { t } = useTranslation('reminders');
    const obstacle = useObservable(useReminderScheduler().obstacle);
    const snooze = useSnooze();
    const command = useCommand(() => snooze(occurrences).then(onSnoozed));

    if (!canRemind(obstacle)) return null;
    const label = t('snooze.action', { span: formatDuration(SNOOZE_FOR) });
    return <Button kind="secondary" icon="alarm-outline" label={label} onPress={command.run} />;
}
