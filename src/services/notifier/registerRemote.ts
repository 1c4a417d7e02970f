import type { Notifier } from './notifier';

/** There is no push vendor: word of a change comes over our own socket. */
export const registerRemote: Notifier['registerRemote'] = (frames, onChange) =>
    frames(({ type }) => type === 'folder.changed' && onChange());
