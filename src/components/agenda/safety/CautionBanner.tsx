import type { ReactNode } from 'react';

import type { Caution } from 'domain/agenda/doseSafety';
import type { Occurrence } from 'domain/agenda/occurrence';
import { CallButton, CallClinicButton } from 'src/components/help/CallButton';
import { Banner } from 'src/components/ui';
import { cautionWords } from 'src/features/agenda/safetyWords';
import { useClock } from 'src/features/agenda/useTravel';

interface Props {
    dose: Occurrence;
    caution: Caution | undefined;
    now: Date;
}

/** Warns before a dose is taken. Someone who is reaching for a spray needs the emergency number. */
export function CautionBanner({ dose, caution, now }: Props): ReactNode {
    const clock = useClock(now);
    if (!caution) return null;
    const { title, message } = cautionWords(dose, caution, now, clock);
    return (
        <Banner tone="warning" title={title} message={message}>
            {dose.chestPain ? <CallButton kind="pill" /> : <CallClinicButton />}
        </Banner>
    );
}
