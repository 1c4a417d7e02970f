import type { Page } from '@playwright/test';

/** Fills in the open entry form, by its fields' labels, and saves it. */
export async function saveReading(page: Page, fields: Record<string, string>) {
    for (const [name, text] of Object.entries(fields)) {
        await page.getByRole('textbox', { name }).fill(text);
    }
    await page.getByRole('button', { name: 'Save', exact: true }).click();
}
