import { CONFIRM_WITHIN, SNOOZE_FOR } from 'domain/clinical/agenda';
import type { Identify } from 'domain/labels/identify';
import type { Snoozes } from 'domain/reminders/plan';
import { HOUR, SECOND } from 'domain/time/units';
import type { Session } from 'src/context/account/session';
import { requiredContext } from 'src/context/requiredContext';
import { PLAN_TYPES } from 'src/features/medicines/useMedicinePlans';
import { changesTo } from 'src/features/records/useStoreQuery';
import { i18n } from 'src/locales/i18n';
import type { Device } from 'src/services/device';
import type { Notice, Notifier } from 'src/services/notifier/notifier';
import { createQueue } from 'src/utils/queue';
import { createObservable, type Observable, type Unsubscribe } from 'src/utils/signal';

import { lostNotices } from './lostNotices';
import { type DeviceFacts, readNotices } from './readNotices';
import { reconcile } from './reconcile';

/** Why reminders will not come, or not on time. `blocked` is `denied` in a browser. */
type Obstacle = 'undecided' | 'denied' | 'blocked' | 'unavailable' | 'inexact' | 'failed';

/** Keeps the device's reminders in step with the patient's records. */
export interface ReminderScheduler {
    obstacle: Observable<Obstacle | null>;
    /** Sets every reminder again. How that went is in `obstacle`. */
    renew: () => Promise<void>;
    /** Resolves to the time of the new reminder. */
    snooze: (occurrences: { id: string }[]) => Promise<string>;
    /** For the background task: re-plans, tells of lost reminders, and reports to the server. */
    catchUp: () => Promise<void>;
    /** The patient has the app in view, so no reminder until now needs repeating. */
    noteSeen: () => Promise<void>;
    /** Sets a reminder about nothing, in the same way as any other. */
    sendTest: () => Promise<void>;
    /** Follows changes until stopped. The reminders themselves stay set after that. */
    start: () => Unsubscribe;
}

export const [ReminderSchedulerContext, useReminderScheduler] =
    requiredContext<ReminderScheduler>('reminder scheduler');

const SOURCES = [...PLAN_TYPES, 'tasks', 'occurrences', 'supplies', 'profiles'] as const;
const SNOOZES = 'snoozes';
const SEEN_UNTIL = 'reminders-seen-until';

/** Leaves time to lock the phone. */
const TEST_AFTER = 30 * SECOND;

export function canRemind(obstacle: Obstacle | null): boolean {
    return obstacle === null || obstacle === 'inexact';
}

async function obstacleTo(notifier: Notifier): Promise<Obstacle | null> {
    const permission = await notifier.permission();
    if (permission === 'denied' && !notifier.openSettings) return 'blocked';
    if (permission !== 'granted') return permission;
    return (await notifier.exactAlarms?.allowed()) === false ? 'inexact' : null;
}

function testNotice(): Notice {
    const at = new Date(Date.now() + TEST_AFTER).toISOString();
    const words = i18n.t('reminders:notice.test', { returnObjects: true });
    return { id: `test/${at}`, at, ...words, confirmWith: null, subject: { about: 'app' } };
}

interface Surroundings extends Pick<DeviceFacts, 'localClock'> {
    readIdentify: () => Promise<Identify>;
}

export function createReminderScheduler(
    { notifier, onWake }: Pick<Device, 'notifier' | 'onWake'>,
    { store, socket, sync }: Pick<Session, 'store' | 'socket' | 'sync'>,
    { localClock, readIdentify }: Surroundings,
): ReminderScheduler {
    const folder = { patientId: store.owner.id, records: store.folder(store.owner.id) };
    const obstacle = createObservable<Obstacle | null>(null);
    const armed = new Map<string, Notice>();
    const inTurn = createQueue();
    let running = false;
    let wanted: Notice[] = [];
    let tests: Notice[] = [];
    // The label catalogue is large, so it is read again only on renewing.
    let identify: Identify | undefined;
    let nextPass: Promise<void> | undefined;
    let reported: Promise<void> | undefined;
    const readSnoozes = async (): Promise<Snoozes> => (await store.values.get(SNOOZES)) ?? {};

    async function pass(): Promise<Obstacle | null> {
        const found = await obstacleTo(notifier);
        const snoozes = await readSnoozes();
        identify ??= await readIdentify();
        const facts = { snoozes, identify, localClock };
        // Without permission the old ones still go, or they would fire outdated once it is given.
        wanted = canRemind(found) ? await readNotices(folder, facts, new Date()) : [];
        await reconcile(notifier, [...wanted, ...tests], armed, () => running);
        return found;
    }

    /** Waits for no timer, since Android runs none while the app is in the background. */
    function update(): Promise<void> {
        return (nextPass ??= inTurn(async () => {
            nextPass = undefined;
            const found = await pass().catch(() => 'failed' as const);
            obstacle.set(found);
            if (found !== 'failed' && !nextPass) reported = sync.setRemindersPlanned(true);
        }));
    }

    const noteSeen = (): Promise<void> => store.values.set(SEEN_UNTIL, new Date().toISOString());

    async function tellOfLost(): Promise<void> {
        const profile = await folder.records.get('profiles', folder.patientId);
        const lost = lostNotices(wanted, {
            seenUntil: (await store.values.get<string>(SEEN_UNTIL)) ?? '',
            onDevice: await notifier.ids(),
            now: new Date(),
            zone: profile?.timeZone ?? 'UTC',
        });
        if (!running || !lost.length) return;
        await Promise.all(lost.map((notice) => notifier.schedule(notice)));
        await noteSeen();
    }

    async function catchUp(): Promise<void> {
        await update();
        await inTurn(tellOfLost);
        await reported;
    }

    function sendTest(): Promise<void> {
        tests = [testNotice()];
        return update();
    }

    function renew(): Promise<void> {
        armed.clear();
        identify = undefined;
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
        function replan(): void {
            void sync.setRemindersPlanned(false);
            void update();
        }
        // An app that stays open would otherwise use up its reminders.
        const hourly = setInterval(() => void update(), HOUR);
        const stops = [
            store.onChange((event) => matters(event) && replan()),
            // What the sync brings is a change to the store like any other.
            notifier.registerRemote(socket.onFrame, () => void sync.now()),
            onWake(() => void renew()),
            () => clearInterval(hourly),
            () => (running = false),
        ];
        running = true;
        void renew();
        return () => stops.forEach((stop) => stop());
    }

    return { obstacle, renew, snooze, catchUp, noteSeen, sendTest, start };
}
