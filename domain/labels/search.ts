import SearchableMap from 'minisearch/SearchableMap';

import type { MedicineFacts } from './label';
import { nameWords, queryWords } from './query';

export const MOST_MATCHES = 8;

type Titled = Pick<MedicineFacts, 'title'>;

export interface LabelMatch<Found extends Titled = MedicineFacts> {
    label: Found;
    /** Whichever of its names matched. */
    name: string;
    /** The name is like what was typed, but does not hold it. */
    near: boolean;
}

/** Each needs every word of the text to match: to share "acid" is no likeness. */
export interface NameIndex<Found extends Titled> {
    beginning: (text: string) => LabelMatch<Found>[];
    alike: (text: string) => LabelMatch<Found>[];
}

/** The names that hold a word, by their place in the list, with the slips that it took. */
type Hits = Iterable<[places: number[], slips: number]>;

/** A slip within so many letters is caught before the whole name has been typed. */
const START_LETTERS = 6;

/** Swapping two letters counts as two slips. */
function slipsAllowed({ length }: string): number {
    if (length < 4) return 0;
    return length < 8 ? 1 : 2;
}

/** The first match of each label. */
export function onePerLabel<Found extends Titled>(all: LabelMatch<Found>[]): LabelMatch<Found>[] {
    const best = new Map<Found, LabelMatch<Found>>();
    for (const match of all) if (!best.has(match.label)) best.set(match.label, match);
    return [...best.values()].slice(0, MOST_MATCHES);
}

/** Of equally good matches, those of the earlier labels come first. */
export function indexNames<Found extends Titled>(
    labels: Found[],
    namesOf: (label: Found) => string[],
): NameIndex<Found> {
    const names = labels.flatMap((label) =>
        [label.title, ...namesOf(label)].map((name) => {
            const words = nameWords(name);
            return { label, name, words, phrase: words.join(' ') };
        }),
    );
    const tree = new SearchableMap<number[]>();
    for (const [place, { words }] of names.entries()) {
        for (const word of words) tree.fetch(word, () => []).push(place);
    }
    let starts: SearchableMap<number[]> | undefined;

    const begunBy = (word: string): Hits => [[[...tree.atPrefix(word).values()].flat(), 0]];
    const spelledLike = (word: string): Hits => [
        ...begunBy(word),
        ...tree.fuzzyGet(word, slipsAllowed(word)).values(),
    ];

    function begunLike(word: string): Hits {
        if (!starts) {
            starts = new SearchableMap();
            for (const [whole, places] of tree) {
                starts.fetch(whole.slice(0, START_LETTERS), () => []).push(...places);
            }
        }
        return word.length === START_LETTERS ? starts.fuzzyGet(word, 1).values() : [];
    }

    function lookUp(text: string, hitsOf: (word: string) => Hits): LabelMatch<Found>[] {
        const query = queryWords(text);
        const [first = [], ...others] = query.map((word) => {
            const slipsAt = new Map<number, number>();
            for (const [places, slips] of hitsOf(word)) {
                for (const at of places) slipsAt.set(at, Math.min(slips, slipsAt.get(at) ?? slips));
            }
            return slipsAt;
        });
        const searchText = query.join(' ');
        const ranked = [...first].flatMap(([place, firstSlips]) => {
            const slips = others.reduce((sum, hits) => sum + (hits.get(place) ?? NaN), firstSlips);
            const entry = names[place];
            if (!entry || Number.isNaN(slips)) return [];
            const { label, name, words, phrase } = entry;
            // The whole name, then the start of a title, then the start of any other name.
            const fit = phrase === searchText ? 0 : phrase.startsWith(searchText) ? 2 : 4;
            return [
                {
                    entry,
                    slips,
                    fit: fit + Number(name !== label.title),
                    size: words.length,
                    place,
                },
            ];
        });
        ranked.sort(
            (one, other) =>
                one.slips - other.slips ||
                one.fit - other.fit ||
                one.size - other.size ||
                one.place - other.place,
        );
        const near = hitsOf !== begunBy;
        return onePerLabel(ranked.map(({ entry: { label, name } }) => ({ label, name, near })));
    }

    return {
        beginning: (text) => lookUp(text, begunBy),
        alike: (text) => {
            const whole = lookUp(text, spelledLike);
            return whole.length ? whole : lookUp(text, begunLike);
        },
    };
}

/** Searches a few labels that are not in the vocabulary. */
export function searchLabels<Found extends Pick<MedicineFacts, 'title' | 'names'>>(
    labels: Found[],
    typed: string,
    tellingWords: string,
): LabelMatch<Found>[] {
    const index = indexNames(labels, ({ names }) => names);
    const sure = index.beginning(typed);
    return sure.length ? sure : index.alike(tellingWords);
}

/** Joins the matches of several searches. Near ones are offered only when there is no other. */
export function bestMatches<Match extends LabelMatch>(...lists: Match[][]): Match[] {
    const sure = lists.flat().filter(({ near }) => !near);
    return sure.length ? sure : lists.flat();
}
