import type { Page } from '@playwright/test';

import { expect, expectAccessible } from './fixtures';

export const press = (page: Page, name: string) =>
    page.getByRole('button', { name, exact: true }).click();

/** The screens behind the current one keep their fields, so only a visible one counts. */
export const field = (page: Page, label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function expectScreen(page: Page, name: string) {
    await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
    await expectAccessible(page);
}
