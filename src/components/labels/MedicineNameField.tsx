import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Column, Input, Row, Text } from 'src/components/ui';
import { type InForm, useBinding } from 'src/components/ui/fields/control';
import { type LabelChoice, useLabelChoices } from 'src/features/labels/useLabelChoices';

interface Props {
    /** Gets `null` when the name is typed on, since the label chosen before may no longer fit. */
    onChoose: (choice: LabelChoice | null) => void;
    autoFocus?: boolean;
}

/** Offers labels as a name is typed. Nothing is taken for a label unless the person taps it. */
export function MedicineNameField<Values extends FieldValues, Output>({
    onChoose,
    autoFocus,
    control,
    name,
}: InForm<Props, Values, Output>): ReactNode {
    const { t } = useTranslation('labels');
    const field = useBinding({ control, name });
    const [searchText, setSought] = useState('');
    const choices = useLabelChoices(searchText);

    function type(text: string): void {
        field.onChange(text);
        onChoose(null);
        setSought(text);
    }

    function choose(choice: LabelChoice): void {
        field.onChange(choice.name);
        onChoose(choice);
        setSought('');
        Keyboard.dismiss();
    }

    return (
        <Column gap="sm">
            <Input
                {...field}
                label={t('search.label')}
                hint={t('search.hint')}
                icon="search"
                autoFocus={autoFocus}
                autoComplete="off"
                autoCorrect={false}
                onChange={type}
            />
            {choices.length > 0 && (
                <Column gap="xs" role="group" aria-label={t('search.matches')}>
                    <Text variant="label" role="status">
                        {t(choices[0]?.near ? 'search.near' : 'search.matches')}
                    </Text>
                    {choices.map((choice) => (
                        <Row
                            key={`${choice.labelSetId} ${choice.name}`}
                            title={[choice.name, choice.strength].join(' ').trim()}
                            detail={choice.subtitle}
                            onPress={() => choose(choice)}
                        />
                    ))}
                    <Button
                        kind="link"
                        label={t('search.keep', { name: searchText.trim() })}
                        onPress={() => setSought('')}
                    />
                </Column>
            )}
        </Column>
    );
}
