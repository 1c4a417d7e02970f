import { type ReactNode, useEffect, useState } from 'react';

import { useMedicineUse } from 'src/features/medicine-review/useMedicineUse';
import { useLatestReview } from 'src/features/medicine-review/useMedicineReview';
import { useMedicineChecks } from 'src/features/medicines/useMedicineChecks';
import { useSupplies } from 'src/features/medicines/useSupplies';
import { useNow } from 'src/features/records/useNow';

/** Long enough for the page that is being opened to be drawn first. */
const DELAY_MS = 500;

function Reads(): ReactNode {
    useMedicineChecks();
    useSupplies();
    useMedicineUse(useNow());
    useLatestReview();
    return null;
}

/** Reads what the review table needs while a professional is still looking at the overview. */
export function ReviewPrefetch(): ReactNode {
    const [isTime, setIsTime] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setIsTime(true), DELAY_MS);
        return () => clearTimeout(timer);
    }, []);
    return isTime && <Reads />;
}
