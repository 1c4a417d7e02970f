import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DateRange } from 'domain/folder/dateRange';
import type { Comparable } from 'domain/measurements/series';
import { useFolder } from 'src/context/folder';

import { Chart } from '../chart/Chart';
import { Column, Inline, makeStyles, Text } from '../ui';
import { plotReadings } from './plotReadings';

interface Props extends DateRange {
    readings: Comparable;
    /** Lower, and without its key. */
    compact?: boolean;
}

export const ReadingChart = memo(function ReadingChart(props: Props): ReactNode {
    const { readings, compact, ...range } = props;
    const styles = useStyles();
    const { data, key } = plotReadings(readings, range, useFolder().profile);
    const description = key.map(({ text }) => text).join('. ');
    if (compact) return <Chart data={data} description={description} height={112} />;
    return (
        <Column gap="xs">
            <Chart data={data} description={description} height={240} />
            {key.map(({ sign, text }) => (
                <Inline key={text}>
                    {sign && <View style={[styles.sign, styles[sign]]} />}
                    <Text variant="caption">{text}</Text>
                </Inline>
            ))}
        </Column>
    );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
    sign: { width: space.md, height: space.md },
    marks: { borderRadius: radius.round, backgroundColor: colors.brand },
    secondMarks: { borderWidth: 2, borderColor: colors.link },
    band: { borderWidth: 1, borderColor: colors.success, backgroundColor: colors.successTint },
}));
