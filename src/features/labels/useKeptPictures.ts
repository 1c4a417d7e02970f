import { useQueries } from '@tanstack/react-query';

import type { LabelPicture } from 'domain/labels/label';
import { getLabelPicture } from 'src/api/labels';
import { useSession } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';

import { untilFetched } from './keptCopies';

export interface KeptPicture extends LabelPicture {
    /** Where its file is on this device, once it is there. */
    uri?: string;
    unavailable: boolean;
}

/** Brings every picture onto the device, shown or not, so that all of them work offline. */
export function useKeptPictures(pictures: LabelPicture[]): KeptPicture[] {
    const { api, user } = useSession();
    const files = useDevice().pictures;

    async function bring(url: string): Promise<string | null> {
        const name = url.slice(url.lastIndexOf('/') + 1);
        const kept = await files.find(user.id, name);
        if (kept) return kept;
        const { bytes, mediaType } = await getLabelPicture(api, name);
        await files.keep(user.id, name, bytes, mediaType);
        return files.find(user.id, name);
    }

    const brought = useQueries({
        queries: pictures.map(({ url }) => ({
            queryKey: ['labels', 'picture', url],
            queryFn: () => bring(url),
            staleTime: Infinity,
            refetchInterval: untilFetched,
        })),
    });
    return pictures.map((picture, index) => {
        const { data, isFetched = false } = brought[index] ?? {};
        return { ...picture, uri: data ?? undefined, unavailable: isFetched && !data };
    });
}
