import type { ReactNode } from 'react';
import { View } from 'react-native';

import { REFILL_LEAD_DAYS } from 'domain/clinical/medicines';
import { currentRegimen, currentState } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { supplyOutlook } from 'domain/medicines/supply';
import { localDate } from 'domain/time/zone';
import { AsNeededLog } from 'src/components/agenda/AsNeededLog';
import { AllergyChips } from 'src/components/allergies/AllergyChips';
import { InteractionChip } from 'src/components/labels/InteractionChip';
import { ExpiryChip } from 'src/components/treatment/ExpiryChip';
import type { ListedMedicine } from 'src/components/treatment/listedMedicine';
import { Chip, makeStyles, Row, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { capitalised, dosingWords } from 'src/features/medicines/scheduleWords';
import { outlookWords, refillWords, stateWords } from 'src/features/medicines/stateWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { MedicinePicture } from './MedicinePicture';
import { STATE_LOOKS } from './stateLooks';

interface Props extends ListedMedicine {
    now: Date;
}

export function MedicineRow({ plan, check, allergyConflicts, counted, now }: Props): ReactNode {
    const styles = useStyles();
    const router = useFolderRouter();
    const { zone } = useFolder();
    const { id, name, kind } = plan.medicine;
    const regimen = currentRegimen(plan, now);
    const state = currentState(plan, now);
    const shared = {
        title: medicineTitle(name, regimen.dosing.strength),
        leading: <MedicinePicture medicineId={id} kind={kind} form={regimen.dosing.form} />,
        onPress: () => router.push(`/medicines/${id}`),
    };
    if (!isActive(state)) return <Row {...shared} detail={stateWords(plan, now)} />;

    const today = localDate(now, zone);
    const ahead = outlookWords(regimen, zone, today);
    const supply = counted && supplyOutlook(plan, counted, now, REFILL_LEAD_DAYS);
    const chips = (
        <>
            <AllergyChips conflicts={allergyConflicts} />
            {(state === 'paused' || state === 'upcoming') && (
                <Chip {...STATE_LOOKS[state]} label={stateWords(plan, now)} />
            )}
            {supply?.refillDue && (
                <Chip tone="warning" icon="hourglass-outline" label={refillWords(supply)} />
            )}
            {counted && <ExpiryChip supply={counted.supply} today={today} />}
            <InteractionChip check={check} />
        </>
    );
    return (
        <View style={styles.surface}>
            <Row {...shared} detail={capitalised(dosingWords(regimen.dosing))} trailing={chips}>
                {ahead ? <Text variant="caption">{ahead}</Text> : null}
            </Row>
            {state === 'asNeeded' && (
                <View style={styles.log}>
                    <AsNeededLog plan={plan} />
                </View>
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    surface: { borderRadius: radius.control, backgroundColor: colors.row },
    log: { maxWidth: size.form, padding: space.md, paddingTop: space.none },
}));
