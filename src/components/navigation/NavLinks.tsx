import { usePathname, useSegments } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { useSession } from 'src/context/account/AccountProvider';
import { usePendingInvitationCount } from 'src/features/care-links/useInvitations';
import { useUnreadCount } from 'src/features/messages/useUnreadCount';

import { DESTINATIONS } from './destinations';
import { NavLink } from './NavLink';

export function NavLinks({ place }: Pick<ComponentProps<typeof NavLink>, 'place'>): ReactNode {
    const { user } = useSession();
    // A request for access waits on the Messages screen too.
    const unread = useUnreadCount() + usePendingInvitationCount();
    const root = usePathname().split('/')[1] ?? '';
    const onATab = (useSegments() as string[]).includes('(tabs)');
    return DESTINATIONS[user.role]
        .filter(({ sideBarOnly }) => place === 'side' || !sideBarOnly)
        .map((destination) => (
            <NavLink
                key={destination.name}
                current={destination.roots.includes(root)}
                {...{ destination, place, onATab, unread }}
            />
        ));
}
