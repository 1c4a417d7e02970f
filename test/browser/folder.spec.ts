import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { seed, seedHistory } from 'test/support/seed';

async function twelveWeeks(server) {
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);
    return { patient, nurse, history: await seedHistory(server, patient, nurse, 83) };
}

test('the timeline goes back page by page, and narrows to a subject and dates', async ({
    server,
    open,
}) => {
    server.clock.set(new Date('2027-01-07T10:00Z'));
    const { patient } = await twelveWeeks(server);
    const page = await open(patient, { path: '/folder' });
    const days = page.getByRole('heading', { level: 2 });
    await expect(days).toContainText(['Today', 'Yesterday']);
    await page.getByRole('button', { name: 'Show more' }).click();
    await expect(days).toContainText(['Today', 'Sunday 3 January']);

    await page.getByRole('button', { name: 'Filter the timeline' }).click();
    await page.getByRole('combobox', { name: 'Show' }).selectOption('Readings');
    await page.getByLabel('First day').fill('2026-11-20');
    await page.getByLabel('Last day').fill('2026-11-20');
    await expect(days).toHaveText(['20 November 2026']);
    await expect(page.getByText('Taken')).toHaveCount(0);
    await expectAccessible(page);

    await page.getByRole('button', { name: 'HbA1c' }).click();
    await expect(page.getByRole('heading', { name: 'HbA1c' })).toBeVisible();
});

test('a summary holds the twelve weeks, shows typed HTML as text, and is printed alone', async ({
    server,
    open,
}) => {
    const { patient, nurse, history } = await twelveWeeks(server);
    const note = '</td><img src=x onerror=alert(1)> Fish & "chips"';
    const diet = { kind: 'diet', values: { score: 2, note }, takenAt: new Date().toISOString() };
    await seed(patient, patient.user.id, put('measurements', randomUUID(), diet));

    // The preview runs no scripts, and would report those that set a page's clock as errors.
    const path = `/patients/${patient.user.id}/folder`;
    const page = await open(nurse, { path, width: 1280, untouched: true });
    await page.getByRole('button', { name: 'PDF summary' }).click();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Show the summary' }).click();

    const summary = page.getByTitle('PDF summary').contentFrame();
    const sessions = history.filter(({ type }) => type === 'training-sessions');
    await expect(summary.getByRole('heading', { name: 'Sample Patient' })).toBeVisible();
    await expect(summary.getByRole('row', { name: 'Aspirin 100 mg' })).toContainText(
        /\d+ of 8[34]/,
    );
    await expect(summary.getByRole('figure')).toHaveCount(6);
    await expect(summary.getByText(`${sessions.length} sessions`)).toBeVisible();
    await expect(summary.getByText(/^Score \d+ of/).first()).toBeVisible();
    await expect(summary.getByText(note)).toBeVisible();
    await expect(summary.locator('img')).toHaveCount(0);
    await expectAccessible(page);

    const printed = page.evaluate(
        () =>
            new Promise((resolve) => {
                const watch = ({ target }) => {
                    target.contentWindow.print = () =>
                        resolve(target.contentDocument.body.textContent);
                };
                document.addEventListener('load', watch, true);
            }),
    );
    await page.getByRole('button', { name: 'Print or save as PDF' }).click();
    expect(await printed).toContain(note);
});

test('a summary leaves out the parts that were not chosen', async ({ server, open }) => {
    const page = await open((await twelveWeeks(server)).patient, {
        path: '/summary',
        untouched: true,
    });
    await page.getByRole('checkbox', { name: 'Answers about mood' }).click();
    await page.getByRole('checkbox', { name: 'Medicines' }).click();
    await page.getByRole('button', { name: 'Show the summary' }).click();

    const summary = page.getByTitle('PDF summary').contentFrame().locator('body');
    await expect(summary.getByRole('heading', { name: 'Weekly check-ins' })).toBeVisible();
    await expect(summary).toContainText('How have you felt overall?');
    await expect(summary).toContainText('Blood pressure');
    await expect(summary).not.toContainText(/PHQ-9|GAD-7|Aspirin/);
});
