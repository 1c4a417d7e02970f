/** Applied in turn. Each removes one way in which English, Spanish and German spell a name apart. */
const SPELLING_RULES: [RegExp, string][] = [
    [/ph/g, 'f'],
    [/h/g, ''],
    [/y/g, 'i'],
    [/qu|[kz]/g, 'c'],
    [/[ao]e/g, 'e'],
    [/^es(?=[cpt])/, 's'],
    [/m(?=[bfp])/g, 'n'],
    [/([^aeiou])\1/g, '$1'],
    [/(um|[aeo])$/, ''],
];

/** In anything shorter each letter counts: vitamin K is not vitamin C. */
const FEWEST_LETTERS = 5;

/** The same for "chlorthalidone", "clortalidona" and "Chlortalidon". The word must be simplified. */
export function normalizeSpelling(word: string): string {
    if (word.length < FEWEST_LETTERS) return word;
    return SPELLING_RULES.reduce((text, [pattern, by]) => text.replace(pattern, by), word);
}

/** Joins normalized words, so that "mononitrato de isosorbida" is "isosorbide mononitrate". */
export function spellingKey(normalizedWords: string[]): string {
    return normalizedWords
        .filter((word) => word !== 'de')
        .sort()
        .join(' ');
}
