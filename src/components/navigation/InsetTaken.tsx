import { type ReactNode, useMemo } from 'react';
import {
    type Edge,
    SafeAreaInsetsContext,
    useSafeAreaInsets,
} from 'react-native-safe-area-context';

interface Props {
    edge?: Edge;
    children: ReactNode;
}

/** Tells the screens inside that a bar already keeps one edge of the device clear. */
export function InsetTaken({ edge, children }: Props): ReactNode {
    const insets = useSafeAreaInsets();
    const left = useMemo(() => (edge ? { ...insets, [edge]: 0 } : insets), [edge, insets]);
    return <SafeAreaInsetsContext value={left}>{children}</SafeAreaInsetsContext>;
}
