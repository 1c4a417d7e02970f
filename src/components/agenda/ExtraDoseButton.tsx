import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { unplannedDose } from 'domain/agenda/asNeeded';
import { cautionFor, clashAt, withChestPainQuestions } from 'domain/agenda/doseSafety';
import { currentRegimen, currentState } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { localDate } from 'domain/time/zone';
import { Button, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { occurrencePath } from 'src/features/agenda/paths';
import { useDoseContext } from 'src/features/agenda/useDoseContext';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { CautionBanner } from './safety/CautionBanner';
import { TakenSheet } from './TakenSheet';

interface Props {
    medicineId: string;
    now: Date;
}

/** Records a dose that was taken on top of a medicine's set times. */
export function ExtraDoseButton({ medicineId, now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { zone } = useFolder();
    const router = useFolderRouter();
    const context = useDoseContext(localDate(now, zone), now).data;
    /** The id of the dose, while its sheet is open. */
    const [id, setId] = useState<string>();

    const plan = context?.plans.find(({ medicine }) => medicine.id === medicineId);
    if (!context || !plan || !isActive(currentState(plan, now))) return null;
    const { dosing } = currentRegimen(plan, now);
    if (dosing.asNeeded) return null;

    const dose =
        id && withChestPainQuestions(unplannedDose(id, plan.medicine, dosing, now, zone), context);
    return (
        <>
            <Button
                kind="secondary"
                icon="add"
                label={t('extra.action')}
                onPress={() => setId(randomUUID())}
            />
            {dose ? (
                <TakenSheet
                    asksAmount
                    title={t('extra.action')}
                    doses={[dose]}
                    context={context}
                    onClose={() => setId(undefined)}
                    onSaved={(takenAt) => {
                        setId(undefined);
                        const hasAdvice = dose.chestPain ?? clashAt(dose, takenAt, context);
                        if (hasAdvice)
                            router.push(
                                occurrencePath({ ...dose, date: localDate(takenAt, zone) }),
                            );
                    }}
                >
                    <CautionBanner dose={dose} caution={cautionFor(dose, context)} now={now} />
                    <Text variant="caption">{t('extra.advice')}</Text>
                </TakenSheet>
            ) : null}
        </>
    );
}
