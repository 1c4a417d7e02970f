import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { skip } from 'domain/agenda/commands';
import { skipForm } from 'domain/agenda/outcomeForms';
import { type Occurrence, SKIP_REASONS } from 'domain/agenda/occurrence';
import { Banner, InputField, RadioField, SaveButton, Sheet, useSaveForm } from 'src/components/ui';
import { wordedFor } from 'src/features/agenda/words';

import { useSaveWithUndo } from './useSaveWithUndo';

interface Props {
    occurrences: Occurrence[];
    onClose: () => void;
    onSaved: () => void;
}

export function SkipSheet({ occurrences, onClose, onSaved }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const saveWithUndo = useSaveWithUndo();
    const form = useSaveForm({
        schema: skipForm,
        defaultValues: { reason: '', note: '' },
        onSave: async ({ reason, note }) => {
            const logEntries = occurrences.map((one) => skip(one, reason, note || null));
            await saveWithUndo(logEntries, t('skip.saved'));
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
