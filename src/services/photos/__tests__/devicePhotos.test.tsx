import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { Text } from 'react-native';
import Svg, { Image, Rect } from 'react-native-svg';

import { useWhiteBackground } from 'src/components/medicines/detail/useWhiteBackground';

import { devicePhotos } from '../devicePhotos';
import { discardCopy } from '../discardCopy';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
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

    expect(await devicePhotos.choose('camera', jest.fn())).toEqual({ jpegBase64: '/9j/AAAA' });
    expect(resize).toHaveBeenCalledWith({ height: 800 });
    expect(jest.mocked(discardCopy).mock.calls.flat()).toEqual([
        'file:///cache/small.jpg',
        'file:///cache/large.jpg',
    ]);
});

test('a PNG is drawn over white before it becomes a JPEG', async () => {
    const saveAsync = async ({ format }) => ({
        uri: `file:///cache/small.${format}`,
        width: 800,
        height: 400,
        base64: '/9j/AAAA',
    });
    const renderAsync = async () => ({ saveAsync, release() {} });
    const manipulate = jest.mocked(ImageManipulator.manipulate);
    manipulate.mockReturnValue({ resize() {}, renderAsync, release() {} } as never);
    const png = { uri: 'file:///cache/large.png', width: 1600, height: 800, mimeType: 'image/png' };
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [png] });
    const onChosen = jest.fn();
    function Chooser() {
        const { draw, canvas } = useWhiteBackground();
        const choose = () => void devicePhotos.choose('library', draw).then(onChosen);
        return canvas ?? <Text onPress={choose}>Choose</Text>;
    }
    render(<Chooser />);
    fireEvent.press(screen.getByText('Choose'));

    const svg = await waitFor(() => screen.UNSAFE_getByType(Svg));
    expect(svg.props.children).toMatchObject([
        { type: Rect, props: { fill: 'white' } },
        { type: Image, props: { href: 'file:///cache/small.png' } },
    ]);
    svg.instance.toDataURL = (give) => give('DRAWN');
    await act(async () => screen.UNSAFE_getByType(Image).props.onLoad());

    await waitFor(() => expect(onChosen).toHaveBeenCalledWith({ jpegBase64: '/9j/AAAA' }));
    expect(manipulate).toHaveBeenLastCalledWith('data:image/png;base64,DRAWN');
    expect(jest.mocked(discardCopy).mock.calls.flat()).toEqual([
        'file:///cache/small.jpeg',
        'file:///cache/small.png',
        png.uri,
    ]);
});

test('a refused camera is not opened', async () => {
    allowCamera(false);
    expect(await devicePhotos.choose('camera', jest.fn())).toBe('denied');
    expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('the library needs no permission, and closing it is no failure', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await devicePhotos.choose('library', jest.fn())).toBe('cancelled');
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
