import { execFileSync } from 'node:child_process';

const introspected = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: 'https://clinic.example' },
});
const { android, ios } = JSON.parse(introspected)._internal.modResults;
const { manifest } = android.manifest;

const attributes = (elements, name) => elements.map((element) => element.$[`android:${name}`]);

it('asks Android only for what the app uses', () => {
    const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(
        attributes(asked, 'name')
            .map((name) => name.replace('android.permission.', ''))
            .sort(),
    ).toEqual([
        'ACCESS_NETWORK_STATE',
        'BLUETOOTH',
        'BLUETOOTH_ADMIN',
        'BLUETOOTH_CONNECT',
        'BLUETOOTH_SCAN',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_CONNECTED_DEVICE',
        'INTERNET',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
        'health.WRITE_BLOOD_PRESSURE',
        'health.WRITE_EXERCISE',
        'health.WRITE_HEART_RATE',
        'health.WRITE_WEIGHT',
    ]);
});

it('asks for storage only on the Android versions whose camera needs it', () => {
    const storage = manifest['uses-permission'].filter(({ $ }) =>
        $['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'),
    );
    expect(attributes(storage, 'maxSdkVersion')).toEqual(['28']);
});

it('claims the mailed links of its own server', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];
    const { data } = filters.find(({ $ }) => $?.['android:autoVerify']);
    expect(attributes(data, 'host')).toEqual(['clinic.example', 'clinic.example']);
    expect(attributes(data, 'path')).toEqual(['/verify', '/reset-password']);
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
        'applinks:clinic.example',
    ]);
});

it('asks for location only on the Android versions that need it to find a monitor', () => {
    expect(attributes(manifest['uses-permission-sdk-23'], 'maxSdkVersion')).toEqual(['30', '30']);
});

it("declares the service that records training, and stays out of Android's backups", () => {
    expect(attributes(manifest.application[0].service, 'foregroundServiceType')).toEqual([
        'connectedDevice',
    ]);
    expect(attributes(manifest.application, 'allowBackup')).toEqual(['false']);
});

it('asks iOS only for what the app uses, in its own words', () => {
    // The development client adds the one about the local network, and takes it out of a release.
    const { NSLocalNetworkUsageDescription, ...plist } = ios.infoPlist;
    const reasons = Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'));
    const ours = expect.stringMatching(/^Mendbeat /);

    expect(Object.fromEntries(reasons)).toEqual({
        NSBluetoothAlwaysUsageDescription: ours,
        NSCameraUsageDescription: ours,
        NSHealthShareUsageDescription: ours,
        NSHealthUpdateUsageDescription: ours,
        NSPhotoLibraryUsageDescription: ours,
    });
    // The background sync's two libraries ask for the first and the last.
    expect(plist.UIBackgroundModes).toEqual(['fetch', 'bluetooth-central', 'processing']);
    expect(plist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
    expect(Object.keys(ios.entitlements).sort()).toEqual([
        'com.apple.developer.associated-domains',
        'com.apple.developer.healthkit',
        'com.apple.developer.usernotifications.time-sensitive',
    ]);
});
