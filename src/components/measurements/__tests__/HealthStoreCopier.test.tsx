import { randomUUID } from 'node:crypto';

import { render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { put } from 'domain/records/writes';
import { useSession } from 'src/context/account/AccountProvider';
import { DeviceContext } from 'src/context/device';
import { platformHealthStore as healthStore } from 'src/services/health-store/platformHealthStore';
import { createSignal } from 'src/utils/signal';
import { phone as android } from 'test/fakes/healthConnect';
import { phone as ios } from 'test/fakes/healthKit';
import { openTestStore } from 'test/support/store';

import { HealthStoreCopier } from '../HealthStoreCopier';

jest.mock('react-native-health-connect', () => jest.requireActual('test/fakes/healthConnect'));
jest.mock('@kingstinct/react-native-healthkit', () => jest.requireActual('test/fakes/healthKit'));
jest.mock('src/context/account/AccountProvider', () => ({ useSession: jest.fn() }));

test("the phone's own health store catches up on waking, and then follows each save", async () => {
    const phone = Platform.select({ android, ios });
    phone.reset();
    const store = await openTestStore({ id: randomUUID(), role: 'patient' });
    const weigh = (kg) => {
        const reading = { kind: 'weight', values: { kg }, takenAt: new Date().toISOString() };
        return store.folder(store.owner.id).save(put('measurements', randomUUID(), reading));
    };
    const woken = createSignal();
    const asked = jest.spyOn(healthStore, 'allowedTypes');
    useSession.mockReturnValue({ store });

    await weigh(83);
    render(
        <DeviceContext value={{ healthStore, onWake: woken.subscribe }}>
            <HealthStoreCopier />
        </DeviceContext>,
    );
    await waitFor(() => expect(asked).toHaveBeenCalled());
    await healthStore.requestPermission();
    expect(phone.contents()).toEqual([]);

    woken.emit();
    await waitFor(() => expect(phone.contents()).toEqual(['83 kg']));
    await weigh(82);
    await waitFor(() => expect(phone.contents()).toEqual(['82 kg', '83 kg']));
});
