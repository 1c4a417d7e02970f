import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MedicineCheck } from 'domain/labels/checkMedicines';
import { currentRegimen, currentState, type MedicinePlan } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { type CountedSupply, supplyOutlook } from 'domain/medicines/supply';
import { localDate } from 'domain/time/zone';
import { AsNeededLog } from 'src/components/agenda/AsNeededLog';
import { InteractionChip } from 'src/components/labels/InteractionChip';
import { Chip, makeStyles, Row, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { capitalised, dosingWords } from 'src/features/medicines/scheduleWords';
import { outlookWords, refillWords, stateWords } from 'src/features/medicines/stateWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { MedicinePicture } from './MedicinePicture';
import { STATE_LOOKS } from './stateLooks';

interface Props {
    plan: MedicinePlan;
    check: MedicineCheck | undefined;
    counted: CountedSupply | undefined;
    now: Date;
}

export function MedicineRow({ plan, check, counted, now }: Props): ReactNode {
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

    const ahead = outlookWords(regimen, zone, localDate(now, zone));
    const supply = counted && supplyOutlook(plan, counted, now);
    const chips = (
        <>
            {(state === 'paused' || state === 'upcoming') && (
                <Chip {...STATE_LOOKS[state]} label={stateWords(plan, now)} />
            )}
            {supply?.refillDue && (
                <Chip tone="warning" icon="hourglass-outline" label={refillWords(supply)} />
            )}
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
