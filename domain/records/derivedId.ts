import { parse, v5 } from 'uuid';

// Stored ids derive from this value, so it can never change.
const NAMESPACE = parse('6f1d0c52-8a47-4b3e-9d15-2c7be0a4f9c3');

/** An id that every device and the server arrive at on their own, given the same parts. */
export function derivedId(...parts: string[]): string {
    return v5(parts.join('/'), NAMESPACE);
}
