import type { LabelFacts } from 'domain/labels/label';

import { useLabelSource } from './useLabelSource';

export function useLabelFacts(labelSetId: string | null | undefined): LabelFacts | undefined {
    const source = useLabelSource([labelSetId]);
    return labelSetId ? source?.find(labelSetId) : undefined;
}
