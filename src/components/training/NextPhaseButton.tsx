import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DOUBLE_TAP_MS } from 'src/components/ui';
import { usePhase, useTrainer } from 'src/features/training/useTrainer';

/** A double tap does not skip the main phase along with the warm-up. */
export function NextPhaseButton(): ReactNode {
    const { t } = useTranslation('training');
    const { send } = useTrainer();
    const phase = usePhase();
    const lastTap = useRef(-Infinity);

    function skip(): void {
        if (performance.now() - lastTap.current < DOUBLE_TAP_MS) return;
        lastTap.current = performance.now();
        send({ type: 'skip', to: phase === 'warmUp' ? 'main' : 'coolDown' });
    }
    return (
        <Button
            kind="secondary"
            label={t('live.next')}
            disabled={phase === 'coolDown'}
            onPress={skip}
        />
    );
}
