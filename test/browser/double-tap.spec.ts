import { randomUUID } from 'node:crypto';

import { put } from 'domain/records/writes';
import { link, newPatient, newProfessional } from 'test/support/accounts';
import { everyAddress } from 'test/support/addresses';
import { at, prescribe, tablets } from 'test/support/agenda';
import { expect } from 'test/support/fixtures';
import { watchIdle } from 'test/support/idle';
import { seed, seedHistory } from 'test/support/seed';
import { tapRepeatedly } from 'test/support/taps';
import { onHeldClock, pairStrap, startSession, test, ZONE_90_TO_120 } from 'test/support/training';

const button = (page, name) => page.getByRole('button', { name });

async function linkedPair(server) {
    const [patient, professional] = await Promise.all([
        newPatient(server),
        newProfessional(server),
    ]);
    await link(patient, professional);
    return { patient, professional };
}

test.beforeEach(({ server }) => server.clock.set(at('08:05')));

async function openOneOfSixDoses(server, open, options?) {
    const patient = await newPatient(server);
    const names = ['Aspirin', 'Atorvastatin', 'Bisoprolol', 'Eplerenone', 'Ramipril', 'Ticagrelor'];
    await seed(
        patient,
        patient.user.id,
        ...names.flatMap((name) => prescribe(name, tablets('', ['08:00'])).writes),
    );
    const page = await open(patient, options);

    await button(page, /^Aspirin/).click();
    return page;
}

for (const gap of [150, 400]) {
    test(`two taps ${gap} ms apart take the doses that one tap takes`, async ({ server, open }) => {
        const page = await openOneOfSixDoses(server, open);
        await tapRepeatedly(button(page, 'taking it now'), gap);
        await tapRepeatedly(button(page, 'Take the other 5'), gap);
        await expect(button(page, 'Undo')).toBeVisible();
        await expect(page.getByText('08:00 · Taken')).toBeVisible();
    });
}

test('on a touch screen, a second tap that rests a while takes nothing', async ({
    server,
    open,
}) => {
    const page = await openOneOfSixDoses(server, open, { hasTouch: true });
    await button(page, 'taking it now').tap({ trial: true });
    const { x, y, width, height } = await button(page, 'taking it now').boundingBox();
    const spot = { x: x + width * 0.75, y: y + height / 2 };
    const screen = await page.context().newCDPSession(page);
    await page.evaluate(
        'window.clicked = []; addEventListener("click", (e) => clicked.push(e.target.textContent), true)',
    );

    await onHeldClock(page, async () => {
        await page.touchscreen.tap(spot.x, spot.y);
        await expect.poll(() => page.evaluate('clicked.length')).toBe(1);
        await page.clock.runFor(400);
        // The times are given, so that a slow machine cannot turn this into a long press.
        const timestamp = Date.now() / 1000;
        await screen.send('Input.dispatchTouchEvent', {
            type: 'touchStart',
            touchPoints: [spot],
            timestamp,
        });
        await page.clock.runFor(250);
        await screen.send('Input.dispatchTouchEvent', {
            type: 'touchEnd',
            touchPoints: [],
            timestamp: timestamp + 0.25,
        });
    });

    await button(page, 'Take the other 5').tap();
    await expect(page.getByText('08:00 · Taken')).toBeVisible();
    expect(await page.evaluate('clicked.filter(Boolean)')).toEqual([
        expect.stringContaining('taking it now'),
        'Take the other 5',
    ]);
});

test('two taps review one alert', async ({ server, open }) => {
    const { patient, professional } = await linkedPair(server);
    const pressure = (systolic, time) =>
        put('measurements', randomUUID(), {
            kind: 'bp',
            values: { systolic, diastolic: 90 },
            takenAt: at(time).toISOString(),
        });
    await seed(patient, patient.user.id, pressure(190, '07:00'), pressure(200, '08:00'));
    const page = await open(professional, { path: `/patients/${patient.user.id}`, width: 1280 });

    await expect(button(page, 'Mark reviewed')).toHaveCount(2);
    await tapRepeatedly(button(page, 'Mark reviewed').first(), 400);
    await expect(button(page, 'Undo')).toBeVisible();
    await page.reload();
    await expect(button(page, 'Mark reviewed')).toHaveCount(1);
});

test('two taps on “Try again” do not end a session', async ({ server, open, strap }) => {
    const patient = await newPatient(server, ZONE_90_TO_120);
    const page = await open(patient, { path: '/training/start', prepare: strap.wearAt });
    strap.stream(84);
    await pairStrap(page);
    await startSession(page);
    await onHeldClock(page, async () => {
        await strap.switchOff();
        await expect(page.getByText('Monitor lost — reconnecting')).toBeVisible();
        await page.clock.runFor(31_000);
    });

    await tapRepeatedly(button(page, 'Try again'), 250);
    await expect(page.getByText('Monitor lost — reconnecting')).toBeVisible();
    await expect(page).toHaveURL('/training/start');
});

test('an arrow takes every quick tap, and so do different controls', async ({ server, open }) => {
    let idle;
    const page = await open(await newPatient(server), {
        path: '/summary',
        prepare: async (page) => (idle = await watchIdle(page)),
    });
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(5);
    await onHeldClock(page, async () => {
        for (const name of ['Medicines', 'Readings', 'Training']) {
            await page.getByRole('checkbox', { name }).click({ force: true });
        }
    });
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);

    await page.goto('/agenda?date=2027-01-13');
    await expect(button(page, 'Next day')).toBeVisible();
    await idle();
    await tapRepeatedly(button(page, 'Next day'), 150, 150);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('16 January');
});

/** The black button, or on a screen without one, its last button. */
async function mainAction(page) {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    const buttons = page
        .getByRole('button', { disabled: false })
        .filter({ hasNotText: 'Sign out' });
    const black = await buttons.evaluateAll((all) =>
        all.findLastIndex((one) => getComputedStyle(one).backgroundColor === 'rgb(13, 13, 13)'),
    );
    return (await buttons.count()) ? buttons.nth(black) : page.getByRole('heading', { level: 1 });
}

/** A folder with a history, in a browser of its own, and a list of all that the browser writes. */
async function openTwin({ server, open }, who) {
    const people = await linkedPair(server);
    const history = await seedHistory(server, people.patient, people.professional, 21);
    let idle;
    const page = await open(people[who], {
        prepare: async (page) => (idle = await watchIdle(page)),
    });
    const written = new Map();
    page.on('request', (request) => {
        const route = request.url().replace(/.*\/api\/|[\da-f-]{36}/g, '');
        if (request.method() === 'GET' || route.startsWith('auth/')) return;
        if (!route.endsWith('/sync')) written.set(randomUUID(), route);
        for (const { type, record } of request.postDataJSON()?.changes ?? []) {
            written.set(
                type + record.id,
                `${type} ${record.deleted ? 'deleted' : (record.status ?? '')}`,
            );
        }
    });
    return {
        page,
        idle,
        addresses: everyAddress(who, history),
        written: () => [...written.values()].sort(),
    };
}

for (const who of ['patient', 'professional'] as const) {
    test(`a ${who}’s double tap on any screen’s main action writes what one tap writes`, async ({
        server,
        open,
    }) => {
        test.slow();
        const once = await openTwin({ server, open }, who);
        const twice = await openTwin({ server, open }, who);

        async function tapEverywhere({ page, idle, addresses }, ...gaps) {
            for (const address of addresses) {
                await page.goto(address);
                await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
                await idle();
                await tapRepeatedly(await mainAction(page), ...gaps);
                await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
                await idle();
            }
            await page.goto('/sync');
            await expect(page.getByText('Up to date').first()).toBeVisible();
        }
        await Promise.all([tapEverywhere(once), tapEverywhere(twice, 300)]);

        expect(once.written()).not.toEqual([]);
        expect(twice.written()).toEqual(once.written());
    });
}
