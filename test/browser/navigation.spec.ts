import { link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { cutOff } from 'test/support/portal';
import { expectScreen, field, press } from 'test/support/screens';

test('a second tab waits until it is told to take over', async ({ server, open }) => {
    const first = await open(await newPatient(server));
    await expect(first).toHaveURL('/agenda');
    const second = await first.context().newPage();
    await second.goto('/treatment');
    await expect(second.getByText('Mendbeat is open in another tab')).toBeVisible();
    await expectAccessible(second);
    await expect(second).toHaveURL('/treatment');

    await press(second, 'Use here');
    await expect(second.getByRole('heading', { name: 'Treatment', level: 1 })).toBeVisible();
    await expect(first.getByRole('button', { name: 'Use here' })).toBeVisible();
});

test('Get help opens offline, and the screens behind it are out of reach', async ({
    server,
    open,
}) => {
    const page = await open(await newPatient(server));
    await page.getByRole('link', { name: 'Messages' }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Messages');
    await cutOff(page);
    await page.reload();

    await press(page, 'Get help');
    await expectScreen(page, 'Get help');
    await expect(page).toHaveTitle('Get help · Mendbeat');
    await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
    await expect(page.getByRole('button', { name: 'Call 112' })).toBeVisible();
    await expect(page.getByRole('button')).toHaveText([
        /^\W*$/,
        /Call 112/,
        /My medicine card/,
        /Call your care team/,
    ]);
});

test('every way out of a form with unsaved edits asks first', async ({ server, open }) => {
    const page = await open(await newPatient(server), { width: 1280 });
    await page.getByRole('link', { name: 'Account' }).click();
    await page.getByRole('button', { name: 'Your details' }).click();
    await expect(page.getByRole('link', { name: 'Account' })).toHaveAttribute(
        'aria-current',
        'page',
    );
    await field(page, 'Your name').fill('Half typed');

    const toHealth = () => page.getByRole('link', { name: 'Health' }).click();
    for (const leave of [() => press(page, 'Back'), toHealth, () => page.goBack()]) {
        await leave();
        await press(page, 'Keep editing');
        await expect(field(page, 'Your name')).toHaveValue('Half typed');
        await expect(page).toHaveURL('/account/profile');
    }
    await toHealth();
    await press(page, 'Leave');
    await expect(page).toHaveURL('/health');
});

test('Back retraces each page after the side bar has left a patient', async ({ server, open }) => {
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);
    const folder = `/patients/${patient.user.id}`;
    const page = await open(nurse, { width: 1280 });
    await page.getByText('Sample Patient').click();
    for (const name of ['Treatment', 'Readings', 'Training']) {
        await page.getByRole('link', { name, exact: true }).click();
    }
    await page.getByRole('link', { name: 'Messages' }).first().click();
    await expect(page).toHaveURL('/inbox');
    await expect(page.getByText('Readings', { exact: true })).toHaveCount(0);

    for (const [path, title] of [
        [`${folder}/training`, 'Training'],
        [`${folder}/health`, 'Readings'],
        [`${folder}/treatment`, 'Treatment'],
        [folder, 'Overview'],
        ['/patients', 'Patients'],
    ]) {
        await page.goBack();
        await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
        await expect(page).toHaveURL(path);
    }
});

test('an address of the other role leads home, and an unknown one says so', async ({
    server,
    open,
}) => {
    const page = await open(await newProfessional(server), { path: '/medicines/new' });
    await expect(page).toHaveURL('/patients');
    await page.goto('/no/such/page');
    await expectScreen(page, 'Not found');
    await press(page, 'Go back');
    await expect(page).toHaveURL('/patients');
});

test('text follows the browser’s size, and fits a small dark screen at 200%', async ({
    server,
    open,
}) => {
    const page = await open(await newPatient(server), {
        path: '/account/profile',
        width: 320,
        colorScheme: 'dark',
        prepare: async (page) => {
            const browser = await page.context().newCDPSession(page);
            await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
        },
    });
    await expectScreen(page, 'Your details');
    await expect(field(page, 'Your name')).toHaveCSS('font-size', '36px');
    const rightEdges = await page
        .locator('input, button, h1, h2')
        .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().right));
    expect(Math.max(...rightEdges)).toBeLessThanOrEqual(320);
});
