import type { ReactNode } from 'react';

import type { Outdated } from 'domain/records/format';
import { useUpdateAdvice } from 'src/features/sync/useUpdateAdvice';

import { StopPage } from './StopPage';

interface Props {
    outdated: Outdated;
    children?: ReactNode;
}

/** Stands in for records that this release cannot open at all. */
export function OutdatedPage({ outdated, children }: Props): ReactNode {
    return (
        <StopPage icon="arrow-up-circle-outline" {...useUpdateAdvice(outdated)}>
            {children}
        </StopPage>
    );
}
