import { z } from 'zod';

import { id } from 'domain/input/fields';
import type { ClientFrame } from 'domain/messages/frames';

/** A message's content is checked where it is stored, so that its sender gets the reason. */
export const clientFrame = z.discriminatedUnion('type', [
    z.object({ type: z.literal('auth'), token: z.string() }),
    z.object({ type: z.literal('ping') }),
    z.object({
        type: z.literal('message.send'),
        clientId: z.string().min(1).max(200),
        recipientId: z.string().catch(''),
        body: z.string().catch(''),
        writtenAt: z.string().optional().catch(undefined),
    }),
    z.object({ type: z.literal('message.read'), patientId: id, messageId: id }),
]);

export function readFrame(text: string): ClientFrame | undefined {
    try {
        return clientFrame.parse(JSON.parse(text));
    } catch {
        return undefined;
    }
}
