import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

const LOOK_EVERY_MS = 200;

/** Holds back work that is done ahead of need, until the screen in view has read its records. */
export function OnceIdle({ children }: { children: ReactNode }): ReactNode {
    const queries = useQueryClient();
    const [isIdle, setIsIdle] = useState(false);
    useEffect(() => {
        if (isIdle) return;
        // A read that has just ended is not drawn yet, so it takes two quiet looks in a row.
        let wasQuiet = false;
        const timer = setInterval(() => {
            const isQuiet = !queries.isFetching({ queryKey: ['folder'] });
            if (wasQuiet && isQuiet) setIsIdle(true);
            wasQuiet = isQuiet;
        }, LOOK_EVERY_MS);
        return () => clearInterval(timer);
    }, [isIdle, queries]);
    return isIdle && children;
}
