import type { ReactNode } from 'react';

import { sessionConcerns } from 'domain/training/concerns';
import type { TrainingSession } from 'domain/training/records';
import { Chip } from 'src/components/ui';
import { useSessionWords } from 'src/features/training/useSessionWords';

interface Props {
    session: TrainingSession;
}

export function ConcernChips({ session }: Props): ReactNode {
    const words = useSessionWords();
    return sessionConcerns(session).map((concern) => (
        <Chip
            key={concern.kind}
            tone="warning"
            icon="warning-outline"
            label={words.concern(concern)}
        />
    ));
}
