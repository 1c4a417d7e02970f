import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type DoseContext, planFor } from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { Column, Inline, Row, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { occurrenceTitle } from 'src/features/agenda/words';
import { amountWords } from 'src/features/medicines/doseWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { OtherAmountRow } from './OtherAmountRow';
import { OutcomeDetails } from './OutcomeDetails';
import { OccurrencePicture } from './OccurrencePicture';

interface Props {
    dose: Occurrence;
    context: DoseContext;
}

/** What to take and how much, large enough to check against the pack. */
export function SingleDose({ dose, context }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const router = useFolderRouter();
    const { viewer } = useFolder();
    const amount = dose.dose && amountWords(dose.dose);
    const planned =
        dose.dose?.plannedAmount && amountWords({ ...dose.dose, amount: dose.dose.plannedAmount });
    return (
        <>
            <Inline gap="md" wrap>
                <OccurrencePicture occurrence={dose} />
                <Column gap="none" style={{ flexShrink: 1 }}>
                    <Text variant="heading">{occurrenceTitle(dose)}</Text>
                    {amount ? <Text variant="figure">{amount}</Text> : null}
                    {planned ? <Text>{t('amount.planned', { planned })}</Text> : null}
                    {dose.dose?.extra && <Text>{t('extra.name')}</Text>}
                </Column>
            </Inline>
            {dose.instructions ? <Text>{dose.instructions}</Text> : null}
            <Column gap="sm">
                <OutcomeDetails occurrence={dose} now={context.now} />
                {viewer.role === 'patient' && <OtherAmountRow dose={dose} context={context} />}
                {planFor(dose, context) && (
                    <Row
                        icon="information-circle-outline"
                        tone="info"
                        title={t('dose.about', { name: dose.title })}
                        onPress={() => router.push(`/medicines/${dose.taskId}`)}
                    />
                )}
            </Column>
        </>
    );
}
