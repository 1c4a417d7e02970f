import { CONFIRM_WITHIN, SNOOZE_FOR } from 'domain/clinical/agenda';
import type { Snoozes } from 'domain/reminders/plan';
import { HOUR } from 'domain/time/units';
import type { Session } from 'src/context/account/session';
import { requiredContext } from 'src/context/requiredContext';
import { PLAN_TYPES } from 'src/features/medicines/useMedicinePlans';
import { changesTo } from 'src/features/records/useStoreQuery';
import type { Device } from 'src/services/device';
import type { Notice, Notifier } from 'src/services/notifier/notifier';
import { createQueue } from 'src/utils/queue';
import { createObservable, type Observable, type Unsubscribe } from 'src/utils/signal';

import { readNotices } from './readNotices';
import { reconcile } from './reconcile';

/** Why reminders will not come, or not on time. `blocked` is `denied` in a browser. */
type Obstacle = 'undecided' | 'denied' | 'blocked' | 'unavailable' | 'inexact' | 'failed';

/** Keeps the device's reminders in step with the patient's records. */
interface ReminderScheduler {
    obstacle: Observable<Obstacle | null>;
    /** Sets every reminder again. How that went is in `obstacle`. */
    renew: () => Promise<void>;
    /** Resolves to the time of the new reminder. */
    snooze: (occurrences: { id: string }[]) => Promise<string>;
    /** Follows changes until stopped. The reminders themselves stay set after that. */
    start: () => Unsubscribe;
}

export const [ReminderSchedulerContext, useReminderScheduler] =
    requiredContext<ReminderScheduler>('reminder scheduler');

const SOURCES = [...PLAN_TYPES, 'tasks', 'occurrences', 'supplies', 'profiles'] as const;
const SNOOZES = 'snoozes';

/** Lets the screen show a change first, and is over before the phone can be put away. */
const AFTER_CHANGE = 200;

export function canRemind(obstacle: Obstacle | null): boolean {
    return obstacle === null || obstacle === 'inexact';
}

async function obstacleTo(notifier: Notifier): Promise<Obstacle | null> {
    const permission = await notifier.permission();
    if (permission === 'denied' && !notifier.openSettings) return 'blocked';
    if (permission !== 'granted') return permission;
    return (await notifier.exactAlarms?.allowed()) === false ? 'inexact' : null;
}

export function createReminderScheduler(
    { notifier, onWake }: Pick<Device, 'notifier' | 'onWake'>,
    { store, socket, sync }: Pick<Session, 'store' | 'socket' | 'sync'>,
): ReminderScheduler {
    const folder = { patientId: store.owner.id, records: store.folder(store.owner.id) };
    const obstacle = createObservable<Obstacle | null>(null);
    const armed = new Map<string, Notice>();
    const inTurn = createQueue();
    let running = false;
    const readSnoozes = async (): Promise<Snoozes> => (await store.values.get(SNOOZES)) ?? {};

    async function pass(): Promise<Obstacle | null> {
        const found = await obstacleTo(notifier);
        const snoozes = await readSnoozes();
        // Without permission the old ones still go, or they would fire outdated once it is given.
        const wanted = canRemind(found) ? await readNotices(folder, snoozes, new Date()) : [];
        await reconcile(notifier, wanted, armed, () => running);
        return found;
    }

    const update = (): Promise<void> =>
        inTurn(pass).then(obstacle.set, () => obstacle.set('failed'));

    function renew(): Promise<void> {
        armed.clear();
        return update();
    }

    async function snooze(occurrences: { id: string }[]): Promise<string> {
        const until = new Date(Date.now() + SNOOZE_FOR).toISOString();
        const recent = Object.entries(await readSnoozes()).filter(
            ([, time]) => Date.now() - Date.parse(time) < CONFIRM_WITHIN,
        );
        const added = occurrences.map(({ id }) => [id, until]);
        await store.values.set(SNOOZES, Object.fromEntries([...recent, ...added]));
        await update();
        return until;
    }

    function start(): Unsubscribe {
        const matters = changesTo(folder.patientId, SOURCES);
        let soon: ReturnType<typeof setTimeout> | undefined;
        function updateSoon(): void {
            clearTimeout(soon);
            soon = setTimeout(() => void update(), AFTER_CHANGE);
        }
        // An app that stays open would otherwise use up its reminders.
        const hourly = setInterval(updateSoon, HOUR);
        const stops = [
            store.onChange((event) => matters(event) && updateSoon()),
            // What the sync brings is a change to the store like any other.
            notifier.registerRemote(socket.onFrame, () => void sync.now()),
            onWake(() => void renew()),
            () => clearTimeout(soon),
            () => clearInterval(hourly),
            () => (running = false),
        ];
        running = true;
        void renew();
        return () => stops.forEach((stop) => stop());
    }

    return { obstacle, renew, snooze, start };
}
