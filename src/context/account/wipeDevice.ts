import type { User } from 'domain/account/user';
import type { Device } from 'src/services/device';

/** Removes all that an account has left on the device. */
export async function wipeDevice(device: Device, user: User): Promise<void> {
    await Promise.all([
        device.sqlite.erase(user.id),
        device.pictures.erase(user.id),
        device.notifier.cancelAll(),
    ]);
    device.documents.erase();
}
