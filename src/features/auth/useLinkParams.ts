import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

const linkParams = z.object({ email: z.string().catch(''), code: z.string().catch('') });

/** What a mailed link, or the screen before, has filled in already. */
export function useLinkParams(): z.output<typeof linkParams> {
    return linkParams.parse(useLocalSearchParams());
}
