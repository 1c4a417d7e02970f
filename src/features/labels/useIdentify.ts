import { useMemo } from 'react';

import { identifierFor, type Identify } from 'domain/labels/identify';
import type { Session } from 'src/context/account/session';

import { readCatalogue, useCatalogue } from './useCatalogue';

/**
 * Tells what is in a medicine, offline too. `undefined` until the catalogue has been read. A
 * medicine with an imported label is told by its name.
 */
export function useIdentify(): Identify | undefined {
    const catalogue = useCatalogue();
    return useMemo(() => catalogue && identifierFor(catalogue), [catalogue]);
}

/** The same outside React, from the device's copy alone. */
export async function readIdentify(store: Session['store']): Promise<Identify> {
    return identifierFor(await readCatalogue(store));
}
