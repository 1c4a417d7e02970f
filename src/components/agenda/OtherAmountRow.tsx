import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canRecord, isEarly } from 'domain/agenda/doseChecks';
import type { DoseContext } from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { isOpen } from 'domain/agenda/status';
import { Row, Text } from 'src/components/ui';

import { TakenSheet } from './TakenSheet';

interface Props {
    dose: Occurrence;
    context: DoseContext;
}

/** Records another amount than was planned, before or after the dose is confirmed. */
export function OtherAmountRow({ dose, context }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { now } = context;
    const [asking, setAsking] = useState(false);
    const isDone = dose.status === 'done';
    const mayBeTaken = isDone || (isOpen(dose) && !isEarly(dose, now));
    if (!dose.dose?.amount || !mayBeTaken || !canRecord(dose, now)) return null;

    const title = t(isDone ? 'amount.change' : 'amount.other');
    const close = (): void => setAsking(false);
    return (
        <>
            <Row
                icon="create-outline"
                tone="neutral"
                title={title}
                onPress={() => setAsking(true)}
            />
            {asking && (
                <TakenSheet
                    asksAmount
                    title={title}
                    doses={[dose]}
                    context={context}
                    onClose={close}
                    onSaved={close}
                >
                    <Text variant="caption">{t('amount.advice')}</Text>
                </TakenSheet>
            )}
        </>
    );
}
