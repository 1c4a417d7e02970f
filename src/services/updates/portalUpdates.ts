/** A page goes on running the release that it loaded, whatever the server has since become. */
export interface PortalUpdates {
    /** Whether the server now serves another release than this page's. */
    isAvailable: () => Promise<boolean>;
    reload: () => void;
}

/** The build names each script by a digest of its content. */
function scriptsOf(page: Document): string[] {
    return Array.from(page.querySelectorAll<HTMLScriptElement>('script[src]'), ({ src }) => src);
}

export const portalUpdates: PortalUpdates = {
    isAvailable: async () => {
        const response = await fetch('/', { cache: 'no-cache' });
        const served = new DOMParser().parseFromString(await response.text(), 'text/html');
        const running = scriptsOf(document);
        return response.ok && scriptsOf(served).some((script) => !running.includes(script));
    },
    reload: () => location.reload(),
};
