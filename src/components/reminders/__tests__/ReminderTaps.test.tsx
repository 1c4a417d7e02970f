import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DialogProvider } from 'src/components/ui/Dialog';
import { ToastOutlet, ToastProvider } from 'src/components/ui/Toast';
import { useSession } from 'src/context/account/AccountProvider';
import { DeviceContext } from 'src/context/device';
import { FolderContext } from 'src/context/folder';
import { dosesPath } from 'src/features/agenda/paths';
import { remindingPhone, settled } from 'src/features/reminders/__tests__/remindingPhone';
import { ReminderSchedulerContext } from 'src/features/reminders/reminderScheduler';
import { at, MADRID, prescribe, tablets } from 'test/support/agenda';

import { ReminderTaps } from '../ReminderTaps';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Madrid' }] }));
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('src/context/account/AccountProvider', () => ({ useSession: jest.fn() }));

/** Presses a button of the 08:30 reminder, which two medicines share. */
async function pressAt(time, button) {
    const phone = await remindingPhone([
        ...prescribe('Aspirin', tablets('100 mg', ['08:30'])).writes,
        ...prescribe('Ticagrelor', tablets('90 mg', ['08:30', '12:30'])).writes,
    ]);
    useSession.mockReturnValue({ store: phone.store });
    render(
        <DeviceContext value={phone}>
            <FolderContext value={{ records: phone.records, zone: MADRID }}>
                <ReminderSchedulerContext value={phone.scheduler}>
                    <DialogProvider>
                        <ToastProvider>
                            <QueryClientProvider client={new QueryClient()}>
                                <ReminderTaps />
                            </QueryClientProvider>
                            <ToastOutlet />
                        </ToastProvider>
                    </DialogProvider>
                </ReminderSchedulerContext>
            </FolderContext>
        </DeviceContext>,
    );
    jest.setSystemTime(at(time));
    act(() => phone.notifier.tap(phone.notifier.deliver(new Date())[0], button));
    await act(settled);
    return phone;
}

it('confirms a reminder’s own doses with Taken, and shows them with an undo', async () => {
    const { agenda, statuses } = await pressAt('08:35', 'confirm');
    expect(await statuses()).toEqual(['08:30 done', '08:30 done', '12:30 scheduled']);
    expect(router.push).toHaveBeenLastCalledWith(dosesPath((await agenda()).slice(0, 2)));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('only opens them when Taken is pressed after they were missed', async () => {
    const { agenda, statuses } = await pressAt('11:19', 'confirm');
    expect(await statuses()).toEqual(['08:30 missed', '08:30 missed', '12:30 scheduled']);
    expect(router.push).toHaveBeenLastCalledWith(dosesPath((await agenda()).slice(0, 2)));
});

it('reminds again a quarter of an hour after Snooze', async () => {
    const { waitingOn } = await pressAt('08:35', 'snooze');
    expect(waitingOn()[0]).toBe('08:50 2 doses, due at 08:30');
    expect(screen.getByText('We’ll remind you again at 08:50')).toBeOnTheScreen();
});
