import { isKnownAllergen, matchAllergy } from 'domain/labels/allergens';
import { identifierFor } from 'domain/labels/identify';

import { bundled } from '../bundled/bundled';

const identify = identifierFor(bundled);

test.each([
    ['penicillin', 'Augmentin', 'class'],
    ['Penicilina', 'Keflex', 'related'],
    ['ACE inhibitors', 'Lotrel', 'class'],
    ['lisinopril', 'Ramipril', 'class'],
    ['ramipril', 'Entresto', 'related'],
    ['statins', 'Inegy', 'class'],
    ['sulfa', 'Bactrim DS', 'class'],
    ['sulfa drugs', 'Lasix', 'related'],
    ['sulfa', 'Ferrous sulfate', null],
    ['Aspirin', 'Adiro 100', 'ingredient'],
    ['NSAIDs', 'Ibuprofen gel', 'class'],
    ['clarithromycin', 'Amoxicillin', null],
    ['statins', 'Nystatin', null],
])('an allergy to %s and %s: %s', (allergen, name, match) => {
    expect(isKnownAllergen(allergen, identify)).toBe(true);
    expect(matchAllergy(allergen, { name }, identify)).toBe(match);
});
