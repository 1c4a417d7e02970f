import { confirm } from 'domain/agenda/commands';
import { at, prescribe, tablets } from 'test/support/agenda';

import { remindingPhone } from './remindingPhone';

async function closedApp(time = '08:00') {
    const phone = await remindingPhone(prescribe('Ramipril', tablets('5 mg', [time])).writes);
    const { notifier, scheduler } = phone;
    await scheduler.noteSeen();
    return {
        ...phone,
        /** Loses all that has fallen due by then, shown or not. */
        async restartAt(...moment) {
            jest.setSystemTime(at(...moment));
            for (const { id } of notifier.deliver(new Date())) await notifier.cancel(id);
        },
        async toldInBackground() {
            await scheduler.catchUp();
            return notifier.deliver(new Date());
        },
    };
}

it('tells once of a dose that fell due while the phone was off, until it is answered', async () => {
    const { restartAt, toldInBackground, agenda, save, notifier } = await closedApp();
    await restartAt('08:20');
    const [dose] = await agenda();

    const told = await toldInBackground();
    expect(told).toMatchObject([
        {
            title: 'Earlier reminder: Time for your medicine',
            body: '1 dose, due at 08:00',
            confirmWith: null,
            subject: { ids: [dose.id] },
        },
    ]);
    expect(await toldInBackground()).toEqual([]);
    expect(await notifier.ids()).toContain(told[0].id);
    await save(confirm(dose, new Date()));
    expect(await notifier.ids()).not.toContain(told[0].id);
});

it('gives one notice when the follow-up was lost too, and none again once it is swiped away', async () => {
    const { restartAt, toldInBackground } = await closedApp();
    await restartAt('11:00');
    expect(await toldInBackground()).toHaveLength(1);
    await restartAt('11:15');
    expect(await toldInBackground()).toEqual([]);
});

it('says nothing of a reminder that is still showing, or that came before the app was opened', async () => {
    const { restartAt, toldInBackground, notifier, scheduler } = await closedApp();
    jest.setSystemTime(at('08:20'));
    notifier.deliver(new Date());
    expect(await toldInBackground()).toEqual([]);

    await scheduler.noteSeen();
    await restartAt('08:40');
    expect(await toldInBackground()).toEqual([]);
});

it.each(['01:00', '07:00'])('says nothing of last night’s dose at %s', async (time) => {
    const { restartAt, toldInBackground } = await closedApp('21:00');
    await restartAt(time, 1);
    expect(await toldInBackground()).toEqual([]);
});

it('keeps a test reminder through a change of plan', async () => {
    const { scheduler, notifier, save } = await closedApp();
    await scheduler.sendTest();
    await save(...prescribe('Aspirin', tablets('100 mg', ['09:00'])).writes);
    expect(notifier.deliver(at('06:01'))).toMatchObject([{ title: 'Your reminders are working' }]);
});
