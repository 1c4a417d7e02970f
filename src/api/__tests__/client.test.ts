import { AxiosError } from 'axios';

import { createApi } from '../client';

/** How often a request is sent when its first try fails, as on Android, after `ms`. */
async function triesAfter(ms, method) {
    jest.useFakeTimers();
    let tries = 0;
    const adapter = async (config) => {
        if (++tries > 1) return { status: 200, data: '{}', headers: {}, config };
        await new Promise((resolve) => setTimeout(resolve, ms));
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    };
    const api = createApi({
        serverUrl: 'https://clinic.example',
        credentials: { usesCookie: false },
    });
    const request = api.request({ url: 'me', method, adapter }).catch(() => undefined);
    await jest.runAllTimersAsync();
    await request;
    jest.useRealTimers();
    return tries;
}

test('a read that timed out is repeated, but not a write, or a read with no connection', async () => {
    expect(await triesAfter(30_000, 'get')).toBe(2);
    expect(await triesAfter(30_000, 'post')).toBe(1);
    expect(await triesAfter(50, 'get')).toBe(1);
});
