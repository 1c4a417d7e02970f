import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useObservable } from 'src/context/useObservable';
import { createObservable } from 'src/utils/signal';

import { useDialog } from '../Dialog';

const unsavedForms = createObservable(0);

/** Whether any open page holds unsaved work. */
export function useHasUnsavedWork(): boolean {
    return useObservable(unsavedForms) > 0;
}

/**
 * Asks before the screen or the browser's tab closes on unsaved work. What it returns puts the same
 * question before any other way out, such as closing a sheet.
 */
export function useLeaveGuard(unsaved: boolean): (leave: () => void) => void {
    const { t } = useTranslation();
    const dialog = useDialog();
    const navigation = useNavigation();

    const mayLeave = (): Promise<boolean> =>
        dialog.confirm({ ...t('form.leave', { returnObjects: true }), danger: true });

    usePreventRemove(unsaved, ({ data: { action } }) => {
        void mayLeave().then((agreed) => {
            if (agreed) navigation.dispatch(action);
            // The browser's Back button has changed the address already.
            else if (Platform.OS === 'web' && action.type === 'RESET') history.forward();
        });
    });
    useEffect(() => {
        if (!unsaved) return;
        unsavedForms.set(unsavedForms.current() + 1);
        return () => unsavedForms.set(unsavedForms.current() - 1);
    }, [unsaved]);
    useEffect(() => {
        if (!unsaved || Platform.OS !== 'web') return;
        const hold = (event: Event): void => event.preventDefault();
        addEventListener('beforeunload', hold);
        return () => removeEventListener('beforeunload', hold);
    }, [unsaved]);

    return (leave) => (unsaved ? void mayLeave().then((agreed) => agreed && leave()) : leave());
}
