import { type ReactNode, useEffect, useMemo } from 'react';

import { useSession } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';
import {
    createReminderScheduler,
    ReminderSchedulerContext,
} from 'src/features/reminders/reminderScheduler';

import { ReminderTaps } from './ReminderTaps';

interface Props {
    children: ReactNode;
}

export function Reminders({ children }: Props): ReactNode {
    const device = useDevice();
    const session = useSession();
    const scheduler = useMemo(() => createReminderScheduler(device, session), [device, session]);
    useEffect(() => scheduler.start(), [scheduler]);

    return (
        <ReminderSchedulerContext value={scheduler}>
            {children}
            {/* After the navigator, so that the tap which started the app has somewhere to go. */}
            <ReminderTaps />
        </ReminderSchedulerContext>
    );
}
