import { z } from 'zod';

import type { ClientFrame } from 'domain/messages/frames';

/** A frame's content is checked where it is acted on, so that its sender gets the reason. */
export const clientFrame = z.discriminatedUnion('type', [
    z.object({ type: z.literal('auth'), token: z.string(), format: z.int().optional() }),
    z.object({ type: z.literal('ping') }),
    z.object({
        type: z.literal('message.send'),
        clientId: z.string().max(200).catch(''),
        recipientId: z.string().catch(''),
        body: z.string().catch(''),
        writtenAt: z.string().optional().catch(undefined),
    }),
    z.object({
        type: z.literal('message.read'),
        patientId: z.string().catch(''),
        messageId: z.string().max(200).catch(''),
    }),
]);

export function readFrame(text: string): ClientFrame | undefined {
    try {
        return clientFrame.parse(JSON.parse(text));
    } catch {
        return undefined;
    }
}
