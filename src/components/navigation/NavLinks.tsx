import type { ComponentProps, ReactNode } from 'react';

import { useSession } from 'src/context/account/AccountProvider';
import { useUnreadCount } from 'src/features/messages/useUnreadCount';

import { DESTINATIONS } from './destinations';
import { NavLink } from './NavLink';

export function NavLinks({ place }: Pick<ComponentProps<typeof NavLink>, 'place'>): ReactNode {
    const { user } = useSession();
    const unread = useUnreadCount();
    return DESTINATIONS[user.role]
        .filter(({ sideBarOnly }) => place === 'side' || !sideBarOnly)
        .map((destination) => (
            <NavLink key={destination.name} {...{ destination, place, unread }} />
        ));
}
