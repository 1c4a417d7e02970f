/** From the most to the least serious. */
export const INTERACTION_LEVELS = ['avoid', 'caution', 'mentioned', 'expected'] as const;
export type InteractionLevel = (typeof INTERACTION_LEVELS)[number];

export const SECTION_NAMES = ['uses', 'precautions', 'sideEffects', 'interactions'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

/** The paragraphs of each section, as plain text. Only our own summaries cover a missed dose. */
export type Sections = Record<SectionName, string[]> & { missedDose?: string[] };

export interface Verdict {
    level: Exclude<InteractionLevel, 'mentioned'>;
    reason: string;
}

/** Replaces a warning's verdict when the daily amount of one ingredient is known. */
export interface DoseLimit {
    ingredient: string;
    mostMg: number;
    over: Verdict;
    within?: Verdict;
}

export interface LabelWarning extends Verdict {
    /** Ingredients and classes. A medicine with any one of them is meant. */
    about: string[];
    /** Of several warnings of one level, the one with the lowest rank is shown. */
    rank: number;
    /** What to do meanwhile, where "don't stop a prescribed medicine" would be wrong. */
    advice?: string;
    limit?: DoseLimit;
    /** It holds until so long after the last dose of either medicine, and no longer. */
    gapHours?: number;
}

/** What search and the interaction check need to know of a medicine. */
export interface MedicineFacts {
    /** `null` for a medicine that has no leaflet. */
    labelSetId: string | null;
    title: string;
    /** A few words to tell it by: what a bundled medicine is, or who makes an imported one. */
    subtitle: string;
    /** International names, short forms and brands. */
    names: string[];
    ingredients: string[];
    classes: string[];
    /** The words by which an official label would refer to this medicine. */
    knownAs: string[];
    strengths: string[];
    forms: string[];
    warnings: LabelWarning[];
}

/** A label without its text and pictures. */
export interface LabelFacts extends MedicineFacts {
    labelSetId: string;
}

export interface LabelPicture {
    /** A path on the server. Its last part is a digest of the file, so the file never changes. */
    url: string;
    kind: 'drawing' | 'pill' | 'pack';
    /** Strength and maker, where they are known. */
    caption: string;
}

export interface Label extends LabelFacts {
    /** `bundled` is our own summary; `imported` is an official label's text. */
    origin: 'bundled' | 'imported';
    /** The ingredients of an imported label that the vocabulary does not know. */
    unbundled?: string[];
    sections: Sections;
    imageUrls: string[];
    pictures: LabelPicture[];
    officialUrl: string | null;
}
