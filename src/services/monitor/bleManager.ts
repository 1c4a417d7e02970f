import { PermissionsAndroid, Platform, Settings } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import type { NeedsPermission, Permission } from '../permission';

/** iOS prompts when the first manager is made, and cannot be asked beforehand whether it will. */
const ASKED_ON_IOS = 'mendbeat-bluetooth-asked';

let manager: BleManager | undefined;

/** Made on first use, so that nobody is asked about Bluetooth at launch. */
export function bleManager(): BleManager {
    if (!manager && Platform.OS === 'ios') Settings.set({ [ASKED_ON_IOS]: true });
    return (manager ??= new BleManager({
        restoreStateIdentifier: 'mendbeat-monitor',
        // A relaunched app resumes from its checkpoint, and connects afresh.
        restoreStateFunction: () => undefined,
    }));
}

/** The radio's state, once it has one: a new manager starts out not knowing. */
export function radioState(): Promise<State> {
    return new Promise((resolve) => {
        const watch = bleManager().onStateChange((state) => {
            if (state === State.Unknown || state === State.Resetting) return;
            watch.remove();
            resolve(state);
        }, true);
    });
}

async function askIos(): Promise<Permission> {
    const state = await radioState();
    if (state === State.Unsupported) return 'unavailable';
    return state === State.Unauthorized ? 'denied' : 'granted';
}

function iosPermission(): NeedsPermission {
    return {
        permission: async () => (Settings.get(ASKED_ON_IOS) ? askIos() : 'undecided'),
        requestPermission: askIos,
    };
}

const ANDROID_12 = 31;

function androidPermission(): NeedsPermission {
    const { PERMISSIONS, RESULTS } = PermissionsAndroid;
    const needed =
        Number(Platform.Version) >= ANDROID_12
            ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
            : [PERMISSIONS.ACCESS_FINE_LOCATION];
    return {
        permission: async () => {
            const existing = await Promise.all(
                needed.map((name) => PermissionsAndroid.check(name)),
            );
            return existing.every(Boolean) ? 'granted' : 'undecided';
        },
        requestPermission: async () => {
            const answers = await PermissionsAndroid.requestMultiple(needed);
            return needed.every((name) => answers[name] === RESULTS.GRANTED) ? 'granted' : 'denied';
        },
    };
}

export const blePermission = Platform.OS === 'android' ? androidPermission() : iosPermission();
