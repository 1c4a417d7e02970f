import { newPatient } from 'test/support/accounts';
import { expect, test } from 'test/support/fixtures';

const LAZY_SCREENS = /lazyScreens-\w+\.js$/;

test('a screen that was never opened still opens once the connection has gone', async ({
    server,
    open,
}) => {
    let fetching;
    const page = await open(await newPatient(server), {
        path: '/folder',
        prepare: (opening) => void (fetching = opening.waitForResponse(LAZY_SCREENS)),
    });
    await (await fetching).finished();
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'PDF summary' }).click();
    await expect(page.getByLabel('First day')).toBeVisible();
});

test('without the later screens Get help opens, and they come when the connection does', async ({
    server,
    open,
}) => {
    const page = await open(await newPatient(server), {
        path: '/summary',
        prepare: (opening) =>
            opening.route(LAZY_SCREENS, (route) => route.abort('internetdisconnected')),
    });
    await expect(page.getByText('There is no connection')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Get help' }).click();
    await expect(page.getByText('Call now').first()).toBeVisible();

    await page.goto('/summary');
    await expect(page.getByText('There is no connection')).toBeVisible();
    await page.unroute(LAZY_SCREENS);
    await expect(page.getByLabel('First day')).toBeVisible({ timeout: 30_000 });
});
