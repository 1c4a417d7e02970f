import type { ReactNode } from 'react';

import { callsToday, recentClash } from 'domain/agenda/doseSafety';
import { useDoseContext } from 'src/features/agenda/useDoseContext';

import { CallTodayBanner } from './CallTodayBanner';
import { ChestPainNotice } from './ChestPainNotice';
import { ClashBanner } from './ClashBanner';
import { NoAdviceBanner } from './NoAdviceBanner';

/** What stands first on the patient's Agenda, whichever day it shows. Ordinarily it is nothing. */
export function SafetyNotices({ today, now }: { today: string; now: Date }): ReactNode {
    const context = useDoseContext(today, now).data;
    if (!context) return null;
    const clash = recentClash(context.nearby, context);
    return (
        <>
            {clash ? (
                <ClashBanner pair={clash} />
            ) : (
                <ChestPainNotice occurrences={context.nearby} now={now} />
            )}
            <CallTodayBanner calls={callsToday(context)} />
            {context.plans.length > 0 && <NoAdviceBanner about="doses" />}
        </>
    );
}
