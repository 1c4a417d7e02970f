import type { Form } from '../forms';
import type { Substance } from '../ingredients';
import { attributeAt, descendants, select, textAt, type XmlElement } from './xml';

interface SplProduct {
    name: string;
    genericName: string;
    form: string;
    strength: string;
    substances: Substance[];
}

const UNITS: Record<string, string> = { ug: 'mcg', meq: 'mEq', '[iU]': 'IU', "[USP'U]": 'units' };

const PLAIN_FORMS: [RegExp, Form][] = [
    [/^inject/, 'injection'],
    [/drops/, 'drops'],
    [/^(aerosol|powder), metered|^inhalant/, 'inhaler'],
    [/^(solution|suspension|syrup|elixir)/, 'liquid'],
];

function formOf(product: XmlElement): string {
    const official = attributeAt(product, 'formCode', 'displayName').toLowerCase();
    return (
        PLAIN_FORMS.find(([pattern]) => pattern.test(official))?.[1] ?? official.replace(/,.*/, '')
    );
}

/** "25 mg", or "0.5 mg/2 mL". A unit of "1" means one tablet, patch or puff. */
function strengthOf(ingredient: XmlElement): string {
    return ['quantity/numerator', 'quantity/denominator']
        .flatMap((path, index) => {
            const value = Number(attributeAt(ingredient, path, 'value'));
            const unit = attributeAt(ingredient, path, 'unit');
            if (!value || !unit || unit === '1') return [];
            return `${index && value === 1 ? '' : `${value} `}${UNITS[unit] ?? unit}`;
        })
        .join('/');
}

/** Labellers write names all in capitals, or all without. Short forms such as "XL" are kept. */
function tidyName(name: string): string {
    if (/[a-z]/.test(name) && /[A-Z]/.test(name)) return name;
    const lowered = name.replace(/[A-Z]{4,}|\bAND\b/g, (word) => word.toLowerCase());
    return lowered.charAt(0).toUpperCase() + lowered.slice(1);
}

function productOf(product: XmlElement): SplProduct {
    // At any depth, since a kit keeps its ingredients in its parts.
    const actives = descendants(product, 'ingredient').filter(({ attributes }) =>
        attributes.classCode?.startsWith('ACTI'),
    );
    const strengths = actives.map(strengthOf);
    const hasOneStrength = strengths.every(Boolean) && !select(product, 'part').length;
    return {
        name: tidyName(textAt(product, 'name')),
        genericName: tidyName(textAt(product, 'asEntityWithGeneric/genericMedicine/name')),
        form: formOf(product),
        strength: hasOneStrength ? strengths.join(' + ') : '',
        substances: actives.map((active) => {
            const name = textAt(active, 'ingredientSubstance/name');
            const base = textAt(active, 'ingredientSubstance/activeMoiety/activeMoiety/name');
            return { name, base: base || name };
        }),
    };
}

export function productsOf(body: XmlElement): SplProduct[] {
    const path = 'component/section/subject/manufacturedProduct/manufacturedProduct';
    return select(body, path)
        .map(productOf)
        .filter(({ name, substances }) => name && substances.length);
}
