import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { NURSE, SAMPLE_PASSWORD } from 'dev/sample/clinic';

const output = mkdtempSync(join(tmpdir(), 'mendbeat-bundles-'));

beforeAll(() => {
    // Hermes ships its compiler for Linux on x64 only.
    const bytecode =
        process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const env = {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_PUBLIC_SERVER_URL: 'https://mendbeat.example.org',
    };
    execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', output, ...bytecode], {
        env,
    });
});
afterAll(() => rmSync(output, { recursive: true }));

describe.each([
    ['ios', 'react-native-healthkit'],
    ['android', 'react-native-health-connect'],
    ['web', 'bluetoothMonitors.web'],
])('the %s bundle', (platform, ownAdapter) => {
    const read = (pattern) => {
        const folder = join(output, '_expo/static/js', platform);
        const files = readdirSync(folder).filter((name) => pattern.test(name));
        return files.map((name) => readFileSync(join(folder, name), 'latin1'));
    };

    it("is built from its platform's adapters, and from nothing in dev/ or test/", () => {
        const sources = read(/\.map$/).flatMap((map) => JSON.parse(map).sources);
        expect(sources).toContainEqual(expect.stringContaining(ownAdapter));
        expect(sources).toContain('/src/Root.tsx');
        expect(sources.filter((source) => /^\/(dev|test|server)\//.test(source))).toEqual([]);
    });

    it('holds no sample login', () => {
        const code = read(/\.(js|hbc)$/).join();
        const found = ['auth/refresh', SAMPLE_PASSWORD, NURSE.email].filter((text) =>
            code.includes(text),
        );
        expect(found).toEqual(['auth/refresh']);
    });
});
