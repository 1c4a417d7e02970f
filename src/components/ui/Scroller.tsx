import { type ReactNode, type Ref, useRef, useState } from 'react';
import { Platform, type ScrollView } from 'react-native';

import { FormScroll } from './FormScroll';
import { makeStyles } from './theme';

interface Props {
    ref?: Ref<ScrollView>;
    children: ReactNode;
}

/** Less than this out of view is only padding. */
const SLACK = 16;

/** Scrolls a screen's content, and draws a line along each edge that hides some of it. */
export function Scroller({ ref, children }: Props): ReactNode {
    const styles = useStyles();
    const lengths = useRef({ offset: 0, frame: Infinity, content: 0 });
    const [moreAbove, setMoreAbove] = useState(false);
    const [moreBelow, setMoreBelow] = useState(false);

    function note(measured: Partial<typeof lengths.current>): void {
        const { offset, frame, content } = Object.assign(lengths.current, measured);
        setMoreAbove(offset > SLACK);
        setMoreBelow(content - frame - offset > SLACK);
    }

    return (
        <FormScroll
            ref={ref}
            // Lets a keyboard scroll a page that has no controls on it.
            tabIndex={Platform.select({ web: 0 as const })}
            onScroll={({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y })}
            onLayout={({ nativeEvent }) => note({ frame: nativeEvent.layout.height })}
            onContentSizeChange={(_width, content) => note({ content })}
            style={[styles.frame, moreAbove && styles.cutAbove, moreBelow && styles.cutBelow]}
            contentContainerStyle={styles.content}
        >
            {children}
        </FormScroll>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    frame: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: 'transparent' },
    cutAbove: { borderTopColor: colors.line },
    cutBelow: { borderBottomColor: colors.line },
    content: { flexGrow: 1 },
}));
