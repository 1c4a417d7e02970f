import { type ReactNode, useEffect, useState } from 'react';

import { useMedicineCard } from 'src/features/medicine-card/useMedicineCard';
import { useLatestReview } from 'src/features/medicine-review/useMedicineReview';
import { useMedicineUse } from 'src/features/medicine-review/useMedicineUse';
import { useMedicineChecks } from 'src/features/medicines/useMedicineChecks';
import { useSupplies } from 'src/features/medicines/useSupplies';
import { useFilling } from 'src/features/pill-box/useFilling';
import { usePillBox } from 'src/features/pill-box/usePillBox';
import { useNow } from 'src/features/records/useNow';

/** Long enough for the page that is being opened to be drawn first. */
const DELAY_MS = 500;

function useIsSettled(): boolean {
    const [isSettled, setIsSettled] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setIsSettled(true), DELAY_MS);
        return () => clearTimeout(timer);
    }, []);
    return isSettled;
}

function ReviewReads(): ReactNode {
    useMedicineChecks();
    useSupplies();
    useMedicineUse(useNow());
    useLatestReview();
    return null;
}

/** Reads what the review table needs while a professional is still looking at the overview. */
export function ReviewReadAhead(): ReactNode {
    return useIsSettled() && <ReviewReads />;
}

function ToolReads({ first, onRead }: { first: string; onRead: () => void }): ReactNode {
    const reads = [useMedicineCard(), usePillBox(first, useNow())];
    const isRead = reads.every(({ data }) => data);
    useEffect(() => {
        if (isRead) onRead();
    }, [isRead, onRead]);
    return null;
}

/** Reads the card and the pill box once. It then stops watching, so it never slows a confirmation. */
export function ToolsReadAhead(): ReactNode {
    const [isRead, setIsRead] = useState(false);
    const [{ data: filling }] = useFilling();
    const isDue = useIsSettled() && !isRead;
    return isDue && filling && <ToolReads first={filling.first} onRead={() => setIsRead(true)} />;
}
