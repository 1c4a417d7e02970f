import type { User } from 'domain/account/user';
import type { Device } from 'src/services/device';
import type { Store } from 'src/store/store';

/** Removes all that an account has left on the device. */
export async function wipeDevice(device: Device, user: User): Promise<void> {
    await Promise.all([
        device.sqlite.erase(user.id),
        device.pictures.erase(user.id),
        device.notifier.cancelAll(),
        device.backgroundTask?.disable(),
    ]);
    device.documents.erase();
}

/** A browser has room for five databases, so a shared computer keeps none that it need not. */
export async function isWorthKeeping({ owner, outbox, values }: Store): Promise<boolean> {
    if (owner.role === 'patient') return true;
    const { waiting, refused } = await outbox.count();
    return waiting + refused > 0 || values.hasDrafts();
}
