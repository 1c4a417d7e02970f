import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { buildServer } from 'server/buildServer';
import { systemClock } from 'server/context';
import { openDatabase } from 'server/db/database';
import { LIMITS } from 'server/limits';
import { freePort } from 'test/support/server';

const publicUrl = 'https://mendbeat.example.org';
const PAGE = '<!doctype html><title>Mendbeat</title>';
const SCRIPT = { name: `entry-${'0f'.repeat(16)}.js`, text: 'console.log(1);'.repeat(200) };
const PROXY = '192.0.2.1';

const FINGERPRINT = Array(32).fill('AB').join(':');
const APPS = { iosApp: 'ABCDE12345.app.mendbeat', androidApp: `app.mendbeat ${FINGERPRINT}` };

let app, portalDirectory;

beforeAll(async () => {
    portalDirectory = mkdtempSync(join(tmpdir(), 'portal-'));
    writeFileSync(join(portalDirectory, 'index.html'), PAGE);
    writeFileSync(join(portalDirectory, SCRIPT.name), SCRIPT.text);
    writeFileSync(join(portalDirectory, `${SCRIPT.name}.br`), brotliCompressSync(SCRIPT.text));

    const database = openDatabase(`postgres://127.0.0.1:${await freePort()}/unreachable`);
    const settings = { publicUrl, emergencyNumber: '112', portalDirectory, trustProxy: PROXY };
    app = buildServer({ database, clock: systemClock, settings: { ...settings, ...APPS } });
});
afterAll(async () => {
    await app.close();
    rmSync(portalDirectory, { recursive: true });
});

const get = (url, headers) => app.inject({ url, headers });

test.each(['/', '/patients/abc/agenda', '/verify?email=a.b@example.org&code=123456'])(
    '%s gets the app’s page, never from a cache, under a policy that allows no inline script',
    async (url) => {
        const { statusCode, body, headers } = await get(url);
        expect([statusCode, body, headers['cache-control']]).toEqual([200, PAGE, 'no-cache']);
        expect(headers['content-security-policy']).toContain(
            "script-src 'self' 'wasm-unsafe-eval';",
        );
    },
);

test.each(['/api/nothing', '/_expo/static/js/gone.js', '/%E0%A4%A', '/a%00b'])(
    '%s is refused with a message',
    async (url) => {
        const reply = await get(url);
        expect([400, 404]).toContain(reply.statusCode);
        expect(Object.keys(reply.json())).toEqual(['message']);
    },
);

test('a file named by its content is cached for good, and compressed beforehand or on the way', async () => {
    const [br, gzip] = await Promise.all(
        ['br', 'gzip'].map((kind) => get(`/${SCRIPT.name}`, { 'accept-encoding': kind })),
    );
    expect(br.rawPayload.equals(brotliCompressSync(SCRIPT.text))).toBe(true);
    expect(gzip.headers['content-encoding']).toBe('gzip');
    for (const { headers } of [br, gzip]) expect(headers['cache-control']).toContain('immutable');
});

test('only the portal’s origin may call the API from a browser, and no reply is cached', async () => {
    const from = async (origin) => (await get('/api/me', { origin })).headers;
    expect(await from(publicUrl)).toMatchObject({
        'access-control-allow-origin': publicUrl,
        'cache-control': 'no-store',
    });
    expect(await from('https://elsewhere.example.org')).not.toHaveProperty(
        'access-control-allow-origin',
    );
});

test('without its database the server says that it is not available', async () => {
    const reply = await get('/api/health');
    expect([reply.statusCode, reply.json().message]).toEqual([
        503,
        expect.stringContaining('not available'),
    ]);
});

test('a flood from behind the proxy is cut off for its own network address alone', async () => {
    const from = (address) =>
        app.inject({
            method: 'POST',
            url: '/api/auth/sign-in',
            remoteAddress: PROXY,
            headers: { 'x-forwarded-for': address },
        });
    for (let sent = 0; sent < LIMITS.requestsPerMinute; sent += 1) await from('203.0.113.7');

    expect((await from('203.0.113.7')).statusCode).toBe(429);
    expect((await from('203.0.113.8')).statusCode).toBe(422);
});

test('iOS and Android are told which app may open the mailed links', async () => {
    expect((await get('/.well-known/apple-app-site-association')).json().applinks.details).toEqual([
        { appIDs: [APPS.iosApp], components: [{ '/': '/verify' }, { '/': '/reset-password' }] },
    ]);
    expect((await get('/.well-known/assetlinks.json')).json()).toMatchObject([
        { target: { package_name: 'app.mendbeat', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
});
