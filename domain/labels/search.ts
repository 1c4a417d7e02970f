import MiniSearch, { type SearchOptions } from 'minisearch';

import type { LabelFacts } from './label';
import { LOOKALIKES } from './lookalikes';
import { nameWords, queryWords } from './query';
import { wordsOf } from './words';

export const MOST_MATCHES = 8;

export interface LabelMatch<Found extends LabelFacts = LabelFacts> {
    label: Found;
    /** Whichever of its names matched. */
    name: string;
    /** The name is like what was typed, but does not hold it. */
    near: boolean;
}

export type LabelSearch<Found extends LabelFacts> = (typed: string) => LabelMatch<Found>[];

/** Swapping two letters counts as two slips. */
function slipsAllowed(word: string): number {
    if (word.length < 4 || LOOKALIKES.has(word)) return 0;
    return word.length < 6 ? 1 : 2;
}

/** Indexed too, so that a slip in the first letters is caught before the whole name is typed. */
const startOf = (word: string): string => word.slice(0, 6);

/** Tried in turn, until one finds something. Only the first is sure of what was meant. */
const ATTEMPTS: SearchOptions[] = [
    { combineWith: 'AND', prefix: true },
    { combineWith: 'AND', prefix: true, fuzzy: slipsAllowed },
    {
        combineWith: 'OR',
        prefix: ({ length }) => length > 3,
        fuzzy: slipsAllowed,
        // The D of "Zyrtec-D" tells less than the brand does.
        boostTerm: ({ length }) => (length > 2 ? 1 : 0.3),
    },
    { combineWith: 'AND', fields: ['start'], fuzzy: (word) => Math.min(slipsAllowed(word), 1) },
];

export function createLabelSearch<Found extends LabelFacts>(labels: Found[]): LabelSearch<Found> {
    const entries = labels
        .flatMap((label) => [label.title, ...label.names].map((name) => ({ label, name })))
        .map((entry, id) => ({
            ...entry,
            id,
            phrase: nameWords(entry.name).join(' '),
            start: startOf(entry.name),
        }));
    const index = new MiniSearch({
        fields: ['name', 'start'],
        tokenize: nameWords,
        searchOptions: { fields: ['name'] },
    });
    index.addAll(entries);

    function ranked(query: string, options: SearchOptions): typeof entries {
        const hits = index.search(query, options).flatMap(({ id, score }) => {
            const entry = entries[id as number];
            if (!entry) return [];
            const { phrase, name, label } = entry;
            const weight = name === label.title ? 2 : 1;
            // The whole name, then the start of a title, then the start of any other name.
            const fit = phrase === query ? 3 : phrase.startsWith(query) ? weight : 0;
            return [{ entry, fit, score: score * weight, size: wordsOf(name).length }];
        });
        hits.sort(
            (one, other) => other.fit - one.fit || other.score - one.score || one.size - other.size,
        );
        return hits.map(({ entry }) => entry);
    }

    return (typed) => {
        const query = queryWords(typed).join(' ');
        const best = new Map<Found, LabelMatch<Found>>();
        for (const options of ATTEMPTS) {
            const near = options !== ATTEMPTS[0];
            for (const { label, name } of ranked(query, options)) {
                if (!best.has(label)) best.set(label, { label, name, near });
            }
            if (best.size) break;
        }
        return [...best.values()].slice(0, MOST_MATCHES);
    };
}

/** Joins the matches of several searches. Near ones are offered only when there is no other. */
export function bestMatches<Match extends LabelMatch>(...lists: Match[][]): Match[] {
    const sure = lists.flat().filter(({ near }) => !near);
    return (sure.length ? sure : lists.flat()).slice(0, MOST_MATCHES);
}
