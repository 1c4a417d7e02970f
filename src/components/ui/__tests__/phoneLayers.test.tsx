import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Modal, Platform, ScrollView, TextInput } from 'react-native';

import { FormScroll } from '../FormScroll';
import { KeyboardPadding } from '../KeyboardPadding';
import { Layer } from '../Layer';
import { Text } from '../Text';

const layOut = (height: number) =>
    act(async () =>
        fireEvent(screen.getByTestId('frame'), 'layout', {
            persist: jest.fn(),
            nativeEvent: { layout: { y: 0, height } },
        }),
    );

const keyboard = (change: 'Show' | 'Hide', screenY: number) =>
    act(async () => {
        for (const stage of ['Will', 'Did']) {
            DeviceEventEmitter.emit(`keyboard${stage}${change}`, { endCoordinates: { screenY } });
        }
    });

test('the keyboard takes its room, and gives all of it back', async () => {
    render(<KeyboardPadding testID="frame" />);
    await layOut(800);
    await keyboard('Show', 500);
    expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 300 });
    // Android reports the height between its two system bars.
    await keyboard('Hide', 728);
    expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 0 });
});

test('iOS scrolls to the field being typed in once the keyboard hides it', async () => {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
        measureLayout: (_frame, report) => report(0, 400, 350, 52),
    });
    render(<FormScroll testID="frame" />);
    const { getNativeScrollRef, scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
    getNativeScrollRef.mockReturnValue({});
    await layOut(600);
    expect(scrollTo).not.toHaveBeenCalled();
    await layOut(300);
    expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 184 }]] : []);
});

test('iOS stacks layers without modals, and puts the keyboard away', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockImplementation();
    render(
        <Layer title="Sheet" onClose={jest.fn()}>
            <Layer title="Picker" onClose={jest.fn()}>
                <Text>Done</Text>
            </Layer>
        </Layer>,
    );
    expect(screen.getByText('Done')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
    expect(dismiss).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 2 : 0);
});
