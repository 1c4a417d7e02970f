import { execFileSync } from 'node:child_process';

import withPrivacyIntents from '../../plugins/withPrivacyIntents';

const template = execFileSync(
    'tar',
    [
        '-xOzf',
        'node_modules/expo/template.tgz',
        'package/android/app/src/main/java/com/helloworld/MainActivity.kt',
    ],
    { encoding: 'utf8' },
);

async function extend(contents) {
    const { mainActivity } = withPrivacyIntents({ scheme: 'mendbeat' }).mods.android;
    return (await mainActivity({ modResults: { contents }, modRequest: {} })).modResults.contents;
}

it('turns Health Connect’s two intents into a link, whether or not the app is running', async () => {
    const activity = await extend(template);
    expect(activity).toMatch(
        /ACTION_SHOW_PERMISSIONS_RATIONALE[^]*VIEW_PERMISSION_USAGE[^]*mendbeat:\/\/privacy/,
    );
    expect(activity).toMatch(/linkToPrivacyPage\(intent\)\s+super\.onNewIntent/);
    expect(activity).toMatch(/fun onCreate.*\s+linkToPrivacyPage\(intent\)[^]*super\.onCreate/);
    expect(await extend(activity)).toBe(activity);
});
