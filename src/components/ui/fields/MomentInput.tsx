import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { formatDate } from 'src/locales/format';

import { Button } from '../Button';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useBoxStyles } from './boxStyles';
import { FieldFrame } from './FieldFrame';
import type { MomentProps } from './moment';

// The picker works in UTC, so that neither the phone's zone nor a clock change shifts the choice.
const toPicker = (mode: MomentProps['mode'], value: string): Date =>
    mode === 'date'
        ? new Date(`${value || dayjs().format('YYYY-MM-DD')}T12:00Z`)
        : new Date(`2000-01-01T${value || '08:00'}Z`);

const fromPicker = (mode: MomentProps['mode'], picked: Date): string =>
    mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16);

/** Opens Android's own dialog, or iOS's wheels in a sheet. */
export function MomentInput(props: MomentProps): ReactNode {
    const { mode, value, min, max, onChange, label, optional, error } = props;
    const { t } = useTranslation();
    const box = useBoxStyles();
    const [draft, setDraft] = useState<Date>();
    const shown = value && mode === 'date' ? formatDate(value, 'medium') : value;
    const picker = {
        mode,
        timeZoneName: 'UTC',
        minimumDate: min ? toPicker('date', min) : undefined,
        maximumDate: max ? toPicker('date', max) : undefined,
    };

    function accept(picked: Date): void {
        setDraft(undefined);
        onChange(fromPicker(mode, picked));
    }

    function open(): void {
        Keyboard.dismiss();
        if (Platform.OS === 'ios') return setDraft(toPicker(mode, value));
        DateTimePickerAndroid.open({
            ...picker,
            value: toPicker(mode, value),
            is24Hour: true,
            onChange: ({ type }, picked) => type === 'set' && picked && accept(picked),
        });
    }

    return (
        <FieldFrame {...props}>
            {(described) => (
                <Inline gap="xs">
                    <Tappable
                        {...described}
                        aria-valuetext={shown}
                        onPress={open}
                        style={[box.box, box.line, Boolean(error) && box.invalid, { flex: 1 }]}
                    >
                        <Column grow>
                            <Text color={shown ? 'ink' : 'muted'}>{shown || t('form.choose')}</Text>
                        </Column>
                        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
                    </Tappable>
                    {optional && value ? (
                        <IconButton
                            icon="close"
                            label={t('form.clear', { label })}
                            onPress={() => onChange('')}
                        />
                    ) : null}
                    {draft && (
                        <Sheet
                            title={label}
                            onClose={() => setDraft(undefined)}
                            footer={<Button label={t('done')} onPress={() => accept(draft)} />}
                        >
                            <DateTimePicker
                                {...picker}
                                display="spinner"
                                value={draft}
                                onChange={(_event, picked) => setDraft(picked ?? draft)}
                                style={{ alignSelf: 'center' }}
                            />
                        </Sheet>
                    )}
                </Inline>
            )}
        </FieldFrame>
    );
}
