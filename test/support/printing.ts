import type { Page } from '@playwright/test';

/** Presses the print button, and gives a page that shows what would have gone to the printer. */
export async function printed(page: Page) {
    await page.evaluate(`void (window.printedHtml = new Promise((resolve) => {
        const watch = ({ target }) => target.contentWindow && (target.contentWindow.print = () => resolve(target.srcdoc));
        document.addEventListener('load', watch, true);
    }))`);
    await page.getByRole('button', { name: 'Print or save as PDF' }).click();
    const html = await page.evaluate<string>('printedHtml');
    const paper = await page.context().newPage();
    await paper.setContent(html);
    return paper;
}

export async function pageCount(paper: Page) {
    const pdf = await paper.pdf({ preferCSSPageSize: true });
    return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}
