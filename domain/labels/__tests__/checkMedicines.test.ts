import { openCatalogue } from '../catalogue';
import { checkMedicines, haveSameIngredients } from '../checkMedicines';

const label = (title: string, ...names: string[]) => ({
    labelSetId: title,
    title,
    names,
    ingredients: [title],
    classes: [],
    warnings: [],
});
const catalogue = openCatalogue([label('ramipril', 'Tritace', 'Altace'), label('warfarin')]);
const named = (name: string) => ({ id: name, name });

test('equal clashes come in one order, however the medicines were read', () => {
    const medicines = ['Ramipril', 'Tritace', 'Altace'].map(named);
    for (const read of [medicines, [...medicines].reverse()]) {
        const { clashes } = checkMedicines(read, catalogue).get('Ramipril');
        expect(clashes.map(({ other }) => other.name)).toEqual(['Altace', 'Tritace']);
    }
});

test.each([
    ['Tritace', true],
    ['Warfarin', false],
    ['Ramipril and warfarin', false],
    ['Heart pill', undefined],
])('whether %s has the ingredients of ramipril is %s', (name, answer) => {
    expect(haveSameIngredients(named('Ramipril'), named(name), catalogue)).toBe(answer);
});
