import type { ReactNode } from 'react';

import { daysUpTo } from 'domain/folder/dateRange';
import { PAGE, THE_BEGINNING, useTimeline } from 'src/features/folder/useTimeline';
import { CARD_DAYS, useKindOverviews } from 'src/features/measurements/useReadings';
import { useToday } from 'src/features/records/useToday';

/** Keeps ready what the Health and Folder tabs open with, so that each is drawn in one go. */
export function TabPrefetch(): ReactNode {
    const today = useToday();
    useKindOverviews(daysUpTo(today, CARD_DAYS));
    useTimeline({ subject: 'all', first: THE_BEGINNING, last: today }, PAGE.first);
    return null;
}
