import { type ReactNode, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useSession } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';
import { ReminderSchedulerContext } from 'src/features/reminders/reminderScheduler';
import { remindersOf } from 'src/features/reminders/sessionReminders';

import { ReminderTaps } from './ReminderTaps';

interface Props {
    children: ReactNode;
}

export function Reminders({ children }: Props): ReactNode {
    const device = useDevice();
    const session = useSession();
    const scheduler = useMemo(() => remindersOf(device, session), [device, session]);
    useEffect(() => {
        // Should this fail, the worst that follows is one reminder more.
        const noteSeen = (): void => void scheduler.noteSeen().catch(() => undefined);
        if (AppState.currentState === 'active') noteSeen();
        const subscription = AppState.addEventListener('change', noteSeen);
        return () => subscription.remove();
    }, [scheduler]);

    return (
        <ReminderSchedulerContext value={scheduler}>
            {children}
            {/* After the navigator, so that the tap which started the app has somewhere to go. */}
            <ReminderTaps />
        </ReminderSchedulerContext>
    );
}
