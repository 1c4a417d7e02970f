import { useMemo } from 'react';

import { episodesOf, sessionConcerns, type TrainingConcern } from 'domain/safety/training';
import type { Episode, SessionFields } from 'domain/training/records';
import { rateLimitAt } from 'domain/training/zone';
import { useFolder } from 'src/context/folder';

import { usePlan } from './usePlan';

interface SessionFindings {
    episodes: Episode[];
    concerns: TrainingConcern[];
}

/** Judges a session as the server does: by the patient's zone, where it names none of its own. */
export function useSessionFindings(session: SessionFields): SessionFindings {
    const { profile } = useFolder();
    const plan = usePlan().data;
    return useMemo(() => {
        const limit =
            plan === undefined ? undefined : rateLimitAt(session.startedAt, plan, profile);
        const episodes = episodesOf(session, limit);
        return { episodes, concerns: sessionConcerns({ ...session, episodes }) };
    }, [session, plan, profile]);
}
