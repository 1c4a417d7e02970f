import { confirm, leaveOut } from 'domain/agenda/commands';
import { stopMedicine } from 'domain/medicines/stopOrPause';
import { revise } from 'domain/medicines/revise';
import { countSupply } from 'domain/medicines/supply';
import { put, remove } from 'domain/records/writes';
import { confirmableUnseen, medicinesIfAny } from 'domain/reminders/answer';
import { PROFILE } from 'src/features/agenda/__tests__/phone';
import { occurrencePath, reminderPath } from 'src/features/agenda/paths';
import { at, day, planTask, prescribe, tablets } from 'test/support/agenda';

import { remindingPhone } from './remindingPhone';

const medicineAt = (...times) => prescribe('Ticagrelor', tablets('90 mg', times));
const several = (count, time) =>
    Array.from({ length: count }).flatMap(() => medicineAt(time).writes);

it('reminds of a dose when it is due and once more before it is missed, and of a task once', async () => {
    const { waitingOn } = await remindingPhone([
        ...medicineAt('08:00').writes,
        planTask('Walk', at('11:00')),
    ]);
    expect(waitingOn()).toEqual([
        '08:00 1 dose, due at 08:00',
        '09:00 1 dose, due at 08:00',
        '11:00 1 task, due at 11:00',
    ]);
});

it('shares one notification among five medicines at 18:30, whose button confirms them all', async () => {
    const phone = await remindingPhone([...several(5, '18:30'), planTask('Walk', at('18:30'))]);
    expect(phone.waitingOn()[0]).toBe('18:30 5 doses and 1 task, due at 18:30');
    const due = await phone.agenda();
    const confirmed = confirmableUnseen(medicinesIfAny(due), due, at('18:31'));
    expect(confirmed.map(({ type }) => type)).toEqual(Array(5).fill('dose'));
});

it('follows up only the other of two doses, and nothing once both are taken', async () => {
    const { agenda, save, notifier, waitingOn } = await remindingPhone(several(2, '08:00'));
    jest.setSystemTime(at('08:05'));
    const [shown] = notifier.deliver(new Date());
    const [first, second] = await agenda();

    await save(confirm(first, new Date()));
    expect(waitingOn()).toEqual(['09:00 1 dose, due at 08:00']);
    expect(notifier.waiting()[0].subject.ids).toEqual([second.id]);
    expect(await notifier.ids()).toContain(shown.id);

    await save(confirm(second, new Date()));
    expect(waitingOn()).toEqual([]);
    expect(await notifier.ids()).not.toContain(shown.id);
});

it('cancels the reminder of a 20:00 dose that is confirmed at 19:15', async () => {
    const { agenda, save, statuses, waitingOn } = await remindingPhone(medicineAt('20:00').writes);
    jest.setSystemTime(at('19:15'));
    await save(confirm((await agenda())[0], new Date()));
    expect([await statuses(), waitingOn()]).toEqual([['20:00 done'], []]);
});

it('reminds only at 17:50 when 16:00 is moved there at noon', async () => {
    const { plan, writes } = medicineAt('16:00');
    const { save, waitingOn } = await remindingPhone(writes);
    jest.setSystemTime(at('12:00'));
    await save(revise(plan, { dosing: tablets('90 mg', ['17:50']) }, new Date()).write);
    expect(waitingOn()).toEqual(['17:50 1 dose, due at 17:50', '18:50 1 dose, due at 17:50']);
});

it('opens the 08:30 dose, confirms nothing and keeps 12:30 when its reminder is tapped at 11:19', async () => {
    const phone = await remindingPhone(medicineAt('08:30', '12:30').writes);
    jest.setSystemTime(at('11:19'));
    const [{ subject }] = phone.notifier.deliver(new Date());
    await phone.scheduler.renew();
    const doses = await phone.agenda();
    const subjects = doses.filter(({ id }) => subject.ids.includes(id));

    expect(reminderPath(subjects, [], subject.date)).toBe(occurrencePath(doses[0]));
    expect(confirmableUnseen(subjects, doses, new Date())).toEqual([]);
    expect(phone.waitingOn()[0]).toBe('12:30 1 dose, due at 12:30');
});

it('confirms nothing unseen when one of a notification’s medicines has since been stopped', async () => {
    const [stopped, other] = [medicineAt('08:00'), medicineAt('08:00')];
    const { agenda, save } = await remindingPhone([...stopped.writes, ...other.writes]);
    await save(stopMedicine(stopped.plan, { reason: 'Bleeding' }, at('08:10')));
    const doses = await agenda();
    expect(confirmableUnseen(doses, doses, at('08:20'))).toEqual([]);
});

it('has no reminders and no misses in a five-day pause, and resumes by itself', async () => {
    const { plan, writes } = medicineAt('08:00');
    const { agenda, save, waitingOn } = await remindingPhone(writes);
    await save(revise(plan, { pause: { from: day(1), resumeOn: day(6) } }, new Date()).write);
    expect([1, 2, 3, 4, 5].flatMap(waitingOn)).toEqual([]);
    expect(await agenda(1, 5)).toEqual([]);
    expect(waitingOn(6)).toEqual(['08:00 1 dose, due at 08:00']);
});

it('follows the deletion of one occurrence of a task, and then of its series', async () => {
    const walk = planTask('Walk', at('11:00'), { repeatRule: 'daily' });
    const { agenda, save, notifier, waitingOn } = await remindingPhone([walk]);
    await save(leaveOut((await agenda(1))[0]));
    expect([0, 1, 2].map((count) => waitingOn(count).length)).toEqual([1, 0, 1]);
    await save(remove('tasks', walk.id));
    expect(notifier.waiting()).toEqual([]);
});

it('goes on for 14 days unopened at two times a day', async () => {
    const { waitingOn } = await remindingPhone(medicineAt('08:00', '20:00').writes);
    expect(waitingOn(14)).toEqual(['08:00 1 dose, due at 08:00', '20:00 1 dose, due at 20:00']);
});

it('keeps to 60, and the last asks to open the app at the time of the next dose', async () => {
    const times = ['07:00', '10:00', '13:00', '16:00', '19:00', '22:00'];
    const { notifier } = await remindingPhone(medicineAt(...times).writes);
    expect(notifier.waiting()).toHaveLength(60);
    expect(notifier.waiting().slice(-2)).toMatchObject([
        { at: at('19:00', 6).toISOString(), title: 'Time for your medicine' },
        { at: at('22:00', 6).toISOString(), title: 'Open Mendbeat to keep your reminders' },
    ]);
});

it('reminds again after a snooze, also after a restart, until the dose is taken', async () => {
    const phone = await remindingPhone(medicineAt('08:00').writes);
    jest.setSystemTime(at('08:05'));
    await phone.scheduler.snooze(await phone.agenda());
    phone.quit();
    await phone.notifier.cancelAll();
    await phone.launch();
    expect(phone.waitingOn()).toEqual(['08:20 1 dose, due at 08:00', '09:00 1 dose, due at 08:00']);
    await phone.save(confirm((await phone.agenda())[0], new Date()));
    expect(phone.waitingOn()).toEqual([]);
});

it('asks for a refill a week before the supply ends, and no longer once there is more', async () => {
    const { id, writes } = medicineAt('08:00');
    const { save, notifier } = await remindingPhone([...writes, countSupply(id, 10, new Date())]);
    const refills = () => notifier.waiting().filter(({ subject }) => subject.about === 'refill');
    expect(refills().map((notice) => new Date(notice.at))).toEqual([
        at('10:30', 3),
        at('10:30', 8),
    ]);
    await save(countSupply(id, 100, new Date()));
    expect(refills()).toEqual([]);
});

it('names no medicine or task in any notification until the patient asks for that', async () => {
    const { id, writes } = medicineAt('08:00');
    const supply = countSupply(id, 10, new Date());
    const phone = await remindingPhone([...writes, supply, planTask('Cardiology', at('11:00'))]);
    jest.setSystemTime(at('08:05'));
    await phone.scheduler.snooze(await phone.agenda());
    expect(JSON.stringify(phone.notifier.scheduled)).not.toMatch(/Ticagrelor|90 mg|Cardiology/);

    await phone.save(put('profiles', phone.id, { ...PROFILE, remindersNameMedicines: true }));
    expect(phone.waitingOn(1)[0]).toBe('08:00 Ticagrelor 90\u00a0mg, due at 08:00');
});
