import type { Sample } from './samples';

const PAGE_LENGTH = 120;

/** Every sample so far, in pages that never change once full, so a long session costs no more. */
export interface SampleLog {
    fullPages: readonly (readonly Sample[])[];
    lastPage: readonly Sample[];
}

export const EMPTY_LOG: SampleLog = { fullPages: [], lastPage: [] };

/** Of several readings in one second the highest stands, so that no peak is lost to jitter. */
export function logSample({ fullPages, lastPage }: SampleLog, sample: Sample): SampleLog {
    const last = lastPage.at(-1);
    if (last?.t === sample.t) {
        return {
            fullPages,
            lastPage: [...lastPage.slice(0, -1), last.bpm > sample.bpm ? last : sample],
        };
    }
    return lastPage.length < PAGE_LENGTH
        ? { fullPages, lastPage: [...lastPage, sample] }
        : { fullPages: [...fullPages, lastPage], lastPage: [sample] };
}

export function samplesSince({ fullPages, lastPage }: SampleLog, first: number): Sample[] {
    const firstPage = fullPages.findLastIndex(([opening]) => opening && opening.t <= first);
    return [...fullPages.slice(Math.max(0, firstPage)), lastPage]
        .flat()
        .filter(({ t }) => t >= first);
}
