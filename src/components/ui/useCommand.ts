import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from './Dialog';
import { failureText } from './failureText';

interface Command<Args extends unknown[]> {
    run: (...args: Args) => void;
    busy: boolean;
}

/** Runs what one tap asks for. A second tap meanwhile does nothing, and a failure is shown. */
export function useCommand<Args extends unknown[]>(
    perform: (...args: Args) => Promise<unknown>,
    /** Milliseconds before it counts as busy, for work that is usually over at once. */
    busyAfter = 0,
): Command<Args> {
    const { t } = useTranslation();
    const dialog = useDialog();
    const running = useRef(false);
    // A component that never shows `busy` is not rendered again for it.
    const showsBusy = useRef(false);
    const [busy, setBusy] = useState(false);

    async function run(...args: Args): Promise<void> {
        if (running.current) return;
        running.current = true;
        const slow = busyAfter ? setTimeout(() => setBusy(true), busyAfter) : undefined;
        if (showsBusy.current && !busyAfter) setBusy(true);
        try {
            await perform(...args);
        } catch (error) {
            const message = failureText(error);
            void dialog.tell({ title: t('failure.title'), message, cancel: t('ok') });
        } finally {
            clearTimeout(slow);
            running.current = false;
            if (showsBusy.current) setBusy(false);
        }
    }
    return {
        run: (...args) => void run(...args),
        get busy() {
            showsBusy.current = true;
            return busy;
        },
    };
}
