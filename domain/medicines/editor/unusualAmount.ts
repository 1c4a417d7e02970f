import { USUAL_MOST_PIECES } from 'domain/clinical/medicines';
import { parseAmount } from 'domain/input/amount';

import { splitAmount } from '../forms';
import type { Dosing } from '../regimen';
import { amountsOf } from '../schedule';

const PIECES = ['tablet', 'capsule', 'patch', 'injection', 'suppository'];

/** An amount that looks like a strength in the wrong field: "2.5" tablets of 2.5 mg, or 90. */
export function unusualAmount(dosing: Dosing): number | undefined {
    if (!PIECES.includes(dosing.unit)) return undefined;
    const ofStrength = parseAmount(splitAmount(dosing.strength).number);
    return amountsOf(dosing).find(
        (amount) => amount > USUAL_MOST_PIECES || (amount > 1 && amount === ofStrength),
    );
}
