import {
    ImageManipulator,
    type ImageResult,
    SaveFormat,
    type SaveOptions,
} from 'expo-image-manipulator';
import {
    type ImagePickerAsset,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { discardCopy } from './discardCopy';
import type { DrawOnWhite, Photos, Picture } from './photos';

/** Enough to read a pack. At this size and quality even pure noise fits in a record. */
const LONGEST_SIDE = 800;
const JPEG_QUALITY = 0.6;

const MAY_BE_TRANSPARENT = ['image/png', 'image/webp', 'image/gif'];

/** Decoding the picture and encoding it afresh is what leaves its metadata behind. */
async function shrink({ uri, width, height }: Picture, options: SaveOptions): Promise<ImageResult> {
    const side = Math.min(LONGEST_SIDE, Math.max(width, height));
    const context = ImageManipulator.manipulate(uri);
    try {
        if (Platform.OS === 'web') context.extent({ width, height, backgroundColor: 'white' });
        context.resize(width > height ? { width: side } : { height: side });
        const image = await context.renderAsync();
        const saved = await image.saveAsync(options);
        image.release();
        return saved;
    } finally {
        context.release();
    }
}

/** A JPEG would be black where a picture is transparent. A browser fills that in as it shrinks. */
async function asJpeg(
    picked: ImagePickerAsset,
    drawOnWhite: DrawOnWhite,
): Promise<string | undefined> {
    const copies = [picked.uri];
    try {
        let picture: Picture = picked;
        if (Platform.OS !== 'web' && MAY_BE_TRANSPARENT.includes(picked.mimeType ?? '')) {
            const small = await shrink(picked, { format: SaveFormat.PNG });
            copies.push(small.uri);
            picture = { ...small, uri: await drawOnWhite(small) };
        }
        const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true };
        const saved = await shrink(picture, options);
        copies.push(saved.uri);
        return saved.base64;
    } finally {
        for (const uri of copies.reverse()) discardCopy(uri);
    }
}

export const devicePhotos: Photos = {
    async choose(source, drawOnWhite) {
        const isCamera = source === 'camera';
        if (isCamera && !(await requestCameraPermissionsAsync()).granted) return 'denied';
        try {
            const launch = isCamera ? launchCameraAsync : launchImageLibraryAsync;
            const picked = (await launch({ mediaTypes: 'images' })).assets?.[0];
            if (!picked) return 'cancelled';
            const jpegBase64 = await asJpeg(picked, drawOnWhite);
            return jpegBase64 ? { jpegBase64 } : 'unreadable';
        } catch {
            return 'unreadable';
        }
    },
};
