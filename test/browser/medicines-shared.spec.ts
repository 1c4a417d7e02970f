import type { Page } from '@playwright/test';

import { MOST_PHOTO_CHARACTERS } from 'domain/medicines/records';

import { expect, expectAccessible, test } from '../support/fixtures';
import { beginMedicine, choose, field, press, shows } from '../support/medicineEditor';
import { cutOff } from '../support/portal';
import { DETAIL, prescribeRamipril } from '../support/prescribed';

test('a dose raised while the patient moves its time offline stands, and both see both', async ({
    server,
    open,
}) => {
    const { patient, nurse, folder } = await prescribeRamipril(server);
    const phone = await open(patient, { path: '/treatment' });
    await shows(phone, 'Added by Sample Nurse');
    await press(phone, 'I have seen this');
    await expect(phone.getByText('A change to check')).toBeHidden();
    const reconnect = await cutOff(phone);

    const portal = await open(nurse, { path: folder + DETAIL, width: 1280 });
    await press(portal, 'Add a recommendation');
    await portal
        .getByRole('textbox', { name: 'Recommendation' })
        .fill('Tell us if you feel dizzy.');
    await press(portal, 'Save');
    await press(portal, 'Edit');
    await field(portal, 'Dose per intake').fill('2');
    await press(portal, 'Save medicine');
    await shows(portal, 'Changed by you');

    await press(phone, /^Ramipril 5 mg/);
    await press(phone, 'Edit');
    await field(phone, 'Time 1').fill('09:00');
    await press(phone, 'Save medicine');
    await shows(phone, 'Changed by you');
    await reconnect();

    await shows(phone, 'Tell us if you feel dizzy.');
    for (const page of [phone, portal]) {
        await shows(page, 'Gave way to another change');
        await press(page, 'Back');
        await shows(page, 'Two changes crossed');
        await expect(page.getByRole('group', { name: /^Changed by/ })).toHaveText([
            /This applies.*2 tablets of 5\smg at 08:00, every day/,
            /This does not apply.*1 tablet of 5\smg at 09:00, every day/,
        ]);
        await expectAccessible(page);
        await expect(page.getByText('Advice from Sample Nurse')).toHaveCount(
            page === phone ? 1 : 0,
        );
        await press(page, /^I have seen/);
        await expect(page.getByText('Two changes crossed')).toBeHidden();
    }

    await press(phone, /^Ramipril 5 mg/);
    await press(phone, 'Stop');
    await shows(phone, 'This is part of your care team’s plan.');
    await choose(phone, 'Side effects');
    await press(phone, 'Stop medicine');
    await shows(portal, 'Stopped today');
    await portal.goto('/patients');
    await shows(portal, 'Stopped Ramipril');
});

test('a medicine is not doubled, swapped, renamed or deleted unnoticed', async ({
    server,
    open,
}) => {
    const { patient, nurse, folder } = await prescribeRamipril(server);
    const phone = await open(patient, { path: '/treatment' });
    await press(phone, 'I have seen this');
    await beginMedicine(phone, 'Ramipril', '5 mg', '1', 'Once a day');
    await press(phone, 'Save medicine');
    await shows(phone, 'Already on the list as Ramipril');
    await press(phone, 'Go back');
    await press(phone, 'Back');
    await press(phone, 'Leave');

    const portal = await open(nurse, { path: `${folder}${DETAIL}/edit`, width: 1280 });
    await field(portal, 'Name').fill('Warfarin');
    await shows(portal, 'Matching medicines');
    await press(portal, 'Save medicine');
    await shows(portal, 'Warfarin is a different medicine');
    await press(portal, 'Go back');
    await field(portal, 'Name').fill('Tritace');
    await press(portal, 'Save medicine');
    await press(portal, 'Yes, correct the name');
    await shows(phone, 'Changed by Sample Nurse');
    await shows(phone, /^Before\s*Ramipril$/);
    await press(phone, 'I have seen this');

    await press(portal, 'Delete: added by mistake');
    await press(portal, 'Delete');
    await shows(phone, 'Deleted by Sample Nurse');
    await shows(phone, 'Tritace 5 mg');
    await shows(phone, 'No medicines yet');
    await expectAccessible(phone);
    await press(phone, 'I have seen this');
    await expect(phone.getByText('A change to check')).toBeHidden();
});

/** A large photo of noise, which compresses worst, with a place in its Exif segment. */
async function cameraPhoto(page: Page) {
    const address = await page.evaluate(() => {
        const canvas = Object.assign(document.createElement('canvas'), {
            width: 1000,
            height: 1000,
        });
        const noise = new ImageData(1000, 1000);
        noise.data.forEach(
            (_, index) => (noise.data[index] = index % 4 === 3 ? 255 : Math.random() * 256),
        );
        canvas.getContext('2d')!.putImageData(noise, 0, 0);
        return canvas.toDataURL('image/jpeg', 1);
    });
    const jpeg = Buffer.from(address.split(',')[1], 'base64');
    const place = Buffer.from('Exif\0\0GPS 40.4168N 3.7038W');
    const header = Buffer.from([0xff, 0xe1, 0, place.length + 2]);
    return Buffer.concat([jpeg.subarray(0, 2), header, place, jpeg.subarray(2)]);
}

test('the patient’s own photo is made small, loses its location and reaches the care team', async ({
    server,
    open,
}) => {
    const { patient, nurse, folder } = await prescribeRamipril(server);
    const phone = await open(patient, { path: DETAIL });
    async function pick(buffer: Buffer) {
        const [chooser] = await Promise.all([
            phone.waitForEvent('filechooser'),
            press(phone, 'Choose a photo'),
        ]);
        await chooser.setFiles({ name: 'pack.jpg', mimeType: 'image/jpeg', buffer });
    }

    await pick(Buffer.from('not a picture'));
    await shows(phone, 'We couldn’t use that picture');
    await press(phone, 'OK');
    await pick(await cameraPhoto(phone));
    await expect(phone.getByRole('img', { name: 'Photo of Ramipril' })).toBeVisible();

    const portal = await open(nurse, { path: folder + DETAIL, width: 1280 });
    await expect(portal.getByRole('img', { name: 'Photo of Ramipril' })).toHaveJSProperty(
        'naturalWidth',
        800,
    );
    const [{ jpegBase64 }] = (await patient.api.get(`${folder}/medicine-photos`)).data.records;
    expect(jpegBase64.length).toBeLessThan(MOST_PHOTO_CHARACTERS);
    expect(Buffer.from(jpegBase64, 'base64').includes('GPS 40')).toBe(false);

    await phone.goto('/agenda');
    const dose = phone.getByRole('button', { name: /^Ramipril 5 mg 08:00/ });
    await expect(dose.locator('img')).toHaveJSProperty('naturalWidth', 800);
    await expectAccessible(phone);
});

test('a picture with a transparent background has white behind it', async ({ server, open }) => {
    const phone = await open((await prescribeRamipril(server)).patient, { path: DETAIL });
    const clear = await phone.evaluate(() => document.createElement('canvas').toDataURL());
    const [chooser] = await Promise.all([
        phone.waitForEvent('filechooser'),
        press(phone, 'Choose a photo'),
    ]);
    const buffer = Buffer.from(clear.split(',')[1], 'base64');
    await chooser.setFiles({ name: 'pill.png', mimeType: 'image/png', buffer });

    const photo = phone.getByRole('img', { name: 'Photo of Ramipril' });
    await expect(photo).toHaveJSProperty('naturalWidth', 300);
    const corner = await photo.evaluate((image: HTMLImageElement) => {
        const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
        canvas.drawImage(image, 0, 0);
        return [...canvas.getImageData(0, 0, 1, 1).data];
    });
    expect(corner).toEqual([255, 255, 255, 255]);
});
