import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE } from 'domain/time/units';
import type { LiveSession } from 'domain/training/liveSession';
import { totalOf } from 'domain/training/phases';
import { NumberField, SaveButton, Sheet, Text, useSaveForm } from 'src/components/ui';
import { realLengthForm } from 'src/features/training/sessionForms';
import { formatDuration } from 'src/locales/format';

interface Props {
    session: LiveSession;
    onSave: (minutes: number) => Promise<void>;
    onClose: () => void;
}

/** For a session that ran far past its plan, and was probably left on. */
export function RealLengthSheet({ session, onSave, onClose }: Props): ReactNode {
    const { t } = useTranslation('training');
    const planned = Math.max(1, Math.round(totalOf(session.phaseSeconds) / 60));
    const form = useSaveForm({
        schema: realLengthForm(Math.ceil(session.activeMs / MINUTE)),
        defaultValues: { minutes: String(planned) },
        onSave: ({ minutes }) => onSave(minutes),
        guardLeaving: false,
    });
    return (
        <Sheet
            title={t('realLength.title')}
            onClose={onClose}
            footer={<SaveButton form={form} label={t('live.save')} />}
        >
            <Text>
                {t('realLength.message', {
                    ran: formatDuration(session.activeMs),
                    planned: formatDuration(planned * MINUTE),
                })}
            </Text>
            <NumberField
                control={form.control}
                name="minutes"
                label={t('details.minutes')}
                unit={t('plan.minutes')}
                whole
            />
        </Sheet>
    );
}
