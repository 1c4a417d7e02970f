import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LOW_ADHERENCE_PERCENT } from 'domain/clinical/medicineReview';
import type { MedicineUse, Use } from 'domain/medicine-review/medicineReview';
import { currentRegimen, currentState } from 'domain/medicines/plan';
import { supplyOutlook } from 'domain/medicines/supply';
import { localDate } from 'domain/time/zone';
import { AllergyChips } from 'src/components/allergies/AllergyChips';
import { InteractionChip } from 'src/components/labels/InteractionChip';
import { STATE_LOOKS } from 'src/components/medicines/stateLooks';
import { ExpiryChip } from 'src/components/treatment/ExpiryChip';
import type { ListedMedicine } from 'src/components/treatment/listedMedicine';
import { Chip, Tappable, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { departureWords, supplyWords, takenWords } from 'src/features/medicine-review/reviewWords';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { capitalised, dosingWords, stepsWords } from 'src/features/medicines/scheduleWords';
import { outlookWords, stateWords } from 'src/features/medicines/stateWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { useTableStyles } from './tableStyles';

/** A supply that lasts longer is given by its count alone. */
const SUPPLY_DAYS_AHEAD = 90;

interface Props extends ListedMedicine {
    addedBy: string;
    /** Absent for a moment after the medicine is added. */
    usage: MedicineUse | undefined;
    /** Since the last review. */
    isChanged: boolean;
    now: Date;
}

/** Lines of lesser weight, leaving out those that are empty. */
function Details({ lines }: { lines: string[] }): ReactNode {
    const text = lines.filter(Boolean).join('\n');
    return text ? <Text variant="caption">{text}</Text> : null;
}

function Taken({
    use,
    isAsNeeded,
    more = [],
}: {
    use: Use;
    isAsNeeded: boolean;
    more?: string[];
}): ReactNode {
    const [figure, ...details] = takenWords(use, isAsNeeded);
    const isLow = (use.planned.percent ?? 100) < LOW_ADHERENCE_PERCENT;
    return (
        <>
            {isLow ? <Chip tone="warning" label={figure} /> : <Text variant="label">{figure}</Text>}
            <Details lines={[...details, ...more]} />
        </>
    );
}

export const ReviewRow = memo(function ReviewRow(props: Props): ReactNode {
    const { plan, check, allergyConflicts, counted, addedBy, usage, isChanged, now } = props;
    const { t } = useTranslation('medicine-review');
    const styles = useTableStyles();
    const router = useFolderRouter();
    const { zone } = useFolder();

    const today = localDate(now, zone);
    const { id, name, kind, reason } = plan.medicine;
    const regimen = currentRegimen(plan, now);
    const { dosing, instructions, steps } = regimen;
    const state = currentState(plan, now);
    const isAsNeeded = dosing.asNeeded !== null;
    const supply = counted && supplyOutlook(plan, counted, now, SUPPLY_DAYS_AHEAD);
    const [lasts, left] = supply ? supplyWords(supply, dosing.unit) : [];
    const nextStep = stepsWords(steps.slice(0, 1), today);

    return (
        <View role="row" style={styles.row}>
            <View role="rowheader" style={styles.medicine}>
                <Tappable style={styles.name} onPress={() => router.push(`/medicines/${id}`)}>
                    <Text variant="strong" color="link">
                        {medicineTitle(name, dosing.strength)}
                    </Text>
                    <Details lines={[reason, addedBy]} />
                </Tappable>
            </View>
            <View role="cell" style={styles.schedule}>
                {(state === 'paused' || state === 'upcoming') && (
                    <Chip {...STATE_LOOKS[state]} label={stateWords(plan, now)} />
                )}
                <Text variant="caption" color="ink">
                    {capitalised(dosingWords(dosing))}
                </Text>
                <Details
                    lines={[
                        instructions,
                        nextStep,
                        outlookWords({ ...regimen, steps: [] }, zone, today),
                    ]}
                />
                {isChanged && (
                    <Text variant="label" color="link">
                        {t('changedSince')}
                    </Text>
                )}
            </View>
            <View role="cell" style={styles.week}>
                {usage && <Taken use={usage.week} isAsNeeded={isAsNeeded} />}
            </View>
            <View role="cell" style={styles.month}>
                {usage && (
                    <Taken use={usage.month} isAsNeeded={isAsNeeded} more={departureWords(usage)} />
                )}
            </View>
            <View role="cell" style={styles.supply}>
                {supply && (
                    <Text variant="label" color={supply.refillDue ? 'warning' : 'ink'}>
                        {lasts}
                    </Text>
                )}
                {kind === 'drug' && <Details lines={[left ?? t('notCounted')]} />}
            </View>
            <View role="cell" style={styles.warnings}>
                <AllergyChips conflicts={allergyConflicts} />
                <InteractionChip check={check} />
                {counted && <ExpiryChip supply={counted.supply} today={today} />}
            </View>
        </View>
    );
});
