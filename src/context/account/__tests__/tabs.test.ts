import { randomUUID } from 'node:crypto';

import { WebSocket } from 'ws';

import { PHQ_9 } from 'domain/questionnaires/bundled/screeners';
import { put } from 'domain/records/writes';
import { createFakeDevice } from 'test/fakes/device';
import { createFakeBrowser } from 'test/fakes/tabs';
import { freePort } from 'test/support/server';

import { createAccount } from '../account';

Object.assign(globalThis, { WebSocket });

const signIn = { user: { id: randomUUID(), role: 'professional' }, clinic: {} };
const accounts = [];
let device, browser;

beforeEach(async () => {
    browser = createFakeBrowser();
    device = createFakeDevice(`http://127.0.0.1:${await freePort()}`);
    await device.credentials.save(signIn);
});
afterEach(() => Promise.all(accounts.splice(0).map((account) => account.leave('chosen'))));

async function openTab(awake?) {
    const account = createAccount({ ...device, tabs: browser.openTab(awake) });
    accounts.push(account);
    await account.resume();
    return account;
}

const storeOf = (tab) => tab.state.current().session.store;
const write = (tab) =>
    storeOf(tab)
        .folder(randomUUID())
        .save(
            put('assignments', randomUUID(), { questionnaireId: PHQ_9.id, dueDate: '2027-01-20' }),
        );
const becomes = ({ state }, status) =>
    new Promise((resolve) => state.subscribe(() => state.current().status === status && resolve()));

it('counts a write that is moving from a closed tab to another', async () => {
    const [first, second] = [await openTab(), await openTab()];
    await write(first);
    const counted = storeOf(second).countUnsent();
    await storeOf(first).close();
    expect(await counted).toBe(1);
});

it('keeps an unsent write, and nothing else, when the tabs are left alone', async () => {
    const tabs = [await openTab(), await openTab(), await openTab(new Promise(() => undefined))];
    await write(tabs[0]);
    await storeOf(tabs[0]).values.set('label/warfarin', {});
    await Promise.all([tabs[0].leave('idle'), tabs[1].leave('idle')]);
    await tabs[2].leave('idle');
    expect([...browser.disk.values()]).toMatchObject([[{ type: 'assignments' }]]);
});

it('spares the next sign-in’s writes when a sleeping tab hears of a sign-out late', async () => {
    let wake;
    const sleeping = await openTab(new Promise((resolve) => (wake = resolve)));
    const active = await openTab();
    await active.leave('chosen');
    await active.enter(signIn);
    await write(active);

    const followed = becomes(sleeping, 'signed-in');
    wake();
    await followed;
    expect(await storeOf(sleeping).countUnsent()).toBe(1);
});
