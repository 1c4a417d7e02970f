/** Lower case, without accents or apostrophes: "St John’s" and "ST JOHNS" come out alike. */
export function simplify(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f'’‘`]/g, '')
        .toLowerCase();
}

/** The runs of letters and of digits in a text, simplified. */
export function wordsOf(text: string): string[] {
    return simplify(text).match(/[a-zβ]+|\d+/g) ?? [];
}

/** A name in the one spelling by which names are compared. */
export function phraseOf(text: string): string {
    return wordsOf(text).join(' ');
}

export function distinct<Item>(items: Item[]): Item[] {
    return [...new Set(items)];
}
