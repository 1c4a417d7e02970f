import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './test/support/chromium';

export default defineConfig({
    testDir: 'test',
    testMatch: '**/*.spec.ts',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: { launchOptions: chromiumOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
