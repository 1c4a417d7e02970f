import { link, newPatient, newProfessional } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { cutOff } from 'test/support/portal';
import { saveReading } from 'test/support/readings';

test('a blood pressure of 185/112 is saved and shows the urgent banner, even offline', async ({
    server,
    open,
}) => {
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);
    const page = await open(patient, { path: '/health' });
    await page.getByRole('button', { name: 'Blood pressure' }).click();

    const reconnect = await cutOff(page);
    await saveReading(page, { Systolic: '185', Diastolic: '112' });
    const banner = page
        .getByRole('alert')
        .filter({ hasText: 'contact your care team or emergency services' });
    await expect(banner).toBeInViewport();
    await expect(
        banner.getByRole('button', { name: `Call ${patient.clinic.emergencyNumber}` }),
    ).toBeVisible();
    await expectAccessible(page);

    await page.goto('/health');
    await expect(banner).toBeInViewport();
    await expect(page.getByRole('button', { name: 'Blood pressure' })).toContainText('185/112');

    await reconnect();
    const portal = await open(nurse, { path: '/patients', width: 1280 });
    await expect(portal.getByText('185/112')).toBeVisible();
});
