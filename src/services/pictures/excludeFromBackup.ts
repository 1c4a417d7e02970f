/** Android backs up nothing of this app: see `allowBackup` in the app config. */
export const excludeFromBackup: (uri: string) => Promise<void> = () => Promise.resolve();
