import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'app.mendbeat';
const PAGE = { light: '#E1E6EA', dark: '#14171A' };

/** Mailed links to these pages open the app, once the server vouches for it. */
const MAILED_PAGES = ['/verify', '/reset-password'];
const serverUrl: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
const serverHosts = typeof serverUrl === 'string' ? [new URL(serverUrl).hostname] : [];

const BLUETOOTH = 'Mendbeat connects to your heart-rate monitor while you train.';
const HEALTH = 'Mendbeat adds your weight, blood pressure, heart rate and workouts to Health.';

const config: ExpoConfig = {
    name: 'Mendbeat',
    slug: 'mendbeat',
    scheme: 'mendbeat',
    version,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        associatedDomains: serverHosts.map((host) => `applinks:${host}`),
        infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
        package: APP_ID,
        // The database's key never leaves the phone, so a backup of it could not be read.
        allowBackup: false,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#F8E3E4' },
        intentFilters: serverHosts.map((host) => ({
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: MAILED_PAGES.map((path) => ({ scheme: 'https', host, path })),
        })),
        permissions: [
            'android.permission.SCHEDULE_EXACT_ALARM',
            'android.permission.health.WRITE_BLOOD_PRESSURE',
            'android.permission.health.WRITE_EXERCISE',
            'android.permission.health.WRITE_HEART_RATE',
            'android.permission.health.WRITE_WEIGHT',
        ],
        blockedPermissions: [
            'android.permission.ACCESS_NOTIFICATION_POLICY',
            'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    experiments: { typedRoutes: true },
    web: { output: 'single', favicon: './assets/favicon.png', lang: 'en' },
    plugins: [
        ['expo-router', { sitemap: false }],
        ['expo-build-properties', { android: { minSdkVersion: 26 } }],
        [
            'expo-splash-screen',
            {
                image: './assets/splash.png',
                imageWidth: 180,
                backgroundColor: PAGE.light,
                dark: { backgroundColor: PAGE.dark },
            },
        ],
        'expo-background-task',
        ['expo-sqlite', { useSQLCipher: true }],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: '#8F2A45' }],
        [
            'expo-image-picker',
            {
                cameraPermission: 'Mendbeat uses the camera for a photo of your medicine.',
                photosPermission: 'Mendbeat lets you choose a photo of your medicine.',
                microphonePermission: false,
            },
        ],
        [
            'react-native-ble-plx',
            { neverForLocation: true, modes: ['central'], bluetoothAlwaysPermission: BLUETOOTH },
        ],
        [
            'react-native-notify-kit',
            { android: { foregroundService: { types: ['connectedDevice'] } } },
        ],
        'react-native-health-connect',
        [
            '@kingstinct/react-native-healthkit',
            {
                NSHealthShareUsageDescription: 'Mendbeat reads nothing from Health.',
                NSHealthUpdateUsageDescription: HEALTH,
                background: false,
            },
        ],
        '@config-plugins/react-native-blob-util',
        '@config-plugins/react-native-pdf',
        './plugins/withOldCameraPermission',
        './plugins/withPrivacyIntents',
    ],
};

// expo-notifications asks for remote push, and every reminder of ours is local.
export default withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
});
