import fc from 'fast-check';

import { confirm, skip, undo } from 'domain/agenda/commands';
import { isOpen } from 'domain/agenda/status';
import { revise } from 'domain/medicines/revise';
import { moveToZone } from 'domain/medicines/zoneMove';
import { MINUTE } from 'domain/time/units';
import { readMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { createFakeNotifier } from 'test/fakes/notifier';
import { at, day, prescribe, tablets } from 'test/support/agenda';

import { remindingPhone, settled } from './remindingPhone';

const twiceDaily = () => prescribe('Ticagrelor', tablets('90 mg', ['08:00', '20:00'])).writes;

it('keeps 08:00 due and arms 20:00 again when the phone restarts at 08:05', async () => {
    const { quit, launch, notifier, statuses } = await remindingPhone(twiceDaily());
    quit();
    jest.setSystemTime(at('08:05'));
    notifier.scheduled.length = 0;
    await launch();

    expect(await statuses()).toEqual(['08:00 due', '20:00 scheduled']);
    const armed = notifier.scheduled.map((notice) => new Date(notice.at));
    expect(armed.slice(0, 2)).toEqual([at('09:00'), at('20:00')]);
    // An inexact alarm may still be about to deliver the one for 08:00.
    expect(notifier.cancelled.filter((id) => id.startsWith('due'))).toEqual([]);
});

it('touches only the reminders that a confirmation changes', async () => {
    const { agenda, save, notifier } = await remindingPhone(twiceDaily());
    notifier.scheduled.length = 0;
    await save(confirm((await agenda())[0], new Date()));
    expect([notifier.cancelled.length, notifier.scheduled.length]).toEqual([3, 3]);
});

it('says what stands in the way, and arms everything on waking once it is gone', async () => {
    let exact = false;
    const notifier = {
        ...createFakeNotifier('undecided'),
        exactAlarms: { allowed: async () => exact },
    };
    const { scheduler, wakes } = await remindingPhone(twiceDaily(), notifier);
    async function afterWaking() {
        notifier.scheduled.length = 0;
        wakes.emit();
        await settled();
        return [scheduler.obstacle.current(), notifier.scheduled.length];
    }

    expect(await afterWaking()).toEqual(['undecided', 0]);
    await notifier.requestPermission();
    expect(await afterWaking()).toEqual(['inexact', 60]);
    exact = true;
    expect(await afterWaking()).toEqual([null, 60]);
});

it('sets the others and reports it when the device refuses one reminder', async () => {
    const notifier = createFakeNotifier();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Too many alarms'));
    const { scheduler } = await remindingPhone(twiceDaily(), notifier);
    expect([scheduler.obstacle.current(), notifier.waiting().length]).toEqual(['failed', 59]);
    await scheduler.renew();
    expect([scheduler.obstacle.current(), notifier.waiting().length]).toEqual([null, 60]);
});

it('fetches the plan when the socket says that the folder has changed', async () => {
    const { frames, sync, id } = await remindingPhone(twiceDaily());
    frames.emit({ type: 'pong' });
    frames.emit({ type: 'folder.changed', patientId: id });
    expect(sync.now).toHaveBeenCalledTimes(1);
});

it('re-plans while no timer runs, and only then lets the server count the change as delivered', async () => {
    const { records, notifier, sync } = await remindingPhone(twiceDaily());
    const [plan] = await readMedicinePlans(records);
    const hasDoses = () => notifier.waiting().some(({ id }) => id.startsWith('due'));
    const reports = [];
    const reported = new Promise((resolve) =>
        sync.setRemindersPlanned.mockImplementation((planned) => {
            reports.push({ planned, hasDoses: hasDoses() });
            if (planned) resolve();
        }),
    );

    await records.save(revise(plan, { stops: [new Date().toISOString()] }, new Date()).write);
    await reported;
    expect(reports).toEqual([
        { planned: false, hasDoses: true },
        { planned: true, hasDoses: false },
    ]);
});

it('sets nothing after it has stopped, so that signing out leaves no reminder behind', async () => {
    const { scheduler, quit, notifier } = await remindingPhone(twiceDaily());
    const underWay = scheduler.renew();
    quit();
    await notifier.cancelAll();
    await underWay;
    expect(notifier.waiting()).toEqual([]);
});

const ZONES = ['Europe/Madrid', 'America/New_York', 'Asia/Kolkata'];
const hour = (number) => `${String(number % 24).padStart(2, '0')}:00`;

const CHANGES = {
    confirm: ({ dose, now }) => (dose ? [confirm(dose, now)] : []),
    skip: ({ dose }) => (dose ? [skip(dose, 'other')] : []),
    undo: ({ dose }) => (dose ? [undo(dose)] : []),
    retime: ({ plan, pick, now }) => [
        revise(plan, { dosing: tablets('90 mg', [hour(pick), hour(pick + 9)]) }, now).write,
    ],
    pause: ({ plan, pick, now }) => [
        revise(plan, { pause: { from: day(), resumeOn: day(1 + (pick % 6)) } }, now).write,
    ],
    resume: ({ plan, now }) => [revise(plan, { pause: null }, now, { adds: 'now' }).write],
    travel: ({ plans, pick, now }) => moveToZone(plans, ZONES[pick % 3], now).writes,
};

it('has one reminder for each open dose ahead, and no other, after any run of changes', async () => {
    const step = fc.record({
        change: fc.constantFrom(...Object.keys(CHANGES)),
        minutes: fc.integer({ min: 1, max: 600 }),
        pick: fc.nat(100),
    });
    const property = fc.asyncProperty(fc.array(step, { minLength: 6 }), async (steps) => {
        jest.setSystemTime(at('06:00'));
        const phone = await remindingPhone([...twiceDaily(), ...twiceDaily()]);
        for (const { change, minutes, pick } of steps) {
            jest.setSystemTime(Date.now() + minutes * MINUTE);
            const now = new Date();
            phone.notifier.deliver(now);
            const [plans, doses] = [
                await readMedicinePlans(phone.records),
                await phone.agenda(0, 4),
            ];
            const chosen = { plan: plans[pick % 2], dose: doses[pick % doses.length] };
            await phone.save(...CHANGES[change]({ ...chosen, plans, pick, now }));

            const waiting = phone.notifier.waiting();
            const reminded = waiting
                .filter(({ id }) => id.startsWith('due'))
                .flatMap((notice) => notice.subject.ids.map((id) => notice.at + id));
            const open = (await phone.agenda(0, 40)).filter(isOpen);
            const ahead = open.filter(
                ({ dueAt }) => new Date(dueAt) > now && dueAt < waiting.at(-1).at,
            );
            expect(reminded.sort()).toEqual(ahead.map(({ dueAt, id }) => dueAt + id).sort());
            const mentioned = waiting.flatMap(({ subject }) => subject.ids ?? []);
            expect(mentioned.filter((id) => !open.some((dose) => dose.id === id))).toEqual([]);
            expect(waiting.length).toBeLessThanOrEqual(60);
        }
        phone.quit();
    });
    await fc.assert(property, { seed: 20270111, numRuns: 12 });
});
