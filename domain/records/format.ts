/**
 * The shape of stored records. An app and a server work together only when theirs are equal.
 * Raise it in any release that adds a record type, a field or a kind.
 */
export const RECORD_FORMAT = 2;

/** Release 1.0.0 names no format. */
export const FIRST_FORMAT = 1;

/** Which of the two has to be updated. */
export type Outdated = 'app-outdated' | 'server-outdated';

export function whichIsOutdated(formats: { app: number; server: number }): Outdated | null {
    if (formats.app === formats.server) return null;
    return formats.app < formats.server ? 'app-outdated' : 'server-outdated';
}

export function isOutdated(code: unknown): code is Outdated {
    return code === 'app-outdated' || code === 'server-outdated';
}

export class FormatMismatch extends Error {
    readonly outdated: Outdated;

    constructor(outdated: Outdated) {
        super('The records are in the format of another release');
        this.outdated = outdated;
    }
}
