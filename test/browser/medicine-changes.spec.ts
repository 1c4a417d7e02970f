import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from '../support/fixtures';
import { choose, field, press, shows } from '../support/medicineEditor';
import { cutOff } from '../support/portal';
import { DETAIL, prescribeRamipril } from '../support/prescribed';

let [phone, portal]: Page[] = [];
let folder: string;
test.beforeEach(async ({ server, open }) => {
    const prescribed = await prescribeRamipril(server);
    folder = prescribed.folder;
    phone = await open(prescribed.patient, { path: '/treatment' });
    await press(phone, 'I have seen this');
    await expect(phone.getByText('A change to check')).toBeHidden();
    await press(phone, /^Ramipril 5 mg/);
    portal = await open(prescribed.nurse, { path: folder + DETAIL, width: 1280 });
});

async function edit(page: Page, label: string, value: string) {
    await press(page, 'Edit');
    await field(page, label).fill(value);
    await press(page, 'Save medicine');
}

async function giveReason(reason: string, confirm: string) {
    await shows(phone, 'Talk to your care team first');
    await shows(phone, 'This medicine protects your heart.');
    await choose(phone, reason);
    await expectAccessible(phone);
    await press(phone, confirm);
}

test('a pause planned during the nurse’s open-ended one leaves both', async () => {
    await press(portal, 'Pause');
    await choose(portal, 'Side effects');
    await press(portal, 'Pause medicine');

    await press(phone, 'Plan another pause');
    await field(phone, 'Pause from').fill('2027-02-10');
    await field(phone, 'Start again on').fill('2027-02-13');
    await giveReason('An operation or dental work', 'Pause medicine');
    for (const page of [phone, portal]) {
        await expect(page.getByRole('button', { name: /^From .*Paused by/ })).toHaveText([
            /From today, until it is resumed.*Side effects/,
            /From 10 February, starts again 13 February.*An operation/,
        ]);
        await expectAccessible(page);
    }

    await press(phone, /^From 10 February/);
    await press(phone, 'Cancel the planned pause');
    await expect(portal.getByRole('button', { name: /^From .*Paused by/ })).toHaveText([
        /From today/,
    ]);
});

test('a nurse can put in force the patient’s version, which gave way', async () => {
    const reconnect = await cutOff(phone);
    await edit(portal, 'Dose per intake', '1/2');
    await shows(portal, 'Changed by you');
    await edit(phone, 'Dose per intake', '2');
    await shows(phone, 'Changed by you');
    await reconnect();
    await expect(
        phone.getByRole('heading', { name: '½ tablet at 08:00, every day' }),
    ).toBeVisible();

    await portal.goto(`${folder}/treatment`);
    await press(portal, 'Use this instead');
    await expect(field(portal, 'Dose per intake')).toHaveValue('2');
    await press(portal, 'Save medicine');
    await expect(
        phone.getByRole('heading', { name: '2 tablets at 08:00, every day' }),
    ).toBeVisible();
});

test('a change that arrives while the editor is open is shown before saving', async () => {
    await press(phone, 'Edit');
    await field(phone, 'Time 1').fill('09:00');
    await edit(portal, 'Dose per intake', '2');
    await expect(phone.getByText('Changed by Sample Nurse').first()).toBeAttached();

    await press(phone, 'Save medicine');
    await shows(phone, 'Changed by Sample Nurse while you were editing');
    await expectAccessible(phone);
    await press(phone, 'Keep it as it is now');
    await expect(
        phone.getByRole('heading', { name: '2 tablets at 08:00, every day' }),
    ).toBeVisible();
});

test('a new name outlasts the patient’s offline edit of what it is for, and both are told', async () => {
    const reconnect = await cutOff(phone);
    await edit(portal, 'Name', 'Tritace');
    await press(portal, 'Yes, correct the name');
    await shows(portal, 'Changed by you');
    await edit(phone, 'Reason', 'Blood pressure');
    await shows(phone, 'Changed by you');
    await reconnect();

    for (const page of [phone, portal]) {
        await shows(page, 'Crossed with another change');
        await expect(page.getByRole('heading', { name: 'Tritace 5 mg' })).toBeVisible();
        await press(page, 'Back');
        await expect(page.getByRole('group', { name: /^Changed by/ })).toHaveCount(2);
        await shows(page, 'Blood pressure');
        await expectAccessible(page);
    }
});

test('halving a heart medicine meets the warning and question that Stop has', async () => {
    await edit(phone, 'Dose per intake', '0.5');
    await shows(phone, 'Take less Ramipril?');
    await press(phone, 'Close');
    await expect(field(phone, 'Dose per intake')).toHaveValue('0.5');

    await press(phone, 'Save medicine');
    await giveReason('Side effects', 'Save this change');
    await shows(portal, '½ tablet at 08:00, every day');
    await shows(portal, /^Side effects$/);
});

test('a deletion leaves what was deleted, and the raised dose that it crossed', async () => {
    const reconnect = await cutOff(phone);
    await edit(portal, 'Dose per intake', '2');
    await shows(portal, 'Changed by you');
    await press(phone, 'Delete: added by mistake');
    await giveReason('Ran out, or costs too much', 'Delete');
    await shows(phone, 'No medicines yet');
    await reconnect();

    await portal.goto(`${folder}/treatment`);
    for (const page of [phone, portal]) {
        await shows(page, 'Two changes crossed');
        await shows(page, '2 tablets of 5 mg at 08:00, every day');
        await expectAccessible(page);
        await press(page, 'I have seen this');
        await expect(page.getByText('Two changes crossed')).toBeHidden();
    }
    await shows(portal, 'It was: 1 tablet of 5 mg at 08:00, every day');

    await phone.getByRole('link', { name: 'Folder' }).click();
    await press(phone, /^Ramipril.*Deleted by you.*It was: 1 tablet/);
    await shows(phone, 'Ran out, or costs too much');
    await expectAccessible(phone);

    await portal.goto(folder);
    await press(portal, /^Deleted Ramipril/);
    await shows(portal, /^1 tablet of 5\smg at 08:00, every day$/);
    await expectAccessible(portal);
    await press(portal, 'Add it again');
    await expect(field(portal, 'Dose per intake')).toHaveValue('2');
    await press(portal, 'Save medicine');
    await press(portal, 'Start with the next dose');
    await phone.goto('/treatment');
    await shows(phone, 'Added by Sample Nurse');
});
