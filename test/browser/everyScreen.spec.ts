import { link, newPatient, newProfessional } from 'test/support/accounts';
import { everyAddress } from 'test/support/addresses';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { seedHistory } from 'test/support/seed';

async function doubleTextSize(page) {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Page.enable');
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

const WINDOWS = {
    phone: { width: 390 },
    'small dark phone with text at 200%': {
        width: 320,
        colorScheme: 'dark',
        prepare: doubleTextSize,
    },
    desktop: { width: 1280 },
};

/** Text that runs off the side of the window, other than in a strip that scrolls sideways. */
function textCutOff() {
    const scrollsSideways = (element) =>
        element &&
        (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto]')]
        .filter(
            (text) => text.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(text),
        )
        .map((text) => text.textContent);
}

for (const who of ['nobody', 'patient', 'professional'] as const) {
    for (const [name, window] of Object.entries(WINDOWS)) {
        test(`every screen open to ${who} is whole and accessible on a ${name}`, async ({
            server,
            open,
        }) => {
            test.slow();
            const [patient, professional] = [
                await newPatient(server),
                await newProfessional(server),
            ];
            await link(patient, professional);
            const history = await seedHistory(server, patient, professional, 84);
            const page = await open({ nobody: null, patient, professional }[who], {
                ...window,
                untouched: true,
            });

            for (const [index, address] of everyAddress(who, history).entries()) {
                await test.step(address, async () => {
                    await page.goto(address);
                    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
                    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
                    await expectAccessible(page);
                    await page.screenshot({ path: test.info().outputPath(`${100 + index}.png`) });

                    expect.soft(await page.evaluate(textCutOff)).toEqual([]);
                    const lost = page.getByText(/can’t find that|went wrong/i);
                    expect.soft((await lost.count()) > 0).toBe(address === '/not-found');
                });
            }
        });
    }
}
