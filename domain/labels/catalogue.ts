import type { LabelFacts } from './label';
import { createRecogniser, type Recognise } from './recognise';
import { createLabelSearch, type LabelSearch } from './search';

/** The bundled labels, ready to look up. The server and each device hold one. */
export interface Catalogue<Entry extends LabelFacts = LabelFacts> {
    labels: Entry[];
    find: (labelSetId: string) => Entry | undefined;
    recognise: Recognise;
    search: LabelSearch<Entry>;
}

export function openCatalogue<Entry extends LabelFacts>(labels: Entry[]): Catalogue<Entry> {
    const byId = new Map(labels.map((label) => [label.labelSetId, label]));
    let search: LabelSearch<Entry> | undefined;
    return {
        labels,
        find: (labelSetId) => byId.get(labelSetId),
        recognise: createRecogniser(labels),
        // Indexed at the first search, which most launches of the app never make.
        search: (typed) => (search ??= createLabelSearch(labels))(typed),
    };
}
