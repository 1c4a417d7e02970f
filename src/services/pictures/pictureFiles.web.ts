import type { PictureFiles } from './pictures';

const cacheOf = (accountId: string): string => `label-pictures-${accountId}`;

/** An object URL holds its picture in memory until it is revoked, so each is made only once. */
const addresses = new Map<string, string>();

export const pictureFiles: PictureFiles = {
    find: async (accountId, name) => {
        const kept = await caches.match(`/${name}`, { cacheName: cacheOf(accountId) });
        if (!kept) return null;
        const address = addresses.get(name) ?? URL.createObjectURL(await kept.blob());
        addresses.set(name, address);
        return address;
    },
    keep: async (accountId, name, bytes, mediaType) => {
        const cache = await caches.open(cacheOf(accountId));
        const headers = { 'Content-Type': mediaType };
        await cache.put(`/${name}`, new Response(bytes, { headers }));
    },
    erase: async (accountId) => {
        addresses.forEach((address) => URL.revokeObjectURL(address));
        addresses.clear();
        await caches.delete(cacheOf(accountId));
    },
};
