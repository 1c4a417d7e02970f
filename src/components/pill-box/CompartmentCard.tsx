import type { ReactNode } from 'react';

import type { Compartment } from 'domain/pill-box/pillBox';
import { Card, Column, type IconName } from 'src/components/ui';
import { compartmentWords } from 'src/features/pill-box/pillBoxWords';

import { DayHeadings } from './WeekOfRow';

const ICONS: Record<Compartment['name'], IconName> = {
    earlyHours: 'cloudy-night-outline',
    morning: 'partly-sunny-outline',
    midday: 'sunny-outline',
    evening: 'moon-outline',
    bedtime: 'bed-outline',
};

interface Props {
    compartment: Compartment;
    days: string[];
    children: ReactNode;
}

/** One time of day, around its medicines' rows. */
export function CompartmentCard({ compartment, days, children }: Props): ReactNode {
    const label = compartmentWords(compartment);
    return (
        <Card tab={{ label, icon: ICONS[compartment.name] }}>
            <Column role="group" aria-label={label} gap="sm">
                <DayHeadings days={days} />
                {children}
            </Column>
        </Card>
    );
}
