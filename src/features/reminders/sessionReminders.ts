import type { Session } from 'src/context/account/session';
import { localClock } from 'src/features/agenda/localClock';
import { rememberingIdentify } from 'src/features/agenda/rememberingIdentify';
import { readCatalogue } from 'src/features/labels/useCatalogue';
import type { Device } from 'src/services/device';

import { createReminderScheduler, type ReminderScheduler } from './reminderScheduler';

const schedulers = new WeakMap<Session, ReminderScheduler>();

/** A patient's one scheduler. A screen or the background task starts it, and it outlives both. */
export function remindersOf(device: Device, session: Session): ReminderScheduler {
    const running = schedulers.get(session);
    if (running) return running;

    const scheduler = createReminderScheduler(device, session, {
        localClock,
        readIdentify: async () => rememberingIdentify(await readCatalogue(session.store)),
    });
    schedulers.set(session, scheduler);
    session.onClose(scheduler.start());
    // A phone may refuse. Changes then wait for the app to be opened, which the care team sees.
    device.backgroundTask?.enable().catch(() => undefined);
    return scheduler;
}
