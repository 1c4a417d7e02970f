import { type AccessTokens, createAccessTokens } from 'src/api/accessTokens';
import type { Tabs } from 'src/services/tabs/tabs';

/**
 * A browser's tabs share one sign-in, and each renewal withdraws its older tokens. So they renew
 * one at a time, and hand each new token to the others.
 */
export function createSharedTokens(
    tabs: Tabs,
    userId: string,
    renew: () => Promise<string>,
    token?: string,
): AccessTokens {
    const name = `token/${userId}`;
    const channel = tabs.channel<string>(name);
    let lastHeard: string | undefined;

    const tokens = createAccessTokens(() => {
        const heardBefore = lastHeard;
        return tabs.withLock(name, async () => {
            if (lastHeard && lastHeard !== heardBefore) return lastHeard;
            const renewed = await renew();
            channel.send(renewed);
            return renewed;
        });
    }, token);
    channel.subscribe((heard) => tokens.replace((lastHeard = heard)));
    return tokens;
}
