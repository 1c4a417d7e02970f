import { execFileSync } from 'node:child_process';

function linkedOn(platform) {
    const command = ['expo-modules-autolinking', 'react-native-config', '--json'];
    const { dependencies } = JSON.parse(execFileSync('npx', [...command, '--platform', platform]));
    return Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]);
}

it('leaves an iPhone’s notifications to one library', () => {
    expect(linkedOn('android')).toContain('react-native-notify-kit');
    expect(linkedOn('ios')).not.toContain('react-native-notify-kit');
});
