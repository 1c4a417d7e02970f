import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getMe, rename } from 'src/api/account';
import { useSession } from 'src/context/account/AccountProvider';

const queryKey = ['me'];

/** A professional's name. A patient's is in their profile. */
export function useOwnName(): { name: string; setName: (name: string) => Promise<void> } {
    const { user, api } = useSession();
    const queries = useQueryClient();
    const { data = user } = useQuery({ queryKey, queryFn: () => getMe(api) });
    return {
        name: data.displayName,
        setName: async (name) => void queries.setQueryData(queryKey, await rename(api, name)),
    };
}
