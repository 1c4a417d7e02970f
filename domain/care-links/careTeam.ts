import type { Change } from 'domain/records/registry';

import type { CareLink } from './records';

/** The professionals whose link is active once these changes are made. */
export function careTeamAfter(careTeam: string[], changes: Change[]): string[] {
    const team = new Set(careTeam);
    for (const { type, record } of changes) {
        if (type !== 'care-links') continue;
        const { professionalId, status } = record as CareLink;
        if (status === 'active') team.add(professionalId);
        else team.delete(professionalId);
    }
    return [...team];
}
