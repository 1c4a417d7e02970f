import type { Version } from 'domain/records/recordType';

/** What a device says over the socket. `auth` comes first. */
export type ClientFrame =
    | { type: 'auth'; token: string }
    | { type: 'message.send'; clientId: string; recipientId: string; body: string };

export type ServerFrame =
    | { type: 'ready' }
    | { type: 'folder.changed'; patientId: string; until?: number }
    | { type: 'message.new'; message: Version }
    | { type: 'link.revoked'; patientId: string; professionalId: string };

/** The close code for a token that is missing, expired or withdrawn. */
export const CLOSE_UNAUTHORISED = 4401;
