import { type ReactNode, useEffect, useMemo } from 'react';

import { useSession } from 'src/context/account/AccountProvider';
import { useDevice } from 'src/context/device';
import { createTrainer } from 'src/features/training/trainer';
import { TrainerContext } from 'src/features/training/useTrainer';

import { RecoveryWarning } from './RecoveryWarning';
import { TrainingAnnouncer } from './TrainingAnnouncer';

interface Props {
    children: ReactNode;
}

/** Holds the session above every screen, so that it goes on wherever the patient goes. */
export function TrainingProvider({ children }: Props): ReactNode {
    const device = useDevice();
    const { store } = useSession();
    const trainer = useMemo(() => createTrainer(device, store), [device, store]);
    useEffect(() => trainer.run(), [trainer]);

    return (
        <TrainerContext value={trainer}>
            {children}
            <TrainingAnnouncer />
            <RecoveryWarning />
        </TrainerContext>
    );
}
