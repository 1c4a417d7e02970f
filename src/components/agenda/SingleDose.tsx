import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from 'domain/agenda/occurrence';
import { Column, Inline, Row, Text } from 'src/components/ui';
import { occurrenceTitle } from 'src/features/agenda/words';
import { amountWords } from 'src/features/medicines/doseWords';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { OutcomeDetails } from './OutcomeDetails';
import { OccurrencePicture } from './OccurrencePicture';

interface Props {
    dose: Occurrence;
    now: Date;
}

/** What to take and how much, large enough to check against the pack. */
export function SingleDose({ dose, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const router = useFolderRouter();
    const isListed = useMedicinePlans().data?.some(({ medicine }) => medicine.id === dose.taskId);
    const amount = dose.dose && amountWords(dose.dose);
    return (
        <>
            <Inline gap="md" wrap>
                <OccurrencePicture occurrence={dose} />
                <Column gap="none" style={{ flexShrink: 1 }}>
                    <Text variant="heading">{occurrenceTitle(dose)}</Text>
                    {amount ? <Text variant="figure">{amount}</Text> : null}
                </Column>
            </Inline>
            {dose.instructions ? <Text>{dose.instructions}</Text> : null}
            <Column gap="sm">
                <OutcomeDetails occurrence={dose} now={now} />
                {isListed && (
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
