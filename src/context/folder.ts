import type { Profile } from 'domain/account/records';
import type { User } from 'domain/account/user';
import type { FolderRecords } from 'src/store/store';

import { requiredContext } from './requiredContext';

/** The folder that a screen works on: the patient's own, or the one a professional has opened. */
export interface OpenFolder {
    patientId: string;
    viewer: User;
    profile: Profile;
    /** The patient's schedule zone. Every time in the folder is shown in it. */
    zone: string;
    records: FolderRecords;
}

export const [FolderContext, useFolder] = requiredContext<OpenFolder>('open folder');
