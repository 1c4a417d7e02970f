import type { MedicineFacts } from 'domain/labels/label';

import { useLabelSource } from './useLabelSource';

export function useLabelFacts(labelSetId: string | null | undefined): MedicineFacts | undefined {
    const source = useLabelSource([labelSetId]);
    return labelSetId ? source?.find(labelSetId) : undefined;
}
