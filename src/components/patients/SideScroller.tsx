import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { size } from 'designs/space';
import { IconButton, Inline } from 'src/components/ui';

interface Props {
    /** The distance from the start that has to be in view. */
    showFrom: number;
    children: ReactNode;
}

/** A line that is too long for a phone, with a button that shows there is more and leads to it. */
export function SideScroller({ showFrom, children }: Props): ReactNode {
    const { t } = useTranslation('patients');
    const line = useRef<ScrollView>(null);
    const [{ offset, atEnd }, setPlace] = useState({ offset: 0, atEnd: false });
    const [width, setWidth] = useState(0);
    useEffect(() => void line.current?.scrollTo({ x: showFrom - size.target }), [showFrom, width]);

    return (
        <Inline gap="none">
            <ScrollView
                ref={line}
                horizontal
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={50}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                onScroll={({ nativeEvent: { contentOffset, contentSize } }) =>
                    setPlace({
                        offset: contentOffset.x,
                        atEnd: contentOffset.x + width >= contentSize.width - 2,
                    })
                }
            >
                {children}
            </ScrollView>
            <IconButton
                icon={atEnd ? 'chevron-back' : 'chevron-forward'}
                color="muted"
                label={t('moreSections')}
                onPress={() =>
                    line.current?.scrollTo({ x: atEnd ? 0 : offset + width - size.target })
                }
            />
        </Inline>
    );
}
