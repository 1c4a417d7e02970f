import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { decodeError } from 'domain/input/fieldError';

import { english } from './english';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof english;
    }
}

// Hermes has no `Intl.PluralRules`. i18next then tells only `_one` from `_other`, which is all that
// English needs; a language with more forms has to bring a polyfill.
void i18next.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en: english },
    initAsync: false,
    // React escapes what it shows. Whoever builds HTML from a string escapes it there.
    interpolation: { escapeValue: false },
});

export { i18next as i18n };

/**
 * i18next resolves a key anew on every call, which adds up over the rows of a list. This keeps each
 * answer, so it is only for words whose arguments have few values.
 */
export function remembered<Args extends (string | number | boolean)[]>(
    words: (...args: Args) => string,
): (...args: Args) => string {
    const answers = new Map<string, string>();
    return (...args) => {
        const key = [i18next.language, ...args].join('/');
        const answer = answers.get(key) ?? words(...args);
        answers.set(key, answer);
        return answer;
    };
}

/**
 * A schema's or the server's error in the reader's language. Translations go in the `errors`
 * namespace, by code. English needs none: its wording is in each area's `domain/AREA/errors.ts`.
 */
export function sentence(encoded: string): string {
    const { code, params = {}, message } = decodeError(encoded);
    const { language, services } = i18next;
    const template: unknown = code && i18next.getResource(language, 'errors', code);
    if (typeof template !== 'string') return message;
    return services.interpolator.interpolate(template, params, language, {});
}
