import { haveSameIngredients } from 'domain/labels/checkMedicines';
import type { DescribedMedicine, LabelSource } from 'domain/labels/identify';
import { simplify } from 'domain/labels/words';

import { splitStrength } from './strength';

const bareName = ({ name }: DescribedMedicine): string => simplify(splitStrength(name).name);

export function haveSameName(one: DescribedMedicine, other: DescribedMedicine): boolean {
    return bareName(one) === bareName(other);
}

/** Whether listing both would list one medicine twice: by its name, or by its ingredients. */
export function isSameMedicine(
    one: DescribedMedicine,
    other: DescribedMedicine,
    labels: LabelSource | undefined,
): boolean {
    return haveSameName(one, other) || (labels && haveSameIngredients(one, other, labels)) === true;
}
