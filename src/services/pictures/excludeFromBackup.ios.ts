import files from 'react-native-blob-util';

/** For a folder, this covers all that is ever put in it. */
export function excludeFromBackup(uri: string): Promise<void> {
    // The library puts the scheme back.
    return files.ios.excludeFromBackupKey(uri.replace('file://', ''));
}
