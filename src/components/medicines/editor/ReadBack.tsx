import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';
import type { z } from 'zod';

import { scheduleOf } from 'domain/medicines/editor/draftSchedule';
import type { MedicineDraft, MedicineValues } from 'domain/medicines/editor/medicineForm';
import type { Regimen } from 'domain/medicines/regimen';
import { Text, useTextScale } from 'src/components/ui';
import { regimenSentence } from 'src/features/medicines/scheduleWords';

interface Props {
    schema: z.ZodType<MedicineDraft, MedicineValues>;
    seen: Regimen | undefined;
    today: string;
}

/** The schedule as the app has understood it, once the fields make one. */
export function ReadBack({ schema, seen, today }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const { control } = useFormContext<MedicineValues>();
    const maxHeight = (useWindowDimensions().height / 6) * useTextScale();
    // The sentence has no need of the name, so it does not wait for one.
    const draft = schema.safeParse({ ...useWatch({ control }), name: t('kind.drug') }).data;
    if (!draft) return null;
    return (
        <ScrollView style={{ maxHeight }} tabIndex={Platform.select({ web: 0 as const })}>
            <Text role="status">{regimenSentence(scheduleOf(draft, seen), today)}</Text>
        </ScrollView>
    );
}
