import { USUAL_MOST_PIECES } from 'domain/clinical/medicines';
import { parseAmount } from 'domain/input/amount';

import { splitAmount } from '../forms';
import type { Dosing } from '../regimen';

const PIECES = ['tablet', 'capsule', 'patch', 'injection', 'suppository'];

/** An amount that looks like a strength in the wrong field: "2.5" tablets of 2.5 mg, or 90. */
export function unusualAmount({ strength, unit, slots, asNeeded }: Dosing): number | undefined {
    if (!PIECES.includes(unit)) return undefined;
    const ofStrength = parseAmount(splitAmount(strength).number);
    return [asNeeded, ...slots]
        .map((dose) => dose?.amount ?? 0)
        .find((amount) => amount > USUAL_MOST_PIECES || (amount > 1 && amount === ofStrength));
}
