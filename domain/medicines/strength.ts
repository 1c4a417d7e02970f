/** "100mg" after a name, but not the 3 of "D3", nor the tail of "1 000 IU". */
const ENDS_IN_STRENGTH =
    /^([^\d]*[a-z]{4}|[^\d]*[a-z)]-?\d{0,2}\s)\s*(\d[\d.,/]*)\s*((?:mg|mcg|[µμ]g|g|iu)(?:\/\d*\s?ml)?)(?: (?:tablet|capsule)s?)?$/i;

/** Parts `Aspirin 100mg`, as a pack has it. Left in the name, a strength would outlast a change. */
export function splitStrength(typed: string): { name: string; strength: string } {
    const [, name, number, unit] = ENDS_IN_STRENGTH.exec(typed.trim()) ?? [];
    return name
        ? { name: name.trim(), strength: `${number} ${unit}` }
        : { name: typed, strength: '' };
}

/** Whether `typed` is `strength`, however it is spaced, or just its number. */
export function namesStrength(typed: string, strength: string): boolean {
    const plain = (text = ''): string => text.toLowerCase().replace(/\s/g, '').replaceAll(',', '.');
    return [strength, strength.split(' ')[0]].map(plain).includes(plain(typed));
}
