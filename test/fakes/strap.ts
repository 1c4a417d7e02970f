/** A chest strap, as either fake radio sees it. Like a real one, it serves one connection. */
export function createStrap(id = 'ours', battery: number | null = 80) {
    const strap = {
        id,
        name: `Strap ${id}`,
        battery,
        on: true,
        attempts: 0,
        connection: null as { notify?: (bytes: number[]) => void; drop: () => void } | null,
        send: (...bytes: number[]) => strap.connection?.notify?.(bytes),
        /** As a strap that is worn sends it, with skin contact. */
        beat: (bpm: number) => strap.send(0x06, bpm),
        switchOn: () => void (strap.on = true),
        switchOff: () => {
            strap.on = false;
            strap.connection?.drop();
        },
    };
    return strap;
}

export type Strap = ReturnType<typeof createStrap>;

/** What is in range, and whether the device's own Bluetooth is switched on. */
export interface Airwaves {
    straps: Strap[];
    powered: boolean;
}
