import { File, Paths } from 'expo-file-system';

/** The picker and the resizer leave unencrypted copies in the app's cache. */
export function discardCopy(uri: string): void {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
