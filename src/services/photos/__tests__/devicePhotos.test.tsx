import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';

import { devicePhotos } from '../devicePhotos';
import { discardCopy } from '../discardCopy';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('../discardCopy', () => ({ discardCopy: jest.fn() }));

const { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } =
    jest.mocked(picker);
const allowCamera = (granted: boolean) =>
    requestCameraPermissionsAsync.mockResolvedValue({ granted } as never);

beforeEach(jest.resetAllMocks);

test('an upright photo is shrunk by its height, and neither copy stays in the cache', async () => {
    const saveAsync = async () => ({ uri: 'file:///cache/small.jpg', base64: '/9j/AAAA' });
    const renderAsync = async () => ({ saveAsync, release() {} });
    const resize = jest.fn();
    jest.mocked(ImageManipulator.manipulate).mockReturnValue({
        resize,
        renderAsync,
        release() {},
    } as never);
    allowCamera(true);
    const assets = [{ uri: 'file:///cache/large.jpg', width: 3024, height: 4032 }];
    launchCameraAsync.mockResolvedValue({ canceled: false, assets });

    expect(await devicePhotos.choose('camera')).toEqual({ jpegBase64: '/9j/AAAA' });
    expect(resize).toHaveBeenCalledWith({ height: 800 });
    expect(jest.mocked(discardCopy).mock.calls.flat()).toEqual([
        'file:///cache/small.jpg',
        'file:///cache/large.jpg',
    ]);
});

test('a refused camera is not opened', async () => {
    allowCamera(false);
    expect(await devicePhotos.choose('camera')).toBe('denied');
    expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('the library needs no permission, and closing it is no failure', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await devicePhotos.choose('library')).toBe('cancelled');
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
