export type PhotoSource = 'camera' | 'library';

/** Why there is no photo. */
export type NoPhoto = 'cancelled' | 'denied' | 'unreadable';

export interface Picture {
    uri: string;
    width: number;
    height: number;
}

/** Resolves to the address of the same picture with white behind it. */
export type DrawOnWhite = (picture: Picture) => Promise<string>;

export interface Photos {
    /** A small JPEG that holds only pixels: no location, date or camera details. */
    choose(
        source: PhotoSource,
        drawOnWhite: DrawOnWhite,
    ): Promise<{ jpegBase64: string } | NoPhoto>;
}
