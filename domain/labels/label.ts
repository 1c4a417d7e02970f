/** From the most to the least serious. */
export const INTERACTION_LEVELS = ['avoid', 'caution', 'mentioned', 'expected'] as const;
export type InteractionLevel = (typeof INTERACTION_LEVELS)[number];

export const SECTION_NAMES = ['uses', 'precautions', 'sideEffects', 'interactions'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

/** The paragraphs of each section, as plain text. */
export type Sections = Record<SectionName, string[]>;

export interface LabelWarning {
    /** Ingredients and classes. A medicine with any one of them is meant. */
    about: string[];
    level: Exclude<InteractionLevel, 'mentioned'>;
    reason: string;
    /** Of several warnings of one level, the one with the lowest rank is shown. */
    rank: number;
}

/** As much of a label as search and the interaction check need. */
export interface LabelFacts {
    labelSetId: string;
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
    /** The ingredients of an imported label that no bundled one covers. */
    unbundled?: string[];
    sections: Sections;
    imageUrls: string[];
    pictures: LabelPicture[];
    officialUrl: string | null;
}
