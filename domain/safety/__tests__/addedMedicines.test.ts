import { at, day } from 'test/support/agenda';

import { detectAdditions } from '../addedMedicines';
import { changed, entered, listOf } from './enteredMedicine';

/** What is raised when the patient adds `name` on the second day. */
function adding(name, others = [], allergens = []) {
    const plan = entered(name, 'patient', { startDate: day(1) });
    const allergies = allergens.map((substance) => ({ id: substance, substance, kind: 'allergy' }));
    const [{ severity, finding }] = detectAdditions(plan, listOf([plan, ...others], allergies));
    return { severity, ...finding };
}

const stoppedAt = (plan, time) =>
    changed(plan, { stops: [time.toISOString()] }, time, { by: 'nurse' });

test.each([
    ['Sildenafil', 'Nitroglycerin', 'urgent'],
    ['Spironolactone', 'Ramipril', 'warning'],
    ['Vitamin D', 'Ramipril', 'notice'],
])('%s beside %s is %s', (name, other, severity) => {
    const clashesWith = severity === 'notice' ? [] : [other];
    expect(adding(name, [entered(other, 'nurse')])).toMatchObject({ severity, clashesWith });
});

test('an allergy is urgent', () => {
    expect(adding('Amoxicillin', [], ['Penicillin', 'Latex'])).toMatchObject({
        severity: 'urgent',
        allergies: ['Penicillin'],
    });
});

test('a name that could not be checked says so', () => {
    expect(adding('Zzyzx drops')).toMatchObject({ severity: 'notice', understood: 'none' });
});

test('a caution of its own is named in its notice', () => {
    expect(adding('Sildenafil')).toMatchObject({ severity: 'notice', warnings: ['heartAttack'] });
});

const isClash = (nitrate) => adding('Sildenafil', [nitrate]).clashesWith.length > 0;

test('it is judged by the list that it joined, whatever became of that afterwards', () => {
    const nitrate = entered('Nitroglycerin', 'nurse', { startDate: day(-60) });
    expect(isClash(stoppedAt(nitrate, at('12:00', -30)))).toBe(false);
    expect(isClash(stoppedAt(nitrate, at('12:00', 2)))).toBe(true);
});

test.each([
    ['nurse', 7, true],
    ['nurse', 8, false],
    ['patient', 2, false],
])('a nitrate that the %s adds on day %p counts against it: %p', (author, count, counts) => {
    expect(isClash(entered('Nitroglycerin', author, { startDate: day(count) }))).toBe(counts);
});
