import { createContext, type ReactNode } from 'react';

/** What the layouts add to every screen below them. */
interface ScreenExtras {
    /** Goes under the title, such as the state of syncing. */
    notice?: ReactNode;
    /** Too tall to stay in view, so it opens the content of each screen that scrolls. */
    banner?: ReactNode;
    /** Shown by the screens that ask for `help`. */
    helpButton?: ReactNode;
}

export const ScreenExtrasContext = createContext<ScreenExtras>({});
