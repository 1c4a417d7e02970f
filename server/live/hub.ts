import type { FastifyBaseLogger } from 'fastify';

import type { ServerFrame } from 'domain/messages/frames';
import type { Database } from 'server/db/database';
import { readRecords } from 'server/records/readRecords';

import type { LiveEvent } from './events';
import { createListener } from './listener';

/** One signed-in socket. */
export interface Peer {
    send: (frame: ServerFrame) => void;
    /** Closes the socket if its token is no longer good. */
    checkToken: () => Promise<unknown>;
    /** Closes the socket so that its device reconnects, and catches up on what it missed. */
    restart: () => void;
}

/** Passes events on to the sockets of this process. */
export interface Hub {
    /** Once this resolves, the peer misses no event without being restarted. */
    join: (userId: string, peer: Peer) => Promise<unknown>;
    leave: (userId: string, peer: Peer) => void;
    countOf: (userId: string) => number;
    close: () => Promise<void>;
}

export function createHub(database: Database, log: FastifyBaseLogger): Hub {
    const peers = new Map<string, Set<Peer>>();
    const peersOf = (userIds: string[]): Peer[] =>
        userIds.flatMap((id) => [...(peers.get(id) ?? [])]);
    const restart = (userIds: string[]): void => peersOf(userIds).forEach((peer) => peer.restart());
    let delivered = Promise.resolve();

    async function frameFor({ to, ...event }: LiveEvent): Promise<ServerFrame | undefined> {
        if (event.type === 'sign-in.ended') {
            await Promise.all(peersOf(to).map((peer) => peer.checkToken()));
            return undefined;
        }
        if (!('messageId' in event)) return event;
        const { type, patientId, messageId } = event;
        const [message] = await readRecords({ database, patientId }, 'messages', {
            ids: [messageId],
        });
        return message && { type, message };
    }

    /** Frames are made side by side, and sent in the order in which their events were committed. */
    function deliver(event: LiveEvent): void {
        if (!event.to.some((id) => peers.has(id))) return;
        const making = frameFor(event).catch((err: unknown) => {
            log.error({ err }, 'event not delivered');
            restart(event.to);
        });
        delivered = delivered.then(async () => {
            const frame = await making;
            if (frame) peersOf(event.to).forEach((peer) => peer.send(frame));
        });
    }

    const listener = createListener(database, deliver, () => restart([...peers.keys()]));
    return {
        join: (userId, peer) => {
            peers.set(userId, (peers.get(userId) ?? new Set<Peer>()).add(peer));
            return listener.ready();
        },
        leave: (userId, peer) => {
            peers.get(userId)?.delete(peer);
            if (!peers.get(userId)?.size) peers.delete(userId);
        },
        countOf: (userId) => peers.get(userId)?.size ?? 0,
        close: async () => {
            await listener.close();
            await delivered;
        },
    };
}
