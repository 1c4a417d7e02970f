import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { skipForm } from 'domain/agenda/outcomeForms';
import { type Occurrence, SKIP_REASONS } from 'domain/agenda/occurrence';
import {
    Banner,
    InputField,
    RadioField,
    SaveButton,
    Sheet,
    useSaveForm,
    useToast,
} from 'src/components/ui';
import { useSkipOccurrences } from 'src/features/agenda/useOccurrenceWrites';
import { wordedFor } from 'src/features/agenda/words';

interface Props {
    occurrences: Occurrence[];
    onClose: () => void;
    onSaved: () => void;
}

export function SkipSheet({ occurrences, onClose, onSaved }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const toast = useToast();
    const skip = useSkipOccurrences();
    const form = useSaveForm({
        schema: skipForm,
        defaultValues: { reason: '', note: '' },
        onSave: async ({ reason, note }) => {
            toast(t('skip.saved'), { undo: await skip(occurrences, reason, note) });
            onSaved();
        },
    });

    const title = t('skip.action', wordedFor(occurrences));
    return (
        <Sheet
            title={title}
            onClose={() => form.leave(onClose)}
            footer={<SaveButton form={form} label={title} />}
        >
            <RadioField
                control={form.control}
                name="reason"
                label={t('skip.reason')}
                options={SKIP_REASONS.map((value) => ({
                    value,
                    label: t(`skip.reasons.${value}`),
                }))}
            />
            {form.watch('reason') === 'side-effects' && <Banner message={t('skip.unwell')} />}
            <InputField
                control={form.control}
                name="note"
                label={t('skip.note')}
                optional
                multiline
            />
        </Sheet>
    );
}
