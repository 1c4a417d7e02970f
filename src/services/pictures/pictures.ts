/** Label pictures kept on the device. They tell what a person takes, so each account has its own. */
export interface PictureFiles {
    /** An address that an image can be shown from, or `null` when the file is not here. */
    find: (accountId: string, name: string) => Promise<string | null>;
    keep: (accountId: string, name: string, bytes: ArrayBuffer, mediaType: string) => Promise<void>;
    erase: (accountId: string) => Promise<void>;
}
