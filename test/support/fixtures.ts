import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import type { TestAccount } from './accounts';
import { openPortal, type PortalOptions } from './portal';
import { startTestServer, type TestServer } from './server';

export { expect };

/** What the browser itself logs for a refused or unreachable request, which tests bring about. */
const NETWORK_NOTICE = /^Failed to load resource|^WebSocket connection to/;

/** A printed page runs no scripts, so it refuses the one by which a test sets its clock. */
const CLOCK_REFUSED = /^Blocked script execution in 'about:srcdoc'/;

export const test = base.extend<{
    server: TestServer;
    open: (account: TestAccount | null, options?: PortalOptions) => Promise<Page>;
}>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    server: async ({}, provide) => {
        const server = await startTestServer({ portal: true });
        await provide(server);
        await server.stop();
    },

    open: async ({ browser, server }, provide) => {
        const pages: Page[] = [];
        const errors: string[] = [];
        await provide((account, options) =>
            openPortal(browser, server, account, {
                ...options,
                prepare: async (page) => {
                    pages.push(page);
                    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
                    page.on('console', (line) => {
                        const isOurs = !options?.untouched && CLOCK_REFUSED.test(line.text());
                        if (line.type() === 'error' && !isOurs) errors.push(line.text());
                    });
                    await options?.prepare?.(page);
                },
            }),
        );
        await Promise.all(pages.map((page) => page.context().close()));
        expect(errors.filter((text) => !NETWORK_NOTICE.test(text))).toEqual([]);
    },
});

/** Tries again for a moment, since text that is still fading in has too little contrast. */
export async function expectAccessible(page: Page) {
    const violations = async () => {
        const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
        const results = await new AxeBuilder({ page }).withTags(tags).setLegacyMode().analyze();
        return results.violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
        );
    };
    await expect.poll(violations, { timeout: 20_000 }).toEqual([]);
}
