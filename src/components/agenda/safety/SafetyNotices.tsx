import type { ReactNode } from 'react';

import { callsToday, type DoseContext } from 'domain/agenda/doseSafety';

import { CallTodayBanner } from './CallTodayBanner';
import { ChestPainNotice } from './ChestPainNotice';
import { ClashBanner } from './ClashBanner';

/** What stands above today's list. On an ordinary day it is nothing. */
export function SafetyNotices({ context }: { context: DoseContext }): ReactNode {
    return (
        <>
            <ClashBanner doses={context.nearby} context={context} />
            <ChestPainNotice occurrences={context.nearby} now={context.now} />
            <CallTodayBanner calls={callsToday(context)} />
        </>
    );
}
