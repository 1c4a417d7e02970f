const { withAndroidManifest } = require('expo/config-plugins');

const NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** The image picker opens the camera on Android 8 and 9 only with this. No later version is asked. */
module.exports = (config) =>
    withAndroidManifest(config, (project) => {
        const { manifest } = project.modResults;
        const others = manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== NAME);
        const limited = {
            'android:name': NAME,
            'android:maxSdkVersion': '28',
            'tools:replace': 'android:maxSdkVersion',
        };
        manifest['uses-permission'] = [...others, { $: limited }];
        return project;
    });
