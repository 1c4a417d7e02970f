import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
    const folders = (process.env.PATH ?? '').split(delimiter);
    const candidates = folders.flatMap((folder) => NAMES.map((name) => join(folder, name)));
    const found = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
    if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    return found;
}

export const chromiumOptions = () => ({
    executablePath: findChromium(),
    args: ['--enable-blink-features=WebBluetooth'],
});
