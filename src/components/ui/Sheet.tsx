import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useIsWide } from './useWindow';

interface Props {
    title: string;
    onClose: () => void;
    footer?: ReactNode;
    children: ReactNode;
}

/** Open for as long as it is rendered: from the bottom on a phone, centred in a wide window. */
export function Sheet({ children, ...props }: Props): ReactNode {
    const { t } = useTranslation();
    const wide = useIsWide();
    // A modal would otherwise stay on top of the next screen.
    if (!useIsFocused()) return null;
    return (
        <Overlay
            {...props}
            place={wide ? 'centre' : 'bottom'}
            aside={<IconButton icon="close" label={t('close')} onPress={props.onClose} />}
        >
            {children}
        </Overlay>
    );
}
