import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { space } from 'designs/space';
import { requiredContext } from 'src/context/requiredContext';
import { useObservable } from 'src/context/useObservable';

import { Button } from './Button';
import { Column } from './Column';
import { createDialogs, type Dialogs } from './dialogs';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const [DialogContext, useDialog] = requiredContext<Dialogs>('dialog provider');
export { useDialog };

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
    const [dialogs] = useState(createDialogs);
    return (
        <DialogContext value={dialogs}>
            {children}
            <FirstQuestion />
        </DialogContext>
    );
}

function FirstQuestion(): ReactNode {
    const { t } = useTranslation();
    const [question] = useObservable(useDialog().questions);
    if (!question) return null;

    const { title, message, choices, cancel = t('cancel'), answer } = question;
    return (
        <Overlay
            place="centre"
            title={title}
            aside={!cancel && <IconButton icon="close" label={t('close')} onPress={answer} />}
            onClose={() => answer()}
        >
            {message ? <Text>{message}</Text> : null}
            <Column gap="sm" style={{ marginTop: space.sm }}>
                {choices.map(({ label, kind }, index) => (
                    <Button
                        key={label}
                        label={label}
                        kind={kind ?? (index === 0 ? 'primary' : 'secondary')}
                        onPress={() => answer(index)}
                    />
                ))}
                {cancel ? (
                    <Button
                        label={cancel}
                        // With nothing harmless to choose, backing out is the main way on.
                        kind={
                            choices.every(({ kind }) => kind === 'danger') ? 'primary' : 'secondary'
                        }
                        onPress={answer}
                    />
                ) : null}
            </Column>
        </Overlay>
    );
}
