import type { Browser, Page, WebSocketRoute } from '@playwright/test';

import { COOKIE_HEADER } from 'domain/account/user';

import type { TestAccount } from './accounts';
import type { TestServer } from './server';

export type Browsers = Pick<Browser, 'newContext'>;

export interface PortalOptions {
    path?: string;
    width?: number;
    zone?: string;
    colorScheme?: 'light' | 'dark';
    hasTouch?: boolean;
    /** Leaves the browser's clock and sockets alone, for timing. `setTime` and `cutOff` need them. */
    untouched?: boolean;
    /** Runs before the first page loads. */
    prepare?: (page: Page) => unknown;
}

const lines = new WeakMap<Page, { cut: boolean; sockets: WebSocketRoute[] }>();

async function tapSockets(page: Page) {
    const line = { cut: false, sockets: [] as WebSocketRoute[] };
    lines.set(page, line);
    await page.routeWebSocket('**/api/socket', async (socket) => {
        if (line.cut) await socket.close();
        else line.sockets.push(socket, socket.connectToServer());
    });
}

/** The portal in a browser of its own, signed in unless `account` is null. */
export async function openPortal(
    browser: Browsers,
    server: { url: string; clock: { now: () => Date } },
    account: Omit<TestAccount, 'api'> | null,
    { path = '/', width = 390, zone = 'Europe/Madrid', ...options }: PortalOptions = {},
) {
    const value = JSON.stringify(account && { user: account.user, clinic: account.clinic });
    const context = await browser.newContext({
        baseURL: server.url,
        viewport: { width, height: 844 },
        timezoneId: zone,
        locale: 'en-GB',
        colorScheme: options.colorScheme,
        hasTouch: options.hasTouch,
        storageState: {
            cookies: [],
            origins: [{ origin: server.url, localStorage: [{ name: 'mendbeat-sign-in', value }] }],
        },
    });
    if (account) {
        await context.request.post('/api/auth/sign-in', {
            data: { email: account.email, password: account.password },
            headers: { [COOKIE_HEADER]: '1' },
            failOnStatusCode: true,
        });
    }

    const page = await context.newPage();
    if (!options.untouched) {
        await page.clock.install({ time: server.clock.now() });
        await tapSockets(page);
    }
    await options.prepare?.(page);
    await page.goto(path);
    return page;
}

/** Moves the server's clock and these pages' clocks forward together. */
export async function setTime(server: TestServer, time: Date | string, ...pages: Page[]) {
    const to = new Date(time);
    server.clock.set(to);
    for (const page of pages) {
        await page.clock.fastForward(to.getTime() - (await page.evaluate(() => Date.now())));
    }
}

/** Puts the API and socket out of reach, while the page can still reload. Returns the way back. */
export async function cutOff(page: Page) {
    const line = lines.get(page)!;
    line.cut = true;
    await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
    await Promise.all(line.sockets.splice(0).map((socket) => socket.close()));

    return async () => {
        line.cut = false;
        await page.unroute('**/api/**');
        await page.evaluate(() => window.dispatchEvent(new Event('online')));
    };
}

/** Makes every write of a record fail on its way to SQLite's worker. Returns the way back. */
export async function fillStorage(page: Page) {
    await page.evaluate(`{
        const { postMessage } = Worker.prototype;
        window.storageIsFull = true;
        Worker.prototype.postMessage = function (message) {
            const isRecord = JSON.stringify(message).includes('updatedBy');
            if (storageIsFull && isRecord) throw new Error('database or disk is full');
            postMessage.call(this, message);
        };
        undefined;
    }`);
    return () => page.evaluate('storageIsFull = false');
}
