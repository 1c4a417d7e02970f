import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers';

import { AppState, PermissionsAndroid, Platform, Vibration } from 'react-native';
import notifee from 'react-native-notify-kit';

import { nativeBle } from 'test/fakes/blePlx';
import { createTrainer } from 'src/features/training/trainer';
import { bluetoothMonitors } from 'src/services/monitor/bluetoothMonitors';
import { platformWorkoutRuntime as workoutRuntime } from 'src/services/workout/platformWorkoutRuntime';
import { phone } from 'test/fakes/expoNotifications';
import { createStrap } from 'test/fakes/strap';
import { openTestStore } from 'test/support/store';

jest.mock('expo-notifications', () => jest.requireActual('test/fakes/expoNotifications'));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => ({
    __esModule: true,
    default: { getConstants: () => ({ settings: {} }), setValues: () => undefined },
}));

it('records, and warns of a racing heart, while the phone is locked and no timer runs', async () => {
    jest.useFakeTimers();
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
    jest.spyOn(Vibration, 'vibrate').mockImplementation();
    const strap = createStrap();
    nativeBle.air = { straps: [strap], powered: true };
    const store = await openTestStore({ id: randomUUID(), role: 'patient' });
    const trainer = createTrainer({ monitors: [bluetoothMonitors], workoutRuntime }, store);
    const quit = trainer.run();

    AppState.currentState = 'active';
    const found = [];
    const stopSearch = bluetoothMonitors.search(({ monitor }) => found.push(monitor));
    await jest.advanceTimersByTimeAsync(100);
    stopSearch();
    await jest.advanceTimersByTimeAsync(100);
    trainer.pairing.choose(found[0]);
    await jest.advanceTimersByTimeAsync(100);
    await trainer.pairing.confirm();
    const phaseSeconds = { warmUp: 120, main: 600, coolDown: 120 };
    const setup = {
        id: randomUUID(),
        activity: 'walk',
        zone: { low: 90, high: 120 },
        phaseSeconds,
    };
    await jest.advanceTimersByTimeAsync(100);
    trainer.send({ type: 'start', setup });
    await jest.advanceTimersByTimeAsync(0);

    AppState.currentState = 'background';
    for (let second = 0; second < 300; second += 1) {
        strap.beat(second < 270 ? 100 + (second % 5) : 185);
        await new Promise(setImmediate);
        jest.setSystemTime(Date.now() + 1000);
    }
    expect(phone.shown.at(-1).title).toMatch(/^Stop/);
    expect(notifee.displayNotification).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);

    await trainer.finish({ timeZone: 'Europe/Madrid', feltUnwell: false });
    const session = await store.folder(store.owner.id).get('training-sessions', setup.id);
    expect(session).toMatchObject({ maxBpm: 185, episodes: [{ kind: 'very-fast' }] });
    expect(session.samples).toHaveLength(60);
    expect(nativeBle.misuses).toEqual([]);
    quit();
});
