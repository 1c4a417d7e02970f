import type { ReactNode } from 'react';

import { DialogProvider } from './Dialog';
import { ToastProvider } from './Toast';

interface Props {
    children: ReactNode;
}

/** Lets its children raise dialogs and toasts, which go when it does, as on signing out. */
export function Notices({ children }: Props): ReactNode {
    return (
        <DialogProvider>
            <ToastProvider>{children}</ToastProvider>
        </DialogProvider>
    );
}
