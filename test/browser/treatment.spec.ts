import { randomUUID } from 'node:crypto';

import { confirm, skip } from 'domain/agenda/commands';
import { revise } from 'domain/medicines/revise';
import { countSupply } from 'domain/medicines/supply';
import { put } from 'domain/records/writes';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { at, day, prescribe, tablets } from 'test/support/agenda';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { field, press, shows } from 'test/support/medicineEditor';
import { cutOff } from 'test/support/portal';
import { pageCount, printed } from 'test/support/printing';
import { seed } from 'test/support/seed';

/** For tests that print, which cannot set the browser's clock. */
const LONG_AGO = { startDate: '2020-01-06' };

async function careTeam(server, ...writes) {
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);
    await seed(patient, patient.user.id, ...writes);
    return { patient, nurse, folder: `/patients/${patient.user.id}` };
}

test('an allergy is checked against the list and whatever is added, and shows wherever it matters', async ({
    server,
    open,
}) => {
    const { patient, nurse, folder } = await careTeam(
        server,
        ...prescribe('Ramipril', tablets('5 mg', ['08:00']), LONG_AGO).writes,
    );
    const portal = await open(nurse, { path: `${folder}/folder`, width: 1280, untouched: true });
    await press(portal, 'Allergies: not recorded');
    await press(portal, 'No known allergies');
    await press(portal, 'Back');

    const phone = await open(patient, { path: '/treatment' });
    await press(phone, 'Allergies: none known');
    await press(phone, 'Add an allergy or intolerance');
    await field(phone, 'Medicine or substance').fill('none');
    await press(phone, 'Save');
    await shows(phone, 'choose “No known allergies”');
    await field(phone, 'Medicine or substance').fill('Lisinopril');
    await phone.getByLabel('What happened?').fill('Swollen <lips>');
    await expectAccessible(phone);
    await press(phone, 'Save');
    await shows(phone, 'Ramipril is in the same family of medicines. Phone your care team');
    await press(phone, 'Back');
    await expect(phone.getByRole('button', { name: /^Ramipril/ })).toContainText(
        'Allergy: Lisinopril',
    );
    await press(phone, 'Add medicine or treatment');
    await phone.locator('input:focus').fill('Zestril');
    await shows(phone, 'Zestril is or contains Lisinopril');

    await expect(portal.getByRole('banner')).toContainText('Allergies: Lisinopril');
    await press(portal, /^PDF summary/);
    await press(portal, 'Show the summary');
    const summary = portal.getByTitle('PDF summary').contentFrame();
    await expect(summary.getByText('Allergies: Lisinopril (Swollen <lips>)')).toBeVisible();

    // The earlier "none known" must not come back.
    await press(portal, 'Allergies: Lisinopril');
    await press(portal, /^Lisinopril/);
    await press(portal, 'Remove from the list');
    await press(portal, 'Remove');
    await shows(portal, 'Allergies: not recorded');
});

test('the card opens offline from Treatment and Get help, with clot medicines first', async ({
    server,
    open,
}) => {
    server.clock.set(at('12:00'));
    const ticagrelor = prescribe('Ticagrelor', tablets('90 mg', ['08:00', '20:00']));
    const { patient } = await careTeam(
        server,
        ...prescribe('Bisoprolol', tablets('5 mg', ['08:00'])).writes,
        ...ticagrelor.writes,
        confirm(ticagrelor.dosesOn(day())[0], at('08:05')),
    );
    const page = await open(patient, { path: '/treatment' });
    await press(page, 'Medicine card');
    await shows(page, 'Clot medicines');
    await press(page, 'Back');

    await cutOff(page);
    await page.reload();
    await press(page, 'Get help');
    await press(page, /^My medicine card/);
    await expect(page.getByRole('listitem')).toHaveText([
        /Ticagrelor 90\smg1 tablet at 08:00 and 20:00, every dayLast taken 11 Jan 2027, 08:05/,
        /Bisoprolol.*No dose recorded/,
    ]);
    await expectAccessible(page);
});

for (const [wording, leastPixels, name, words] of [
    ['short', 12, 'Medicine', 'Heart'],
    [
        'long',
        8,
        'Isosorbide mononitrate prolonged-release (Chemydur XL) <b>',
        'Swallow whole with plenty of water. ',
    ],
    ['overlong', 10, 'Medicine', 'Word\n'.repeat(30)],
] as const) {
    test(`the card prints 15 medicines with ${wording} wording on one page`, async ({
        server,
        open,
    }) => {
        const writes = Array.from({ length: 15 }, (_, n) => {
            const dosing = tablets('60 mg', ['08:00', '14:00', '20:00'].slice(n % 3));
            const ahead = wording === 'long' && {
                steps: [{ from: '2099-01-01', dosing }],
                endDate: '2099-02-01',
            };
            const {
                id,
                writes: [, regimen],
            } = prescribe('', dosing, { ...LONG_AGO, ...ahead, instructions: words.repeat(2) });
            return [
                put('medicines', id, { name: `${name} ${n}`, reason: words.repeat(3) }),
                regimen,
            ];
        });
        const allergy = put('allergies', randomUUID(), {
            substance: 'Penicillin',
            reaction: 'Rash',
        });
        const { patient } = await careTeam(server, ...writes.flat(), allergy);
        const paper = await printed(
            await open(patient, { path: '/medicines/card', untouched: true }),
        );

        await expect(paper.getByText('Allergies: Penicillin (Rash)')).toBeVisible();
        await expect(
            paper.getByRole('cell', { name: /60\smg$/ }).filter({ hasText: name }),
        ).toHaveCount(15);
        expect(await pageCount(paper)).toBe(1);
        const typeSize = await paper.evaluate(
            'parseFloat(getComputedStyle(document.body).fontSize)',
        );
        expect(typeSize).toBeGreaterThanOrEqual(leastPixels);
    });
}

test('the pill box keeps its ticks, and says when what is in it has been changed', async ({
    server,
    open,
}) => {
    server.clock.set(at('12:00'));
    const bisoprolol = prescribe('Bisoprolol', tablets('5 mg', ['08:00']));
    const { patient, nurse } = await careTeam(
        server,
        ...bisoprolol.writes,
        ...prescribe('Dabigatran', tablets('110 mg', ['20:00'])).writes,
    );
    const page = await open(patient, { path: '/treatment' });
    const row = (name) => page.getByRole('checkbox', { name });
    await press(page, 'Pill box');
    await expect(row('Dabigatran')).toContainText('Leave it in its own blister');
    await row('Bisoprolol').click();
    await shows(page, '1 of 2 ticked off');
    await row('Dabigatran').click();
    await shows(page, 'Your box is filled');
    await expectAccessible(page);
    await page.reload();
    await expect(row('Bisoprolol')).toBeChecked();
    await page.goto('/agenda');

    const steps = [{ from: day(4), dosing: tablets('5 mg', ['08:00'], 0.5) }];
    await seed(nurse, patient.user.id, revise(bisoprolol.plan, { steps }, at('12:00')).write);
    await press(page, /^Your pill box needs changing/);
    await shows(page, 'Take Bisoprolol 5 mg (08:00) out of the box');
    await expect(row(/^Bisoprolol.*Thursday 1, Friday ½/)).not.toBeChecked();
    await expect(row('Dabigatran')).toBeChecked();
});

test('the pill box prints its week', async ({ server, open }) => {
    const { patient } = await careTeam(
        server,
        ...prescribe('<i>Bisoprolol', tablets('5 mg', ['08:00'], 0.5), LONG_AGO).writes,
    );
    const paper = await printed(
        await open(patient, { path: '/medicines/pill-box', untouched: true }),
    );
    await expect(paper.locator('td')).toHaveText([
        /<i>Bisoprolol 5\smg\s+3½ tablets in all/,
        ...Array(7).fill('½'),
    ]);
});

test('a professional reviews the medicines in one table, and sees what changes afterwards', async ({
    server,
    open,
}) => {
    server.clock.set(at('12:00', 9));
    const steps = [{ from: day(14), dosing: tablets('10 mg', ['08:00']) }];
    const ramipril = prescribe('Ramipril', tablets('5 mg', ['08:00']), { steps });
    const log = Array.from({ length: 10 }, (_, n) => {
        const [dose] = ramipril.dosesOn(day(n));
        return n < 8 ? confirm(dose, at('08:00', n)) : skip(dose, 'side-effects');
    });
    const { patient, nurse, folder } = await careTeam(
        server,
        ...ramipril.writes,
        ...log,
        countSupply(ramipril.id, 28, at('07:00')),
    );
    const portal = await open(nurse, { path: `${folder}/treatment`, width: 1280 });
    const row = portal.getByRole('row', { name: 'Ramipril' });
    await expect(row.getByRole('rowheader')).toContainText('Added by the patient');
    await expect(row.getByRole('cell')).toContainText([
        /1 tablet at 08:00, every dayFrom 25 January, 1 tablet of 10\smg/,
        '71%5 of 7',
        '80%8 of 10 2 skipped: side effects',
        '20 tablets left',
    ]);
    await expectAccessible(portal);

    await shows(portal, 'Not reviewed yet');
    await press(portal, 'Mark as reviewed');
    await shows(
        await open(patient, { path: '/treatment' }),
        'Reviewed by Sample Nurse on 20 Jan 2027',
    );
    await seed(
        patient,
        patient.user.id,
        revise(ramipril.plan, { steps: [] }, at('12:00', 9)).write,
    );
    await expect(row).toContainText('Changed since the review');
    await shows(portal, '1 medicine has changed since');
});
