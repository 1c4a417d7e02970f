import { expect, type Locator, type Page } from '@playwright/test';

export const press = (within: Page | Locator, name: string | RegExp) =>
    within.getByRole('button', { name, exact: true }).click();

export const choose = (within: Page | Locator, name: string) =>
    within.getByRole('radio', { name, exact: true }).click();

export const field = (within: Page | Locator, label: string) =>
    within.getByLabel(new RegExp(`^${label}( \\(.*\\))?$`));

/** From the Treatment list, fills in the editor as far as a label's medicine usually needs. */
export async function beginMedicine(
    page: Page,
    name: string,
    strength: string,
    amount: string,
    howOften: string,
) {
    await press(page, 'Add medicine or treatment');
    await page.locator('input:focus').pressSequentially(name.slice(0, 6).toLowerCase());
    await page
        .getByRole('group', { name: 'Matching medicines' })
        .getByText(name, { exact: true })
        .click();
    await choose(page, strength);
    await field(page, 'Dose per intake').click();
    await page.keyboard.type(amount);
    await choose(page, howOften);
}

/** The screens behind the current one keep their text, so only visible text counts. */
export const shows = (page: Page, text: string | RegExp) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
