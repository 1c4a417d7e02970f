import { Children, isValidElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { size, type Space, space } from 'designs/space';

import { useIsWide, useTextScale } from './useWindow';

interface Props {
    /** The narrowest that a cell may be, at the usual text size. */
    minWidth?: number;
    maxColumns?: number;
    gap?: Space;
    children: ReactNode;
}

/** Equal columns, as many as fit. On a small phone or with large text that is one. */
export function Grid({ minWidth = 340, maxColumns, gap = 'md', children }: Props): ReactNode {
    const window = useWindowDimensions();
    const likelyWidth = window.width - 2 * space.gutter - (useIsWide() ? size.sideBar : 0);
    const [width, setWidth] = useState<number>();
    const cells = Children.toArray(children);

    const cellWidth = minWidth * useTextScale() + space[gap];
    const fitting = Math.floor(((width ?? likelyWidth) + space[gap]) / cellWidth);
    const columns = Math.max(1, Math.min(fitting, maxColumns ?? cells.length));
    const half = space[gap] / 2;

    return (
        // A hidden screen measures nothing, and should come back as it was.
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
            <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -half }}>
                {cells.map((cell, index) => (
                    <View
                        key={isValidElement(cell) ? cell.key : index}
                        style={{ width: `${Math.floor(10_000 / columns) / 100}%`, padding: half }}
                    >
                        {cell}
                    </View>
                ))}
            </View>
        </View>
    );
}
