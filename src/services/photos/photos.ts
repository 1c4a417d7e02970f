export type PhotoSource = 'camera' | 'library';

/** Why there is no photo. */
export type NoPhoto = 'cancelled' | 'denied' | 'unreadable';

export interface Photos {
    /** A small JPEG that holds only pixels: no location, date or camera details. */
    choose(source: PhotoSource): Promise<{ jpegBase64: string } | NoPhoto>;
}
