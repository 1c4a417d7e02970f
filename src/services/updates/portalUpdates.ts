/** A page goes on running the release that it loaded, whatever the server has since become. */
export interface PortalUpdates {
    /** Whether the server now serves another release than this page's. */
    isAvailable: () => Promise<boolean>;
    reload: () => void;
}

export const portalUpdates: PortalUpdates = {
    isAvailable: async () => {
        const response = await fetch('/', { cache: 'no-cache' });
        const served = new DOMParser().parseFromString(await response.text(), 'text/html');
        // The build names each script by a digest of its content.
        const running = [...document.scripts].map(({ src }) => src);
        return response.ok && [...served.scripts].some(({ src }) => src && !running.includes(src));
    },
    reload: () => location.reload(),
};
