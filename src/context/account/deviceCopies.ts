import type { Actor } from 'domain/records/recordType';
import type { Device } from 'src/services/device';
import { DRAFT } from 'src/store/deviceValues';
import { openStore, type Store } from 'src/store/store';
import { adoptDatabaseFile, eraseAllButUnsent, openTabStore } from 'src/store/tabs/tabStore';

/** Another tab of this browser has the files that hold patients' folders. */
export class OpenInAnotherTab extends Error {}

async function acquireFiles({ tabs }: Device): Promise<void> {
    if (tabs && !(await tabs.fileLock.acquire())) throw new OpenInAnotherTab();
}

/** Each account has a store of its own on the device. */
export async function openCopy(device: Device, owner: Actor): Promise<Store> {
    const { tabs } = device;
    const deviceTime = (): number => Date.now();
    if (tabs && owner.role === 'professional') {
        const store = await openTabStore(tabs, owner, deviceTime);
        // If it cannot be read now, the file stays for the next start.
        await adoptDatabaseFile(store, tabs, device.sqlite).catch(() => undefined);
        return store;
    }
    await acquireFiles(device);
    const sqlite = await device.sqlite.open(owner.id);
    return openStore(sqlite, owner, deviceTime).catch(async (error: unknown) => {
        await sqlite.close();
        throw error;
    });
}

async function isWorthKeeping({ owner, countUnsent, values }: Store): Promise<boolean> {
    if (owner.role === 'patient') return true;
    return (await countUnsent()) + (await values.namesFrom(DRAFT)).length > 0;
}

/** Lists a copy among those that are kept with nobody signed in to them, or takes it off. */
export async function setKept(
    { credentials }: Device,
    { id, role }: Actor,
    kept: boolean,
): Promise<void> {
    const others = (await credentials.loadKept()).filter((owner) => owner.id !== id);
    await credentials.saveKept(kept ? [...others, { id, role }] : others);
}

export async function eraseCopy(device: Device, owner: Actor): Promise<void> {
    await device.pictures.erase(owner.id);
    if (device.tabs && owner.role === 'professional') {
        await device.tabs.valuesOf(owner.id).erase();
    } else {
        await acquireFiles(device);
        await device.sqlite.erase(owner.id);
    }
    await setKept(device, owner, false);
}

/** Also removes what belongs to whoever was signed in last: reminders and shared documents. */
export async function wipeDevice(device: Device, owner: Actor): Promise<void> {
    await Promise.all([
        eraseCopy(device, owner),
        device.notifier.cancelAll(),
        device.backgroundTask?.disable(),
    ]);
    device.documents.erase();
}

/** For a sign-in that ended by itself. A shared device keeps no more of a professional's than it must. */
export async function closeAndKeepUnsent(
    device: Device,
    store: Store,
    close: () => Promise<void>,
): Promise<void> {
    const { owner } = store;
    if (device.tabs && owner.role === 'professional') {
        await close();
        await device.pictures.erase(owner.id);
        device.documents.erase();
        return setKept(device, owner, await eraseAllButUnsent(device.tabs.valuesOf(owner.id)));
    }
    const keeps = await isWorthKeeping(store).catch(() => true);
    await close();
    await (keeps ? setKept(device, owner, true) : wipeDevice(device, owner));
}
