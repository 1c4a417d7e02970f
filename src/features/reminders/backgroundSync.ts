import type { Account } from 'src/context/account/account';
import type { Device } from 'src/services/device';

import { remindersOf } from './sessionReminders';

/** Brings the care team's changes to a closed app, and its reminders into step with them. */
export async function syncInBackground(device: Device, account: Account): Promise<void> {
    await account.resume();
    const state = account.state.current();
    if (state.status !== 'signed-in' || state.session.user.role !== 'patient') return;

    const { session } = state;
    await session.sync.now();
    // Part of a folder could hold a medicine without its stop.
    if (await session.store.replica.isLoaded(session.user.id)) {
        await remindersOf(device, session).catchUp();
    }
}
