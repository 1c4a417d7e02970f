import { memo, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { typeScale, WEB_FONT } from 'designs/type';

import { Appear, useTheme } from '../ui';
import type { ChartData } from './chartData';
import { chartPaints } from './chartPaints';
import { CHART_LAYERS, layOutChart } from './layOutChart';

interface Props {
    data: ChartData;
    /** What the chart shows, for someone who cannot see it. */
    description: string;
    height?: number;
}

const FONT = { fontSize: typeScale.small.size, fontFamily: Platform.select({ web: WEB_FONT }) };

const Drawing = memo(function Drawing(props: { data: ChartData; width: number; height: number }) {
    const { data, ...size } = props;
    const { colors } = useTheme();
    const { paths, texts } = layOutChart(data, { ...size, fontSize: FONT.fontSize });
    const paints = chartPaints(colors);
    return (
        <Svg {...size}>
            {CHART_LAYERS.filter((layer) => paths[layer]).map((layer) => (
                <Path key={layer} d={paths[layer]} strokeLinejoin="round" {...paints[layer]} />
            ))}
            {texts.map(({ text, anchor, ...at }, index) => (
                <Text key={index} {...at} {...FONT} textAnchor={anchor} fill={colors.muted}>
                    {text}
                </Text>
            ))}
        </Svg>
    );
});

/** Fills its parent's width. */
export function Chart({ data, description, height = 180 }: Props): ReactNode {
    const [width, setWidth] = useState(0);
    const frame = useRef<View & { offsetWidth: number }>(null);
    // `onLayout` comes only after a first frame without the chart.
    useLayoutEffect(() => setWidth(frame.current?.offsetWidth ?? 0), []);
    return (
        <View
            ref={frame}
            accessible
            role="img"
            aria-label={description}
            style={{ height }}
            // A hidden screen measures nothing, and should come back as it was.
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
            {width > 0 && (
                <Appear style={{ position: 'absolute', pointerEvents: 'none' }}>
                    <Drawing data={data} width={width} height={height} />
                </Appear>
            )}
        </View>
    );
}
