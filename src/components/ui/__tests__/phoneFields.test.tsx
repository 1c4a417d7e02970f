import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { z } from 'zod';

import { calendarDate, timeOfDay } from 'domain/input/fields';

import { DateField, SaveButton, Screen, SelectField, TimeField, useSaveForm } from '..';
import { Notices } from '../Notices';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: () => null,
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.useFakeTimers();

const Pages = createBottomTabNavigator();

const schema = z.object({
    time: timeOfDay,
    end: calendarDate.or(z.literal('')),
    every: z.number(),
});
const EVERY = [
    { value: 1, label: 'Every day' },
    { value: 7, label: 'Every week' },
];

async function openForm(onSave = jest.fn().mockResolvedValue(undefined)) {
    function Form() {
        const form = useSaveForm({
            schema,
            defaultValues: { time: '08:00', end: '2027-03-01', every: 1 },
            onSave,
        });
        const { control } = form;
        return (
            <Screen title="Form" footer={<SaveButton form={form} label="Save" />}>
                <TimeField control={control} name="time" label="Time" />
                <DateField control={control} name="end" label="End" optional />
                <SelectField control={control} name="every" label="Repeat" options={EVERY} />
            </Screen>
        );
    }
    render(
        <NavigationContainer>
            <Pages.Navigator>
                <Pages.Screen name="form" component={Form} />
            </Pages.Navigator>
        </NavigationContainer>,
        { wrapper: Notices },
    );
    await screen.findByText('Every day');
    return onSave;
}

const press = (name: string | RegExp) =>
    act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Answers as the phone's own picker does, which cannot run here. */
async function pick(field: string, instant: string) {
    const dialog = jest.mocked(DateTimePickerAndroid.open);
    await press(field);
    const picker =
        Platform.OS === 'ios'
            ? screen.UNSAFE_getByType(DateTimePicker).props
            : dialog.mock.lastCall![0];
    expect(picker.timeZoneName).toBe('UTC');
    await act(async () => picker.onChange({ type: 'set' }, new Date(instant)));
    if (Platform.OS === 'ios') await press('Done');
}

test('the phone’s pickers give plain dates, times and typed values', async () => {
    const onSave = await openForm();
    await pick('Time', '2000-01-01T02:30Z');
    await pick('End (optional)', '2027-03-28T12:00Z');
    fireEvent.press(screen.getByText('Every day'));
    await act(async () => fireEvent.press(screen.getByText('Every week')));
    await press('Save');
    await waitFor(() =>
        expect(onSave).toHaveBeenCalledWith({ time: '02:30', end: '2027-03-28', every: 7 }),
    );
});

test('a screen reader gets a list’s options as radio buttons', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    const onSave = await openForm();
    expect(await screen.findByRole('radio', { name: 'Every day' })).toBeChecked();
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Every week' })));
    await press('Save');
    expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ every: 7 }));
});

test('a failed save is shown, keeps the answers and can be tried again', async () => {
    const onSave = await openForm(jest.fn().mockRejectedValueOnce(new Error('disk')));
    await press('Clear End');
    await press('Save');
    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();

    await press('Save');
    expect(screen.queryByText(/Something went wrong/)).toBeNull();
    expect(onSave).toHaveBeenNthCalledWith(2, { time: '08:00', end: '', every: 1 });
});

test('a second tap while saving does not save twice', async () => {
    const onSave = await openForm(jest.fn().mockReturnValue(new Promise(() => undefined)));
    const save = screen.getByRole('button', { name: 'Save' });
    await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
    expect(onSave).toHaveBeenCalledTimes(1);
});
