import type { ReactNode } from 'react';

import { type Tone, tones } from 'designs/colors';

import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

interface Props {
    icon: IconName;
    tone?: Tone;
}

export function IconTile({ icon, tone = 'brand' }: Props): ReactNode {
    return (
        <Tile tone={tone}>
            <Icon name={icon} size="large" color={tones[tone].ink} />
        </Tile>
    );
}
