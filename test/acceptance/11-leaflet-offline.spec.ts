import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { importSpl } from 'server/labels/import/importSpl';
import { newPatient } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { importFiles, section, splXml } from 'test/support/labelFiles';
import { giveMedicine } from 'test/support/labelledMedicines';
import { cutOff } from 'test/support/portal';

async function expectLeaflet(page: Page, title: string, words: string[]) {
    for (const text of words) await expect(page.getByText(text)).toBeVisible();
    const picture = page.getByRole('img', { name: title, exact: true });
    await picture.scrollIntoViewIfNeeded();
    await expect
        .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
        .toBeGreaterThan(0);
}

test('after one view online, leaflets and their pictures show offline', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    const setId = randomUUID();
    const bundled = await giveMedicine(patient, 'Ticagrelor', 'ticagrelor');
    const imported = await giveMedicine(patient, 'Exemplar', setId);
    const neverOpened = await giveMedicine(patient, 'Ramipril', 'ramipril');
    const page = await open(patient, { path: `/medicines/${bundled}` });
    await importFiles(importSpl, server.database, {
        'label.xml': splXml({
            setId,
            sections: section('34073-7', '', 'Avoid grapefruit &lt;b&gt;juice&lt;/b&gt;.'),
        }),
        'pack.jpg': await page.screenshot({ type: 'jpeg' }),
    });

    async function viewBoth() {
        await page.goto(`/medicines/${bundled}`);
        await expectLeaflet(page, 'Ticagrelor', [
            'Keeps platelets from forming clots',
            'Its effect wears off quickly',
            'It raises the levels of simvastatin',
            'does not replace the leaflet in your pack',
            'Drawing',
            'Yours may look different',
        ]);
        await page.goto(`/medicines/${imported}`);
        await expectLeaflet(page, 'Exemplar', ['Avoid grapefruit <b>juice</b>.', 'Pack picture']);
    }
    await viewBoth();
    const reconnect = await cutOff(page);
    await viewBoth();
    await expectAccessible(page);

    await page.goto(`/medicines/${neverOpened}`);
    await expect(page.getByText('Leaflet unavailable')).toBeVisible();
    await reconnect();
    await page.clock.fastForward('00:20');
    await expectLeaflet(page, 'Ramipril', ['Relaxes blood vessels']);
});
