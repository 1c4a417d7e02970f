import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { createFakeDevice } from 'test/fakes/device';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { everyAddress } from 'test/support/addresses';
import { launchApp } from 'test/support/phoneApp';
import { phoneFaults } from 'test/support/phoneFaults';
import { seedHistory } from 'test/support/seed';
import { startTestServer } from 'test/support/server';

let server, people, history;
beforeAll(async () => {
    server = await startTestServer();
    people = { patient: await newPatient(server), professional: await newProfessional(server) };
    await link(people.patient, people.professional);
    history = await seedHistory(server, people.patient, people.professional, 30);
});
afterAll(() => server.stop());

it.each(['nobody', 'patient', 'professional'])(
    'renders every route that is open to %s',
    async (who) => {
        const errors = jest.spyOn(console, 'error');
        const device = createFakeDevice(server.url);
        const account = await launchApp(device, people[who] ?? null);

        const settled = () =>
            waitFor(
                () => {
                    expect(screen.getAllByRole('heading')).not.toEqual([]);
                    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
                },
                { timeout: 30_000 },
            );
        await settled();
        for (const address of everyAddress(who, history)) {
            await act(async () => router.replace(address));
            await settled();
            const lost = screen.queryAllByText(/can’t find that|went wrong|couldn’t load/i);
            expect([address, lost.length > 0]).toEqual([address, address === '/not-found']);
            expect([address, ...phoneFaults(screen.toJSON())]).toEqual([address]);
        }

        await act(() => account.leave('chosen'));
        expect(
            errors.mock.calls.filter(([text]) => !String(text).includes('not wrapped in act')),
        ).toEqual([]);
    },
    300_000,
);
