import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usageOf } from 'domain/agenda/asNeeded';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import type { AsNeeded } from 'domain/medicines/regimen';
import { Banner, Column, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useRecentUses } from 'src/features/agenda/useRecentUses';
import { useClock } from 'src/features/agenda/useTravel';
import { formatWhen } from 'src/features/agenda/words';
import { useNow } from 'src/features/records/useNow';
import { formatFacts } from 'src/locales/format';

import { LogUse } from './LogUse';

interface Props {
    plan: MedicinePlan;
}

/** The last use of a medicine that is taken when needed, and the button that logs the next. */
export function AsNeededLog({ plan }: Props): ReactNode {
    const now = useNow();
    const { asNeeded } = currentRegimen(plan, now).dosing;
    if (!asNeeded || currentState(plan, now) !== 'asNeeded') return null;
    return <Uses plan={plan} limits={asNeeded} now={now} />;
}

function Uses({ plan, limits, now }: Props & { limits: AsNeeded; now: Date }): ReactNode {
    const { t } = useTranslation('agenda');
    const { viewer, zone } = useFolder();
    const clock = useClock(now);
    const uses = useRecentUses(plan.medicine.id).data;
    const context = plan.medicine.kind === 'drug' ? 'drug' : undefined;

    const { lastAt, inLastDay, atMaximum, waitUntil } = usageOf(uses ?? [], limits, now);
    const last =
        lastAt && t('asNeeded.last', { context, when: formatWhen(lastAt, zone, now, clock) });
    const count = inLastDay > 1 && t('asNeeded.inLastDay', { count: inLastDay });
    const wait = waitUntil && t('asNeeded.wait', { when: formatWhen(waitUntil, zone, now, clock) });
    const limit = atMaximum ? t('asNeeded.atMaximum') : wait;
    const limitBanner = limit && <Banner tone="warning" message={limit} />;
    return (
        <Column gap="sm">
            {uses && (
                <Text variant="caption">
                    {formatFacts(last ?? t('asNeeded.never', { context }), count)}
                </Text>
            )}
            {viewer.role === 'patient' ? (
                <LogUse plan={plan} limits={limits} now={now} limitBanner={limitBanner} />
            ) : (
                limitBanner
            )}
        </Column>
    );
}
