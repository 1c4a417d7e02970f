import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'src/components/ui';
import { usePhase, useTrainer } from 'src/features/training/useTrainer';

export function NextPhaseButton(): ReactNode {
    const { t } = useTranslation('training');
    const { send } = useTrainer();
    const phase = usePhase();
    return (
        <Button
            kind="secondary"
            label={t('live.next')}
            disabled={phase === 'coolDown'}
            onPress={() => send({ type: 'skip', to: phase === 'warmUp' ? 'main' : 'coolDown' })}
        />
    );
}
