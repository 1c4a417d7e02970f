import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { Input, Select, Toggle } from '..';
import { TapShield } from '../TapShield';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.useFakeTimers();

const TAP = { nativeEvent: { pageX: 100, pageY: 300 } };
const isShielded = () =>
    screen.UNSAFE_getByType(TapShield).findAll(({ props }) => props.onResponderGrant).length > 0;

test('a list, a switch and a field that brings up the keyboard each take a second tap', async () => {
    const onChange = jest.fn();
    render(
        <>
            <Select
                label="Repeat"
                options={[{ value: 1, label: 'Daily' }]}
                value={1}
                onChange={onChange}
            />
            <Toggle label="Remind me" value onChange={onChange} />
            <Input label="Name" value="Walk" onChange={onChange} />
            <TapShield />
        </>,
    );
    const field = screen.getByDisplayValue('Walk');
    for (const [control, event] of [
        [await screen.findByText('Daily'), 'touchEnd'],
        [screen.getByLabelText('Remind me'), 'touchEnd'],
        [field, 'press'],
    ]) {
        fireEvent(control, event, TAP);
        expect(isShielded()).toBe(true);
        await act(() => jest.advanceTimersByTimeAsync(600));
        expect(isShielded()).toBe(false);
    }

    // With the keyboard up nothing moves, and two taps select a word.
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    fireEvent.press(field, TAP);
    expect(isShielded()).toBe(false);
});
