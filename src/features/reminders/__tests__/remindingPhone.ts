import { identifierFor } from 'domain/labels/identify';
import { DAY } from 'domain/time/units';
import { localTime } from 'domain/time/zone';
import { bundled } from 'server/labels/bundled/bundled';
import { openPhone } from 'src/features/agenda/__tests__/phone';
import { createSignal } from 'src/utils/signal';
import { createFakeNotifier } from 'test/fakes/notifier';
import { at, MADRID } from 'test/support/agenda';

import { createReminderScheduler } from '../reminderScheduler';

/** Lets the scheduler finish what a change has set off. */
export const settled = () => jest.advanceTimersByTimeAsync(500);

export async function remindingPhone(writes, notifier = createFakeNotifier()) {
    const phone = await openPhone(...writes);
    const [wakes, frames] = [createSignal(), createSignal()];
    const sync = { now: jest.fn(), setRemindersPlanned: jest.fn() };
    const clock = { zone: MADRID, isLocal: true };
    async function launch() {
        const session = { store: phone.store, socket: { onFrame: frames.subscribe }, sync };
        const scheduler = createReminderScheduler({ notifier, onWake: wakes.subscribe }, session, {
            localClock: () => clock,
            readIdentify: () => Promise.resolve(identifierFor(bundled)),
        });
        const quit = scheduler.start();
        await settled();
        return { scheduler, quit };
    }

    /** One day's waiting reminders, each as its time and text. */
    const waitingOn = (count = 0) =>
        notifier
            .waiting()
            .filter((notice) => Math.floor((Date.parse(notice.at) - at('00:00')) / DAY) === count)
            .map((notice) => `${localTime(notice.at, MADRID)} ${notice.body}`);

    return {
        ...phone,
        ...(await launch()),
        save: (...changes) => phone.save(...changes).then(settled),
        notifier,
        launch,
        clock,
        wakes,
        frames,
        sync,
        waitingOn,
    };
}
