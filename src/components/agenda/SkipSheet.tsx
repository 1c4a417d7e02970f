import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { callsAbout, type DoseContext } from 'domain/agenda/doseSafety';
import { skipForm } from 'domain/agenda/outcomeForms';
import { type Occurrence, SKIP_REASONS } from 'domain/agenda/occurrence';
import { isDrug } from 'domain/agenda/status';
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
import { skipReasonWords, wordedFor } from 'src/features/agenda/words';

import { CallTodayBanner } from './safety/CallTodayBanner';
import { MissedDoseAdvice } from './safety/MissedDoseAdvice';
import { useUndoAskingFirst } from './safety/useRetractionQuestion';

interface Props {
    occurrences: Occurrence[];
    /** For doses. Other tasks get no advice. */
    context?: DoseContext;
    onClose: () => void;
    onSaved: () => void;
}

export function SkipSheet({ occurrences, context, onClose, onSaved }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const toast = useToast();
    const skip = useSkipOccurrences();
    const askingFirst = useUndoAskingFirst();
    const form = useSaveForm({
        schema: skipForm,
        defaultValues: { reason: '', note: '' },
        onSave: async ({ reason, note }) => {
            const undo = askingFirst(occurrences, await skip(occurrences, reason, note));
            toast(t('skip.saved'), { undo });
            onSaved();
        },
    });

    const skipReason = SKIP_REASONS.find((reason) => reason === form.watch('reason'));
    const skipped = skipReason
        ? occurrences
              .filter(isDrug)
              .map((dose): Occurrence => ({ ...dose, status: 'skipped', skipReason }))
        : [];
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
                    label: skipReasonWords(value, occurrences),
                }))}
            />
            {skipReason === 'side-effects' && !skipped.length && (
                <Banner message={t('skip.unwell')} />
            )}
            {context && <CallTodayBanner calls={callsAbout(skipped, context)} />}
            {context && <MissedDoseAdvice doses={skipped} context={context} />}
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
