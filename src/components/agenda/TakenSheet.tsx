import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { withAmount } from 'domain/agenda/commands';
import type { Group } from 'domain/agenda/day';
import { isUnusualAmount } from 'domain/agenda/doseChecks';
import { type DoseContext, mustKeepFrom } from 'domain/agenda/doseSafety';
import { takenDoseForm } from 'domain/agenda/outcomeForms';
import { CONFIRM_WITHIN } from 'domain/clinical/agenda';
import { addDays } from 'domain/time/calendar';
import { localDate, localTime } from 'domain/time/zone';
import {
    NumberField,
    RadioField,
    SaveButton,
    Sheet,
    TimeField,
    useDialog,
    useSaveForm,
} from 'src/components/ui';
import { useClock } from 'src/features/agenda/useTravel';
import { placeOf } from 'src/features/agenda/words';
import { amountWords, unitWords } from 'src/features/medicines/doseWords';
import { formatRelativeDay } from 'src/locales/format';

import { useConfirm } from './useConfirm';

interface Props {
    doses: Group;
    context: DoseContext;
    title?: string;
    /** Also asks how much was taken, of a single dose that has an amount. */
    asksAmount?: boolean;
    onClose: () => void;
    onSaved: (takenAt: Date) => void;
    children?: ReactNode;
}

/** Asks when doses were taken, by the clock of the place where the patient is. */
export function TakenSheet({
    doses,
    context,
    title,
    asksAmount,
    onClose,
    onSaved,
    children,
}: Props): ReactNode {
    const { t } = useTranslation(['agenda', 'common']);
    const { now } = context;
    const { zone } = useClock(now);
    const dialog = useDialog();
    const confirm = useConfirm();

    const [{ dose, doneAt, dueAt, timeZone }] = doses;
    const counted = asksAmount && dose?.amount ? dose : undefined;
    const today = localDate(now, zone);
    const recorded = new Date(doneAt ?? dueAt);
    const likeliest = recorded > now || +now - +recorded > CONFIRM_WITHIN ? now : recorded;

    async function isMeant(amount: number): Promise<boolean> {
        if (!counted || !isUnusualAmount({ ...counted, amount })) return true;
        const words = amountWords({ ...counted, amount });
        return dialog.confirm(t('amount.unusual', { returnObjects: true, amount: words }));
    }

    const form = useSaveForm({
        schema: takenDoseForm(zone, () => new Date(), counted?.unit),
        defaultValues: {
            amount: '',
            date: localDate(likeliest, zone),
            time: localTime(likeliest, zone),
        },
        guardLeaving: false,
        onSave: async ({ amount, takenAt }) => {
            if (amount && !(await isMeant(amount))) return false;
            const taken = amount ? doses.map((one) => withAmount(one, amount)) : doses;
            return (
                (await confirm(taken, mustKeepFrom(doses, context), takenAt)) && onSaved(takenAt)
            );
        },
    });

    return (
        <Sheet
            title={title ?? t('takenAt.title')}
            onClose={onClose}
            footer={<SaveButton form={form} label={t('common:save')} />}
        >
            {children}
            {counted && (
                <NumberField
                    control={form.control}
                    name="amount"
                    label={t('amount.label')}
                    hint={counted.unit === 'tablet' ? t('amount.hint') : undefined}
                    unit={unitWords(counted.unit)}
                />
            )}
            <RadioField
                control={form.control}
                name="date"
                label={t('takenAt.day')}
                compact
                options={[today, addDays(today, -1)].map((value) => ({
                    value,
                    label: formatRelativeDay(value, today),
                }))}
            />
            <TimeField
                control={form.control}
                name="time"
                label={t('takenAt.time')}
                hint={zone === timeZone ? undefined : t('clock.inZone', { place: placeOf(zone) })}
            />
        </Sheet>
    );
}
