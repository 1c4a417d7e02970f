import type { MedicineFacts } from './label';
import { createLexicon } from './names/lexicon';
import { createNameReader, type NameReading } from './names/readName';
import type { LabelMatch } from './search';
import { createVocabularySearch, tellingWords } from './searchVocabulary';
import { applyRules, type Entry, type OwnRule, type Rules, type Vocabulary } from './vocabulary';

/** All that is bundled but the leaflets' text, as the server sends it to a device. */
export interface CatalogueData {
    vocabulary: Vocabulary;
    rules: Rules;
}

/** The same, ready to look up. The server and each device hold one. */
export interface Catalogue {
    ownRules: OwnRule[];
    find: (labelSetId: string) => MedicineFacts | undefined;
    read: (name: string, form?: string) => NameReading<MedicineFacts>;
    tellingWords: (text: string) => string;
    search: (typed: string) => LabelMatch[];
}

/** Screens check the same names at every render, and the editor a new one at every key. */
const MOST_READINGS_KEPT = 5000;

function once<Value>(make: () => Value): () => Value {
    let value: Value | undefined;
    return () => (value ??= make());
}

export function openCatalogue({ vocabulary, rules }: CatalogueData): Catalogue {
    const { entries } = vocabulary;
    const byId = new Map(
        entries.filter(({ leaflet }) => leaflet).map((one) => [one.labelSetId, one]),
    );
    const knownFacts = new WeakMap<Entry, MedicineFacts>();
    const readings = new Map<string, NameReading<MedicineFacts>>();
    const lexicon = once(() => createLexicon(vocabulary));
    const reader = once(() => createNameReader(vocabulary, lexicon()));
    // Indexed at the first search, which most launches of the app never make.
    const search = once(() => createVocabularySearch(entries, lexicon(), reader()));

    function factsOf(entry: Entry): MedicineFacts {
        const { labelSetId, title, subtitle, ingredients, classes } = entry;
        const { strengths = [], forms = [] } = byId.get(labelSetId)?.leaflet ?? {};
        const facts = knownFacts.get(entry) ?? {
            ...{ labelSetId, title, subtitle, ingredients, classes, strengths },
            ...applyRules(entry, rules),
            names: [...entry.names, ...entry.brands],
            forms: entry.onlyAs ?? forms,
        };
        knownFacts.set(entry, facts);
        return facts;
    }

    function read(name: string, form = ''): NameReading<MedicineFacts> {
        const key = `${form}\n${name}`;
        const kept = readings.get(key);
        if (kept) return kept;
        const { found, ...rest } = reader()(name, form);
        const reading = { ...rest, found: found.map(factsOf) };
        if (readings.size >= MOST_READINGS_KEPT) readings.clear();
        readings.set(key, reading);
        return reading;
    }

    return {
        ownRules: rules.own,
        find: (labelSetId) => {
            const entry = byId.get(labelSetId);
            return entry && factsOf(entry);
        },
        read,
        tellingWords: (text) => tellingWords(text, lexicon()),
        search: (typed) =>
            search()(typed).map((match) => ({ ...match, label: factsOf(match.label) })),
    };
}
