import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useDialog } from '../Dialog';

/**
 * Asks before the screen or the browser's tab closes on unsaved work. What it returns puts the same
 * question before any other way out, such as closing a sheet.
 */
export function useLeaveGuard(unsaved: boolean): (leave: () => void) => void {
    const { t } = useTranslation();
    const dialog = useDialog();
    const navigation = useNavigation();

    function askFirst(leave: () => void): void {
        if (!unsaved) return leave();
        void dialog
            .confirm({ ...t('form.leave', { returnObjects: true }), danger: true })
            .then((agreed) => agreed && leave());
    }

    usePreventRemove(unsaved, ({ data }) => askFirst(() => navigation.dispatch(data.action)));
    useEffect(() => {
        if (!unsaved || Platform.OS !== 'web') return;
        const hold = (event: Event): void => event.preventDefault();
        addEventListener('beforeunload', hold);
        return () => removeEventListener('beforeunload', hold);
    }, [unsaved]);
    return askFirst;
}
