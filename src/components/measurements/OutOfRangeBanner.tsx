import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { ReadingForm, TimedReading } from 'domain/measurements/readingForm';

import { CallButton } from '../help/CallButton';
import { Banner, Button, Inline, type SaveForm } from '../ui';

interface Props {
    form: SaveForm<ReadingForm, TimedReading>;
    schema: z.ZodType<TimedReading, ReadingForm>;
}

/** Shows when a pressure or rate was refused as out of range, although a body could give it. */
export function OutOfRangeBanner({ form, schema }: Props): ReactNode {
    const { t } = useTranslation('measurements');
    const typed = useWatch({ control: form.control });
    const { errors } = useFormState({ control: form.control });
    if (!errors.values || !schema.safeParse({ ...typed, isReal: true }).data?.outOfRange)
        return null;

    function saveAsReal(): void {
        form.setValue('isReal', true);
        form.submit();
    }
    return (
        <Banner tone="warning" message={t('outOfRange.message')}>
            <Inline wrap>
                <CallButton kind="pill" />
                <Button kind="pill" label={t('outOfRange.real')} onPress={saveAsReal} />
            </Inline>
        </Banner>
    );
}
