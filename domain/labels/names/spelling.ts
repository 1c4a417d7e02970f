/** Applied in turn. Each removes one way in which English, Spanish and German spell a name apart. */
const LEVELLINGS: [RegExp, string][] = [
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
export function levelled(word: string): string {
    if (word.length < FEWEST_LETTERS) return word;
    return LEVELLINGS.reduce((text, [pattern, by]) => text.replace(pattern, by), word);
}

/** Joins levelled words, so that "mononitrato de isosorbida" is "isosorbide mononitrate". */
export function spellingKey(levelledWords: string[]): string {
    return levelledWords
        .filter((word) => word !== 'de')
        .sort()
        .join(' ');
}
