const WIDE_RATE_FLAG = 0b1;

/**
 * Reads a Bluetooth Heart Rate Measurement (0x2A37): a byte of flags, then the rate in one byte or
 * two. `null` when it is too short to hold one.
 *
 * The rest goes unread. Straps report "no skin contact" beside a good rate, and cut short the
 * energy and beat intervals that their flags promise.
 */
export function decodeHeartRate(bytes: Uint8Array): { bpm: number } | null {
    const [flags, low, high] = bytes;
    if (flags === undefined || low === undefined) return null;
    if (!(flags & WIDE_RATE_FLAG)) return { bpm: low };
    return high === undefined ? null : { bpm: low | (high << 8) };
}
