import { simplify } from '../words';

/** Letters of any script, so that a word which cannot be read is still seen to be there. */
const TOKEN = /[a-zµ'’\u00c0-\u00d6\u00d8-\u1fff\u3040-\ud7ff\uff21-\uffdc]+|\d+|[+&]/gi;

export interface Token {
    /** Simplified. "+" and "&" are "and". */
    word: string;
    /** Where it stands in the text. */
    start: number;
    end: number;
}

export function tokensOf(text: string): Token[] {
    return [...text.matchAll(TOKEN)]
        .map(({ 0: typed, index }) => ({
            word: '+&'.includes(typed) ? 'and' : simplify(typed).replace('ß', 'ss'),
            start: index,
            end: index + typed.length,
        }))
        .filter(({ word }) => word);
}

export const isNumber = (word: string): boolean => /^\d/.test(word);
