/** Where to go after signing in. Anyone can write a link, so it must be a page of this app. */
export function ownAddress(wanted: unknown): string {
    return typeof wanted === 'string' && /^\/[a-z]/.test(wanted) ? wanted : '/';
}
