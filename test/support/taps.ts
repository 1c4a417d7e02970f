import type { Locator } from '@playwright/test';

import { expect } from './fixtures';

/**
 * Taps near the right end of a control, and again on that spot after each of `gaps`. The page's
 * clock is held meanwhile, so that a slow machine cannot stretch a gap.
 */
export async function tapRepeatedly(target: Locator, ...gaps: number[]) {
    const page = target.page();
    await target.click({ trial: true });
    const { x, y, width, height } = (await target.boundingBox())!;
    const tap = () => page.mouse.click(x + width * 0.75, y + height / 2);

    await expect(async () =>
        page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000),
    ).toPass();
    await tap();
    for (const gap of gaps) {
        for (let passed = 0; passed < gap; passed += 50) {
            // Leaves the database and the server real time in which to answer.
            await page.waitForTimeout(50);
            await page.clock.runFor(50);
        }
        await tap();
    }
    await page.clock.resume();
}
