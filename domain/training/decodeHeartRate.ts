const WIDE_RATE_FLAG = 0b1;
/** The strap can sense skin contact, and does. */
const CONTACT_FLAGS = 0b110;

export interface HeartRatePacket {
    bpm: number;
    onSkin: boolean;
}

/**
 * Reads a Bluetooth Heart Rate Measurement (0x2A37): a byte of flags, then the rate in one byte or
 * two. `null` when it is too short to hold one.
 *
 * Straps report "no skin contact" beside a good rate, so that flag drops nothing. The energy and
 * beat intervals go unread: straps cut them short.
 */
export function decodeHeartRate(bytes: Uint8Array): HeartRatePacket | null {
    const [flags, low, high] = bytes;
    if (flags === undefined || low === undefined) return null;
    const onSkin = (flags & CONTACT_FLAGS) === CONTACT_FLAGS;
    if (!(flags & WIDE_RATE_FLAG)) return { bpm: low, onSkin };
    return high === undefined ? null : { bpm: low | (high << 8), onSkin };
}
