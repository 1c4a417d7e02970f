import * as SecureStore from 'expo-secure-store';

// Training records and syncs while the phone is locked, so its secrets must be readable then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The phone's store for small secrets. They never leave it, not even in a backup. */
export const keychain = {
    read: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, OPTIONS),
    write: (name: string, secret: string): Promise<void> =>
        SecureStore.setItemAsync(name, secret, OPTIONS),
    erase: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, OPTIONS),
};
