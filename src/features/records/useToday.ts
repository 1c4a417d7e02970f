import { localDate } from 'domain/time/zone';
import { useFolder } from 'src/context/folder';

import { useNow } from './useNow';

/** The date on the patient's clocks. */
export function useToday(): string {
    return localDate(useNow(), useFolder().zone);
}
