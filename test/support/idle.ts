import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/**
 * Call it before the page loads. It gives a function that waits until the page has stopped changing,
 * with no request under way and no question put to SQLite's worker that has not been answered.
 */
export async function watchIdle(page: Page) {
    const requests = new Set();
    page.on('request', (request) => requests.add(request));
    page.on('requestfinished', (request) => requests.delete(request));
    page.on('requestfailed', (request) => requests.delete(request));
    page.on('domcontentloaded', () => requests.clear());
    await page.addInitScript(() => {
        const { postMessage } = Worker.prototype;
        const onAnswer = ({ data }) => window.unanswered.delete(data?.id);
        window.unanswered = new Set();
        Worker.prototype.postMessage = function (message) {
            if (message?.id !== undefined) window.unanswered.add(message.id);
            this.addEventListener('message', onAnswer);
            postMessage.call(this, message);
        };
    });

    return async () => {
        let [last, timesSame] = [null, 0];
        async function look() {
            const text = await page.evaluate(
                () => !window.unanswered.size && document.body.innerText.replace(/\d/g, ''),
            );
            timesSame = text && text === last && !requests.size ? timesSame + 1 : 0;
            last = text;
            return timesSame;
        }
        await expect.poll(look, { intervals: [100], timeout: 60_000 }).toBeGreaterThan(3);
    };
}
