import type { ReactNode } from 'react';

import type { TrainingSession } from 'domain/training/records';
import { Chip } from 'src/components/ui';
import { concernWords } from 'src/features/training/sessionWords';
import { useSessionFindings } from 'src/features/training/useSessionFindings';

interface Props {
    session: TrainingSession;
}

export function ConcernChips({ session }: Props): ReactNode {
    return useSessionFindings(session)
        .concerns.map(concernWords)
        .map((label) => <Chip key={label} tone="warning" icon="warning-outline" label={label} />);
}
