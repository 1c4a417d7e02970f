import type { Role } from 'domain/records/recordType';
import type { Path } from 'src/features/navigation/path';

export interface Destination {
    name: 'agenda' | 'treatment' | 'health' | 'messages' | 'folder' | 'patients' | 'account';
    icon: 'calendar' | 'medkit' | 'pulse' | 'chatbubbles' | 'folder' | 'people' | 'person';
    /** The first parts of the addresses that belong to it. The first is its own. */
    roots: readonly [Destination['name'] | 'inbox' | 'my-account', ...string[]];
    /** A page, not a tab: on a phone another tab leads to it. */
    sideBarOnly?: boolean;
}

export const DESTINATIONS: Record<Role, readonly [Destination, ...Destination[]]> = {
    patient: [
        { name: 'agenda', icon: 'calendar', roots: ['agenda', 'tasks', 'doses'] },
        { name: 'treatment', icon: 'medkit', roots: ['treatment', 'medicines'] },
        {
            name: 'health',
            icon: 'pulse',
            roots: ['health', 'measurements', 'training', 'questionnaires'],
        },
        { name: 'messages', icon: 'chatbubbles', roots: ['messages', 'threads'] },
        {
            name: 'folder',
            icon: 'folder',
            roots: ['folder', 'summary', 'care-team', 'folder-reads'],
        },
        { name: 'account', icon: 'person', roots: ['account', 'sync'], sideBarOnly: true },
    ],
    professional: [
        { name: 'patients', icon: 'people', roots: ['patients'] },
        { name: 'messages', icon: 'chatbubbles', roots: ['inbox'] },
        { name: 'account', icon: 'person', roots: ['my-account', 'account', 'sync'] },
    ],
};

export function addressOf({ roots }: Destination): Path {
    return `/${roots[0]}`;
}
