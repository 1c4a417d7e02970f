import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { REFILL_LEAD_DAYS } from 'domain/clinical/medicines';
import { currentState } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { expiryOf, supplyOutlook } from 'domain/medicines/supply';
import { Row } from 'src/components/ui';
import { expiryWords, refillWords } from 'src/features/medicines/stateWords';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useSupplies } from 'src/features/medicines/useSupplies';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useToday } from 'src/features/records/useToday';
import { formatFacts } from 'src/locales/format';

/** A reminder is easily missed, so what is running out or expiring stays in sight until it is seen to. */
export function RefillsDue({ now }: { now: Date }): ReactNode {
    const { t } = useTranslation('medicines');
    const router = useFolderRouter();
    const today = useToday();
    const plans = useMedicinePlans().data;
    const supplies = useSupplies().data;
    return plans?.map((plan) => {
        const { id, name } = plan.medicine;
        const counted = supplies?.get(id);
        if (!counted || !isActive(currentState(plan, now))) return null;
        const outlook = supplyOutlook(plan, counted, now, REFILL_LEAD_DAYS);
        const expiry = expiryOf(counted.supply, today);
        const detail = formatFacts(
            outlook.refillDue && refillWords(outlook),
            expiry?.replaceDue && expiryWords(expiry, today),
        );
        if (!detail) return null;
        return (
            <Row
                key={id}
                icon="hourglass-outline"
                tone="warning"
                title={t(outlook.refillDue ? 'supply.refill' : 'supply.renew', { name })}
                detail={detail}
                onPress={() => router.push(`/medicines/${id}`)}
            />
        );
    });
}
