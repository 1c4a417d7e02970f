import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
    type ImagePickerAsset,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { discardCopy } from './discardCopy';
import type { Photos } from './photos';

/** Enough to read a pack. At this size and quality even pure noise fits in a record. */
const LONGEST_SIDE = 800;
const JPEG_QUALITY = 0.6;

/** Decoding the picture and encoding it afresh is what leaves its metadata behind. */
async function shrink({ uri, width, height }: ImagePickerAsset): Promise<string | undefined> {
    const side = Math.min(LONGEST_SIDE, Math.max(width, height));
    const context = ImageManipulator.manipulate(uri);
    try {
        // A JPEG has no transparency, and would be black there. Only a browser can fill it in.
        if (Platform.OS === 'web') context.extent({ width, height, backgroundColor: 'white' });
        context.resize(width > height ? { width: side } : { height: side });
        const image = await context.renderAsync();
        const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true };
        const saved = await image.saveAsync(options);
        image.release();
        discardCopy(saved.uri);
        return saved.base64;
    } finally {
        context.release();
        discardCopy(uri);
    }
}

export const devicePhotos: Photos = {
    async choose(source) {
        const isCamera = source === 'camera';
        if (isCamera && !(await requestCameraPermissionsAsync()).granted) return 'denied';
        try {
            const launch = isCamera ? launchCameraAsync : launchImageLibraryAsync;
            const picked = (await launch({ mediaTypes: 'images' })).assets?.[0];
            if (!picked) return 'cancelled';
            const jpegBase64 = await shrink(picked);
            return jpegBase64 ? { jpegBase64 } : 'unreadable';
        } catch {
            return 'unreadable';
        }
    },
};
