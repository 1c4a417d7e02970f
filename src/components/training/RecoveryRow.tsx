import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RECOVERY_AFTER } from 'domain/clinical/training';
import { SECOND } from 'domain/time/units';
import type { TrainingSession } from 'domain/training/records';
import { Button, Row } from 'src/components/ui';
import { useTrainer, useTraining } from 'src/features/training/useTrainer';

interface Props {
    session: TrainingSession;
}

/** The minute after Stop. The reading is reported and never graded. */
export function RecoveryRow({ session }: Props): ReactNode {
    const { t } = useTranslation('training', { keyPrefix: 'recovery' });
    const { send } = useTrainer();
    const recovery = useTraining((state) => state.recovery);
    if (recovery?.session.id !== session.id) return null;

    if (session.recovery || recovery.status === 'missed') {
        const detail = session.recovery ? t('done', session.recovery) : t('missed');
        return <Row icon="pulse" title={t('title')} detail={detail} />;
    }
    const seconds = Math.max(0, Math.ceil((RECOVERY_AFTER - recovery.ms) / SECOND));
    return (
        <Row
            icon="pulse"
            title={t('countdown', { seconds })}
            detail={t('how')}
            action={
                <Button
                    kind="secondary"
                    compact
                    label={t('skip')}
                    onPress={() => send({ type: 'skipRecovery' })}
                />
            }
        />
    );
}
