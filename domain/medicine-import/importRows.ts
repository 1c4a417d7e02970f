import type { LabelSource } from 'domain/labels/identify';
import {
    type MedicineDraft,
    medicineForm,
    type MedicineValues,
} from 'domain/medicines/editor/medicineForm';

import { type LineQuestion, questionOf } from './lineQuestions';
import { lineValues } from './lineValues';
import { readEntry, type ReadLine } from './readLine';
import { type ListEntry, splitList } from './splitList';

/** One entry of a pasted list, while it is being checked. */
export interface ImportRow extends ListEntry {
    /** The id that its medicine will have. */
    id: string;
    line: ReadLine;
    /** What the person made of it in the editor, which replaces `line`. */
    edited?: MedicineValues;
    isLeftOut: boolean;
    /** They were told that it is on the list already, and want a second entry. */
    isSecondEntry?: boolean;
}

const wordsAround = ({ typed, notTakenUnder, remarks }: ListEntry): string =>
    [typed, notTakenUnder, ...remarks].join('\n');

/** A row among `earlier` whose words have not changed keeps its answers. */
export function importRows(
    text: string,
    labels: LabelSource,
    newId: () => string,
    earlier: ImportRow[] = [],
): ImportRow[] {
    const unclaimed = new Set(earlier);
    return splitList(text, (words) => labels.read(words).found.length > 0).map((entry) => {
        const same = [...unclaimed].find((row) => wordsAround(row) === wordsAround(entry));
        if (same && unclaimed.delete(same)) return same;
        const isLeftOut = entry.isHeading || entry.notTakenUnder !== null;
        return { ...entry, id: newId(), line: readEntry(entry, labels), isLeftOut };
    });
}

export function rowValues({ edited, line }: ImportRow, today: string): MedicineValues {
    return edited ?? lineValues(line, today);
}

export type RowOutcome =
    { draft: MedicineDraft; question?: undefined } | { draft?: undefined; question: LineQuestion };

/** A row goes through the editor's own checks. One that fails them counts as not understood. */
export function outcomeOf(row: ImportRow, today: string): RowOutcome {
    const question = !row.edited && questionOf(row.line, today);
    if (question) return { question };
    const draft = medicineForm(today, false).safeParse(rowValues(row, today)).data;
    return draft ? { draft } : { question: { about: 'directions', answers: [] } };
}
