import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, Platform, ScrollView, View } from 'react-native';

import { Button, makeStyles } from 'src/components/ui';

interface Props {
    label: string;
    lastId: string | undefined;
    /** The log follows the reader's own new message, and anyone's while they are at its end. */
    lastIsOwn: boolean;
    children: ReactNode;
}

/** Within this of the end, nobody is reading earlier messages. */
const NEAR_END = 60;

/** Scrolls from the bottom, so that neither earlier messages nor the keyboard move what is being read. */
export function MessageLog({ label, lastId, lastIsOwn, children }: Props): ReactNode {
    const { t } = useTranslation('messages');
    const styles = useStyles();
    const log = useRef<ScrollView>(null);
    const place = useRef({ content: 0, window: 0, fromEnd: 0, growsBelow: false });
    const [hasNewBelow, setHasNewBelow] = useState(false);

    function hold(change: Partial<typeof place.current>): void {
        const { content, window, fromEnd } = Object.assign(place.current, change);
        log.current?.scrollTo({ y: Math.max(0, content - window - fromEnd), animated: false });
    }

    useLayoutEffect(() => {
        const follows = lastIsOwn || place.current.fromEnd < NEAR_END;
        hold(follows ? { fromEnd: 0, growsBelow: false } : { growsBelow: true });
    }, [lastId, lastIsOwn]);

    function resize(content: number): void {
        const { content: before, fromEnd, growsBelow } = place.current;
        if (growsBelow) setHasNewBelow(true);
        hold({
            content,
            fromEnd: growsBelow ? fromEnd + content - before : fromEnd,
            growsBelow: false,
        });
    }

    function track({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
        const end = contentSize.height - layoutMeasurement.height;
        // A scroll that comes with a change of size is not the reader's.
        const resized = Math.abs(end - (place.current.content - place.current.window)) > 2;
        if (!resized) place.current.fromEnd = Math.max(0, end - contentOffset.y);
        if (place.current.fromEnd < NEAR_END) setHasNewBelow(false);
    }

    return (
        <>
            <ScrollView
                ref={log}
                role="log"
                aria-label={label}
                tabIndex={Platform.select({ web: 0 as const })}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={50}
                onScroll={({ nativeEvent }) => track(nativeEvent)}
                onLayout={({ nativeEvent }) => hold({ window: nativeEvent.layout.height })}
                onContentSizeChange={(_, content) => resize(content)}
                contentContainerStyle={styles.log}
            >
                {children}
            </ScrollView>
            {hasNewBelow && (
                <View style={styles.jump}>
                    <Button
                        compact
                        icon="arrow-down"
                        label={t('newBelow')}
                        onPress={() => hold({ fromEnd: 0 })}
                    />
                </View>
            )}
        </>
    );
}

const useStyles = makeStyles(({ space }) => ({
    log: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm, paddingVertical: space.xs },
    jump: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
}));
