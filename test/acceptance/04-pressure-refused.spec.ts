import { randomUUID } from 'node:crypto';

import { newPatient } from 'test/support/accounts';
import { expect, expectAccessible, test } from 'test/support/fixtures';
import { saveReading } from 'test/support/readings';

const message = 'Systolic must be higher than diastolic';

test('a blood pressure of 80/90 is refused, by the form and by the server', async ({
    server,
    open,
}) => {
    const patient = await newPatient(server);
    const page = await open(patient, { path: '/health' });
    await page.getByRole('button', { name: 'Blood pressure' }).click();
    await saveReading(page, { Systolic: '80', Diastolic: '90' });

    await expect(page.getByText(message, { exact: true })).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Systolic' })).toHaveValue('80');
    await expectAccessible(page);

    const path = `patients/${patient.user.id}/measurements`;
    const now = server.clock.now().toISOString();
    const refusal = await patient.api.put(`${path}/${randomUUID()}`, {
        kind: 'bp',
        values: { systolic: 80, diastolic: 90 },
        takenAt: now,
        updatedAt: now,
    });
    expect(refusal).toMatchObject({ status: 422, data: { field: 'values.systolic', message } });
    expect((await patient.api.get(path)).data.records).toEqual([]);
});
