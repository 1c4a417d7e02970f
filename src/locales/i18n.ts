import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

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
 * A schema's or the server's message in the reader's language. The English sentence is its own
 * key, in a `sentences` namespace that English has no need of.
 */
export function sentence(message: string): string {
    const translated: unknown = i18next.getResource(i18next.language, 'sentences', message, {
        keySeparator: false,
    });
    return typeof translated === 'string' ? translated : message;
}
