/** `denied` can be changed only in the phone's or browser's settings. */
export type Permission = 'granted' | 'denied' | 'undecided' | 'unavailable';

/** A device service that the user has to allow. */
export interface NeedsPermission {
    /** Never prompts. */
    permission(): Promise<Permission>;
    requestPermission(): Promise<Permission>;
}
