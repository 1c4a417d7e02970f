import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { REFILL_LEAD_DAYS } from 'domain/clinical/medicines';
import { currentState } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { supplyOutlook } from 'domain/medicines/supply';
import { Row } from 'src/components/ui';
import { refillWords } from 'src/features/medicines/stateWords';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useSupplies } from 'src/features/medicines/useSupplies';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

/** A refill reminder is easily missed, so what is running out stays in sight until there is more. */
export function RefillsDue({ now }: { now: Date }): ReactNode {
    const { t } = useTranslation('medicines');
    const router = useFolderRouter();
    const plans = useMedicinePlans().data;
    const supplies = useSupplies().data;
    return plans?.map((plan) => {
        const { id, name } = plan.medicine;
        const counted = supplies?.get(id);
        const outlook = counted && supplyOutlook(plan, counted, now, REFILL_LEAD_DAYS);
        if (!outlook?.refillDue || !isActive(currentState(plan, now))) return null;
        return (
            <Row
                key={id}
                icon="hourglass-outline"
                tone="warning"
                title={t('supply.refill', { name })}
                detail={refillWords(outlook)}
                onPress={() => router.push(`/medicines/${id}`)}
            />
        );
    });
}
