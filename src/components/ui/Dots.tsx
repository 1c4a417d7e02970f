import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { type Tone, tones as toneColors } from 'designs/colors';

import { useTheme } from './theme';

interface Props {
    tones: readonly Tone[];
}

const STEP = 9;
const MOST = 4;

/** Up to four marks. They differ in shape too, for those who cannot tell the colours apart. */
export function Dots({ tones }: Props): ReactNode {
    const { colors } = useTheme();
    const shown = tones.slice(0, MOST);
    const width = shown.length * STEP;

    function mark(tone: Tone, index: number): ReactNode {
        const color = colors[tone === 'urgent' ? 'danger' : toneColors[tone].ink];
        const left = index * STEP;
        const centre = { cx: left + STEP / 2, cy: STEP / 2 };
        switch (tone) {
            case 'warning':
            case 'urgent':
                return <Path key={index} d={`M${left + 0.5} 8l4-7.5l4 7.5z`} fill={color} />;
            case 'neutral':
                return <Rect key={index} x={left + 1} y={3} width={7} height={3} fill={color} />;
            case 'success':
                return <Circle key={index} {...centre} r={3.5} fill={color} />;
            default:
                return (
                    <Circle
                        key={index}
                        {...centre}
                        r={2.7}
                        fill="none"
                        stroke={color}
                        strokeWidth={1.8}
                    />
                );
        }
    }

    return (
        <Svg
            aria-hidden
            width={width}
            height={STEP}
            viewBox={`0 0 ${width} ${STEP}`}
            style={{ maxWidth: '100%' }}
        >
            {shown.map(mark)}
        </Svg>
    );
}
