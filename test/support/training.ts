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

/** Sends one rate each second, faster than real time, and then keeps sending it. */
export function play(page: Page, strap, bpm: number, seconds: number) {
    strap.stream(bpm);
    return onHeldClock(page, async () => {
        for (let second = 0; second < seconds; second += 1) {
            await strap.beat(bpm);
            await page.clock.runFor(1000);
        }
    });
}

export const showing = (page: Page, text: string | RegExp) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export const sessionsOnServer = (patient) => async () =>
    (await patient.api.get(`patients/${patient.user.id}/training-sessions`)).data.records;
