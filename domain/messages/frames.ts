import type { Message } from './records';

/** What a device says over the socket. `auth` comes first. */
export type ClientFrame =
    | { type: 'auth'; token: string }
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
    | { type: 'ready' }
    | { type: 'pong' }
    | { type: 'folder.changed'; patientId: string }
    | { type: 'message.new'; message: Message }
    | { type: 'message.read'; message: Message }
    | { type: 'message.refused'; messageId: string; reason: string }
    | { type: 'link.revoked'; patientId: string; professionalId: string };

/** The close code for a token that is missing, expired or withdrawn. */
export const CLOSE_UNAUTHORISED = 4401;
