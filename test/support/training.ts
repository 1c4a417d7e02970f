import type { Page } from '@playwright/test';

import { emulateStrap } from 'test/fakes/chromiumStrap';

import { test as base, expect } from './fixtures';

export const ZONE_90_TO_120 = { hrZoneLow: 90, hrZoneHigh: 120 };

export const test = base.extend<{ strap: Awaited<ReturnType<typeof emulateStrap>> }>({
    strap: async ({ browser }, provide) => {
        const strap = await emulateStrap(browser);
        await provide(strap);
        await strap.remove();
    },
});

export async function tap(page: Page, ...names: (string | RegExp)[]) {
    for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

export const heartRate = (page: Page) => page.getByRole('group', { name: 'Heart rate' });

export async function pairStrap(page: Page) {
    await tap(page, /Add a heart-rate monitor/, 'Find my monitor', 'Yes, use this monitor');
    await expect(page.getByRole('button', { name: /Connected.*battery 80%/ })).toBeVisible();
}

export async function startSession(page: Page) {
    await tap(page, 'Start', 'Yes, start');
    await expect(page.getByRole('timer')).toBeVisible();
}

/** Runs `work` with the page's clock moving only when told to. */
export async function onHeldClock(page: Page, work: () => Promise<void>) {
    await expect(async () =>
        page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500),
    ).toPass();
    await work();
    await page.clock.resume();
}
