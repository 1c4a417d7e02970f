import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { amountChoices, unplannedDose, usageOf } from 'domain/agenda/asNeeded';
import { withAmount } from 'domain/agenda/commands';
import { cautionFor, clashAt, withChestPainQuestions } from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { currentRegimen, type MedicinePlan } from 'domain/medicines/plan';
import type { AsNeeded } from 'domain/medicines/regimen';
import { localDate } from 'domain/time/zone';
import { Button, Grid, useCommand, useDialog, useToast } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { occurrencePath } from 'src/features/agenda/paths';
import { useDoseContext } from 'src/features/agenda/useDoseContext';
import { useConfirmDoses } from 'src/features/agenda/useOccurrenceWrites';
import { readRecentUses } from 'src/features/agenda/useRecentUses';
import { wordedFor } from 'src/features/agenda/words';
import { useIdentify } from 'src/features/labels/useIdentify';
import { amountWords } from 'src/features/medicines/doseWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { CautionBanner } from './safety/CautionBanner';
import { ChestPainNotice } from './safety/ChestPainNotice';
import { NoAdviceBanner } from './safety/NoAdviceBanner';
import { useUndoAskingFirst } from './safety/useRetractionQuestion';

interface Props {
    plan: MedicinePlan;
    limits: AsNeeded;
    now: Date;
    /** Says when the next use is allowed. A clash overrules it. */
    limitBanner: ReactNode;
}

/** The button that logs a use, or one for each amount of a range, under what to know first. */
export function LogUse({ plan, limits, now, limitBanner }: Props): ReactNode {
    const { t } = useTranslation(['agenda', 'common']);
    const { records, zone } = useFolder();
    const router = useFolderRouter();
    const dialog = useDialog();
    const toast = useToast();
    const askingFirst = useUndoAskingFirst();
    const confirmDoses = useConfirmDoses();
    const context = useDoseContext(localDate(now, zone), now).data;
    // Until the labels have been read, a nitrate would be logged without its advice.
    const isReady = useIdentify() !== undefined && context !== undefined;
    const { medicine } = plan;

    function doseAt(at: Date, id = ''): Occurrence {
        const dose = unplannedDose(id, medicine, currentRegimen(plan, at).dosing, at, zone);
        return context ? withChestPainQuestions(dose, context) : dose;
    }
    const next = doseAt(now);
    const worded = { context: wordedFor([next]).context, name: medicine.name };

    // It is saved before any warning, so that nobody in pain has a question to answer first.
    const log = useCommand(async (amount: number | null) => {
        const at = new Date();
        const before = await readRecentUses(records, medicine.id);
        const { atMaximum, waitUntil, isSameTap } = usageOf(before, limits, at);
        if (isSameTap || !context) return;
        const dose = withAmount(doseAt(at, randomUUID()), amount);
        const undo = await confirmDoses([dose], at, at);
        if (dose.chestPain ?? clashAt(dose, at, context)) return router.push(occurrencePath(dose));

        toast(t('asNeeded.saved', worded), { undo: askingFirst([dose], undo) });
        if (!atMaximum && !waitUntil) return;
        const wantsHelp = await dialog.confirm({
            title: t(atMaximum ? 'asNeeded.overMaximum' : 'asNeeded.tooSoon'),
            message: t('asNeeded.advice'),
            confirm: t('asNeeded.getHelp'),
            cancel: t('common:close'),
        });
        if (wantsHelp) router.push('/help');
    });

    const choices = amountChoices(limits);
    function labelsFor(amount: number | null): { label: string; 'aria-label': string } {
        if (choices.length === 1) {
            return {
                label: t('asNeeded.log', worded),
                'aria-label': t('asNeeded.logNamed', worded),
            };
        }
        const facts = {
            name: medicine.name,
            amount: amountWords({ amount, unit: next.dose?.unit ?? '' }),
        };
        return {
            label: t('asNeeded.logAmount', facts),
            'aria-label': t('asNeeded.logAmountNamed', facts),
        };
    }

    const caution = context && cautionFor(next, context);
    const own = context?.nearby.filter(({ taskId }) => taskId === medicine.id) ?? [];
    return (
        <>
            <ChestPainNotice occurrences={own} now={now} />
            {medicine.kind === 'drug' && <NoAdviceBanner about="chestPain" />}
            {caution ? <CautionBanner dose={next} caution={caution} now={now} /> : limitBanner}
            <Grid minWidth={130} gap="sm">
                {choices.map((amount) => (
                    <Button
                        key={amount}
                        kind="secondary"
                        icon={choices.length === 1 ? 'add' : undefined}
                        {...labelsFor(amount)}
                        disabled={!isReady}
                        onPress={() => log.run(amount)}
                    />
                ))}
            </Grid>
        </>
    );
}
