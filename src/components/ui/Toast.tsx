import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SECOND } from 'domain/time/units';
import { requiredContext } from 'src/context/requiredContext';

import { Appear } from './Appear';
import { Button } from './Button';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useCommand } from './useCommand';
import { useTextScale } from './useWindow';

type Undo = () => Promise<unknown>;
type ShowToast = (message: string, options?: { undo?: Undo }) => void;

interface Toast {
    message: string;
    undo?: Undo;
    dismiss: () => void;
}

const CurrentToast = createContext<Toast | null>(null);
const [ShowToastContext, useToast] = requiredContext<ShowToast>('toast provider');
export { useToast };

/** Keeps the toast above the navigators, so that it outlasts the screen that raised it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
    const [toast, setToast] = useState<Toast | null>(null);
    const show = useCallback<ShowToast>(
        (message, options) => setToast({ message, ...options, dismiss: () => setToast(null) }),
        [],
    );
    useAnnouncement(toast?.message);
    useEffect(() => {
        if (!toast) return;
        const timer = setTimeout(toast.dismiss, (toast.undo ? 12 : 5) * SECOND);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ShowToastContext value={show}>
            <CurrentToast value={toast}>{children}</CurrentToast>
        </ShowToastContext>
    );
}

/** About the height of a toast of two lines. */
const TOAST_ROOM = 80;

/** Goes at the end of what scrolls, so that its last row can be brought clear of a toast. */
export function ToastRoom(): ReactNode {
    const height = TOAST_ROOM * useTextScale();
    // It stays after the toast has gone, or the rows would move under a finger.
    const [needed, setNeeded] = useState(false);
    if (use(CurrentToast) && !needed) setNeeded(true);
    return needed && <View style={{ height }} />;
}

/** Floats the toast at the bottom of its parent. */
export function ToastOutlet(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const toast = use(CurrentToast);
    const undo = useCommand(async () => {
        toast?.dismiss();
        await toast?.undo?.();
    });
    return (
        <View aria-live="polite" style={styles.anchor}>
            {toast && (
                <Appear role="status" style={styles.toast}>
                    <Column grow>
                        <Text variant="label" color="onInk">
                            {toast.message}
                        </Text>
                    </Column>
                    <View>
                        {toast.undo && <Button kind="pill" label={t('undo')} onPress={undo.run} />}
                    </View>
                    <IconButton
                        icon="close"
                        color="onInk"
                        label={t('dismiss')}
                        onPress={toast.dismiss}
                    />
                </Appear>
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
    anchor: {
        position: 'absolute',
        bottom: space.md,
        left: space.gutter,
        right: space.gutter,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    toast: {
        width: '100%',
        maxWidth: size.form,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        padding: space.sm,
        paddingLeft: space.lg,
        borderRadius: radius.card,
        backgroundColor: colors.body,
    },
}));
