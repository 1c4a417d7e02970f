/** What became of one document or one row. */
export interface Outcome {
    source: string;
    /** Why it was skipped. */
    problem?: string;
    /** What it was imported without. */
    note?: string;
}

/** A fault of one file. The import goes on without it, whereas any other error ends the import. */
export class BadFile extends Error {}

/** `work` may give a note. */
export async function outcomeOf(
    source: string,
    work: () => Promise<string | void>,
): Promise<Outcome> {
    try {
        return { source, note: (await work()) ?? undefined };
    } catch (error) {
        if (error instanceof BadFile) return { source, problem: error.message };
        throw error;
    }
}
