import type { Message } from './records';

/** What a device says over the socket. `auth` comes first. */
export type ClientFrame =
    /** The app names its record format. A plain API client need not. */
    | { type: 'auth'; token: string; format?: number }
    | { type: 'ping' }
    /** `clientId` becomes the message's id, so sending it again stores nothing new. */
    | {
          type: 'message.send';
          clientId: string;
          recipientId: string;
          body: string;
          writtenAt?: string;
      }
    | { type: 'message.read'; patientId: string; messageId: string };

/** Each `message.send` and `message.read` is answered, also when it is a repeat. */
export type ServerFrame =
    | { type: 'ready'; format?: number }
    /** The answer to an `auth` with another format than the server's. The socket then closes. */
    | { type: 'format.refused'; format: number }
    | { type: 'pong' }
    | { type: 'folder.changed'; patientId: string }
    /** For a professional: what the Patient List says of this patient has changed. */
    | { type: 'patient.changed'; patientId: string }
    | { type: 'message.new'; message: Message }
    | { type: 'message.read'; message: Message }
    | { type: 'message.refused'; messageId: string; reason: string }
    | { type: 'link.revoked'; patientId: string; professionalId: string };

/** The close code for a token that is missing, expired or withdrawn. */
export const CLOSE_UNAUTHORISED = 4401;

export const CLOSE_OTHER_FORMAT = 4426;
