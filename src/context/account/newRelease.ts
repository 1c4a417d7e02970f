import type { Socket } from 'src/api/socket';
import type { Device } from 'src/services/device';
import { createObservable, type Observable } from 'src/utils/signal';

/** Whether reloading would bring a new release. An upgrade restarts the server, and so the socket. */
export function watchForNewRelease({ updates }: Device, socket: Socket): Observable<boolean> {
    const available = createObservable(false);
    socket.onFrame(({ type }) => {
        // A check that fails is made again with the next connection.
        if (type === 'ready') updates?.isAvailable().then(available.set, () => undefined);
    });
    return available;
}
