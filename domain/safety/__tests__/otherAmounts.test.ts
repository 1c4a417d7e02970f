import { unplannedDose } from 'domain/agenda/asNeeded';
import { confirm, withAmount } from 'domain/agenda/commands';
import { at, day, MADRID, prescribe, tablets } from 'test/support/agenda';

import { detectOtherAmounts } from '../otherAmounts';
import { identify } from './enteredMedicine';

const DAILY = tablets('', ['08:00']);

const brief = (name, doses) =>
    detectOtherAmounts(doses, identify({ name }).groups).map(
        ({ severity, finding }) => `${severity} ${finding.departure} ${finding.times}`,
    );

test.each([
    ['Adiro 100', [1, 1], []],
    ['Adiro 100', [0.5], ['warning less 1']],
    ['Adiro 100', [0.5, 1, 0.5], ['warning less 2']],
    ['Adiro 100', [1, 0.5, 0.5], ['urgent less 2']],
    ['Adiro 100', [0.5, 2], ['warning less 1', 'warning more 1']],
    ['Concor', [0.5, 0.5, 0.5], ['warning less 3']],
    ['Vitamin D', [0.5, 0.5, 3], []],
])('%s, planned as one tablet a day and taken as %j, gives %j', (name, amounts, expected) => {
    const { dosesOn } = prescribe(name, DAILY);
    const doses = amounts.map(
        (amount, count) =>
            confirm(withAmount(dosesOn(day(count))[0], amount), at('08:00', count)).fields,
    );
    expect(brief(name, doses.reverse())).toEqual(expected);
});

test('an extra dose is reported, unless it is a nitrate for chest pain, which has its own alert', () => {
    function extra(name, details) {
        const dose = unplannedDose(
            'id',
            prescribe(name, DAILY).plan.medicine,
            DAILY,
            at('12:00'),
            MADRID,
        );
        return brief(name, [confirm(dose, at('12:00'), details).fields]);
    }
    expect(extra('Sintrom', {})).toEqual(['warning extra 1']);
    expect(extra('GTN spray', { chestPain: {} })).toEqual([]);
});
