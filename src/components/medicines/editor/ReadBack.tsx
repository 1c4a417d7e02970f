import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';
import type { z } from 'zod';

import { scheduleOf } from 'domain/medicines/editor/draftSchedule';
import type { MedicineDraft, MedicineValues } from 'domain/medicines/editor/medicineForm';
import type { Regimen } from 'domain/medicines/regimen';
import { Column, Text, useTextScale } from 'src/components/ui';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { nextDoseWords, regimenSentence } from 'src/features/medicines/scheduleWords';

interface Props {
    schema: z.ZodType<MedicineDraft, MedicineValues>;
    seen: Regimen | undefined;
    today: string;
}

/** The medicine and its schedule as the app has understood them, once the fields make one. */
export function ReadBack({ schema, seen, today }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { control } = useFormContext<MedicineValues>();
    const maxHeight = (useWindowDimensions().height / 6) * useTextScale();
    const values = useWatch({ control });
    const named = schema.safeParse(values).data;
    // The sentence has no need of the name, so it does not wait for one.
    const draft = named ?? schema.safeParse({ ...values, name: t('kind.drug') }).data;
    if (!draft) return null;

    const schedule = scheduleOf(draft, seen);
    const next = !draft.changeFrom && nextDoseWords(schedule, today);
    return (
        <ScrollView style={{ maxHeight }} tabIndex={Platform.select({ web: 0 as const })}>
            <Column gap="none" role="status">
                {named && (
                    <Text variant="strong">
                        {medicineTitle(named.details.name, schedule.dosing.strength)}
                    </Text>
                )}
                <Text>{regimenSentence(schedule, today)}</Text>
                {next ? <Text variant="label">{next}</Text> : null}
            </Column>
        </ScrollView>
    );
}
