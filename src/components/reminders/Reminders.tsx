import { type ReactNode, useEffect, useMemo } from 'react';

import { useSession } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';
import { createReminderKeeper, ReminderKeeperContext } from 'src/features/reminders/reminderKeeper';

import { ReminderTaps } from './ReminderTaps';

interface Props {
    children: ReactNode;
}

export function Reminders({ children }: Props): ReactNode {
    const device = useDevice();
    const session = useSession();
    const keeper = useMemo(() => createReminderKeeper(device, session), [device, session]);
    useEffect(() => keeper.start(), [keeper]);

    return (
        <ReminderKeeperContext value={keeper}>
            {children}
            {/* After the navigator, so that the tap which started the app has somewhere to go. */}
            <ReminderTaps />
        </ReminderKeeperContext>
    );
}
