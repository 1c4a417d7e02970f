import { startRenewals } from '../renewals';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow or failed read is followed by one more, for all that was requested meanwhile', async () => {
    const renew = jest.fn(() => new Promise((_, reject) => setTimeout(reject, 1100)));
    const { request } = startRenewals(renew);
    for (const patientId of 'abcb') request(patientId);
    await jest.advanceTimersByTimeAsync(1099);
    expect(renew.mock.calls).toEqual([[['a']]]);

    await jest.advanceTimersByTimeAsync(1);
    request('d');
    request();
    await jest.runAllTimersAsync();
    expect(renew.mock.calls).toEqual([[['a']], [['b', 'c']], [undefined]]);
});
