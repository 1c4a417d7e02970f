import type { Path } from 'src/features/navigation/path';

/** Where to go after signing in. Anyone can write a link, so it must be a page of this app. */
export function ownAddress(wanted: unknown): Path {
    return typeof wanted === 'string' && /^\/[a-z]/.test(wanted) ? (wanted as Path) : '/';
}
