import { type ReactNode, useEffect, useRef } from 'react';
import { Platform, ScrollView } from 'react-native';

import { makeStyles } from 'src/components/ui';

interface Props {
    label: string;
    /** When it changes, the log goes to its end. */
    lastId: string | undefined;
    children: ReactNode;
}

/** Scrolls from the bottom, so that neither earlier messages nor the keyboard move what is being read. */
export function MessageLog({ label, lastId, children }: Props): ReactNode {
    const styles = useStyles();
    const log = useRef<ScrollView>(null);
    const place = useRef({ content: 0, window: 0, fromEnd: 0 });

    function hold(change: Partial<typeof place.current>): void {
        const { content, window, fromEnd } = Object.assign(place.current, change);
        log.current?.scrollTo({ y: Math.max(0, content - window - fromEnd), animated: false });
    }
    useEffect(() => hold({ fromEnd: 0 }), [lastId]);

    return (
        <ScrollView
            ref={log}
            role="log"
            aria-label={label}
            tabIndex={Platform.select({ web: 0 as const })}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={50}
            onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
                const end = contentSize.height - layoutMeasurement.height;
                // A scroll that comes with a change of size is not the reader's.
                const resized = Math.abs(end - (place.current.content - place.current.window)) > 2;
                if (!resized) place.current.fromEnd = Math.max(0, end - contentOffset.y);
            }}
            onLayout={({ nativeEvent }) => hold({ window: nativeEvent.layout.height })}
            onContentSizeChange={(_, content) => hold({ content })}
            contentContainerStyle={styles.log}
        >
            {children}
        </ScrollView>
    );
}

const useStyles = makeStyles(({ space }) => ({
    log: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm, paddingVertical: space.xs },
}));
