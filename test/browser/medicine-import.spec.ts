import { link, newPatient, newProfessional } from 'test/support/accounts';
import { at, prescribe, tablets } from 'test/support/agenda';
import { DISCHARGE_LINES } from 'test/support/dischargeList';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { choose, field, press, shows } from 'test/support/medicineEditor';
import { cutOff, fillStorage } from 'test/support/portal';
import { seed } from 'test/support/seed';

const rowOf = (page, words) => page.getByRole('group', { name: words });

async function paste(page, ...lines) {
    await press(page, 'Add several at once');
    await page.getByLabel('The list of medicines').click();
    await page.keyboard.insertText(lines.join('\n'));
    await press(page, 'Check the list');
}

async function stored({ api, user }) {
    const { data } = await api.get(`patients/${user.id}/medicines`);
    return data.records
        .map(({ name, strength, times }) => [name, strength, ...times].join(' ').trim())
        .sort();
}

test('seven discharge medicines take one paste and at most 15 taps', async ({ server, open }) => {
    server.clock.set(at('12:00'));
    const patient = await newPatient(server);
    const page = await open(patient, { path: '/treatment' });
    await page.evaluate(`window.taps = 0; addEventListener('pointerup', () => (taps += 1), true)`);

    await paste(
        page,
        'Medicines to take home',
        '',
        ...DISCHARGE_LINES.map((line, n) => `${n + 1}.\t${line}`),
    );
    await expect(rowOf(page, 'amoxicillin 500 mg 1 cap po tid x 7 days')).toContainText(
        '1 capsule at 08:00, 14:00 and 20:00, every day, from today until 17 January.',
    );
    await shows(page, 'Left out: it looks like a heading');
    await shows(page, '2 lines need an answer');
    await expectAccessible(page);
    await press(rowOf(page, 'Aspirin'), '1 tablet of 75 mg');
    await press(rowOf(page, 'Ramipril'), 'Capsule');
    await press(page, 'Save 7 medicines');
    await shows(page, '08:00 has already passed today');
    await press(page, 'Taken');

    await shows(page, '1–2 puffs when needed');
    expect(await page.evaluate('taps')).toBeGreaterThan(0);
    expect(await page.evaluate('taps')).toBeLessThanOrEqual(15);
    await expect
        .poll(() => stored(patient))
        .toEqual([
            'Amoxicillin 500 mg 08:00 14:00 20:00',
            'Aspirin 75 mg 08:00',
            'Atorvastatin 80 mg 22:00',
            'Bisoprolol 2.5 mg 08:00',
            'GTN spray',
            'Ramipril 2.5 mg 20:00',
            'Ticagrelor 90 mg 08:00 20:00',
        ]);
});

test('offline, a line that was not understood holds up the rest until it is filled in', async ({
    server,
    open,
}) => {
    server.clock.set(at('07:00'));
    const patient = await newPatient(server);
    await seed(
        patient,
        patient.user.id,
        ...prescribe('Brilinta', tablets('90 mg', ['08:00'])).writes,
    );
    const page = await open(patient, { path: '/treatment' });
    await paste(
        page,
        DISCHARGE_LINES[0],
        DISCHARGE_LINES[1],
        'Prednisolone 5 mg 4 daily for 5 days',
        'then 2 daily',
    );
    await expect(rowOf(page, 'Ticagrelor')).toContainText('Brilinta is on the list already');
    const reconnect = await cutOff(page);

    await press(page, 'Save 3 medicines');
    await shows(
        page,
        'Answer or leave out: Ticagrelor and Prednisolone. Nothing has been saved yet.',
    );
    await press(page, 'OK');
    await press(page, 'Leave this line out');
    await press(rowOf(page, 'for 5 days then 2 daily'), 'Fill it in');
    await expect(field(page, 'Dose per intake')).toHaveValue('');
    await field(page, 'Dose per intake').fill('4');
    await choose(page, 'Once a day');
    await expectAccessible(page);
    await press(page, 'Done');

    // Going back to the text keeps the answers.
    await press(page, 'Back');
    await press(page, 'Check the list');
    const freeStorage = await fillStorage(page);
    await press(page, 'Save 2 medicines');
    await shows(page, 'This device couldn’t use its storage');
    await freeStorage();
    await press(page, 'OK');
    await press(page, 'Save 2 medicines');
    await shows(page, '2 medicines added');

    await reconnect();
    await expect
        .poll(() => stored(patient))
        .toEqual(['Bisoprolol 2.5 mg 08:00', 'Brilinta 90 mg 08:00', 'Prednisolone 5 mg 08:00']);
});

test('lines are checked against each other, and a serious warning is put before saving', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    const page = await open(patient, { path: '/treatment' });
    await paste(
        page,
        'GTN spray 1 puff prn',
        'Sildenafil 50 mg 1 tablet prn',
        'Methotrexate 2.5 mg 1 tablet daily',
    );
    await expect(rowOf(page, 'Sildenafil').getByRole('alert').first()).toContainText('GTN spray');
    await press(page, 'Save 3 medicines');
    await shows(page, /There is a serious warning about GTN spray.*Sildenafil/);
    await press(page, 'Save anyway');
    await expect(page.getByRole('heading', { name: /Methotrexate.*\?/ })).toBeVisible();
    await press(page, 'Go back');

    await press(page, 'Back');
    await press(page, 'Back');
    await press(page, 'Leave');
    await shows(page, 'No medicines yet');
});

test('the patient sees a care team’s batch as one card', async ({ server, open }) => {
    server.clock.set(at('12:00'));
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);
    const portal = await open(nurse, {
        path: `/patients/${patient.user.id}/treatment`,
        width: 1280,
    });
    await paste(portal, ...DISCHARGE_LINES.slice(0, 5));
    await press(portal, 'Save 5 medicines');
    await press(portal, 'Start with the next dose');

    const phone = await open(patient, { path: '/treatment' });
    await shows(phone, '5 medicines added by Sample Nurse');
    await expect(phone.getByText('by Sample Nurse')).toHaveCount(1);
    await expectAccessible(phone);
    await press(phone, 'I have seen these');
    await expect(phone.getByText('by Sample Nurse')).toHaveCount(0);
});
