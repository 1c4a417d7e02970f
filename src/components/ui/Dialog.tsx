import { type ReactNode, useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { space } from 'designs/space';
import { requiredContext } from 'src/context/requiredContext';
import { useObservable } from 'src/context/useObservable';

import { Button } from './Button';
import { Column } from './Column';
import { createDialogs, type Dialogs } from './dialogs';
import { Overlay } from './Overlay';
import { Text } from './Text';

const [DialogContext, useDialog] = requiredContext<Dialogs>('dialog provider');
export { useDialog };

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
    const [dialogs] = useState(createDialogs);
    return (
        <DialogContext value={dialogs}>
            {children}
            <DialogOutlet />
        </DialogContext>
    );
}

/** iOS shows a modal over another only from inside it, so each sheet has an outlet of its own. */
export function DialogOutlet(): ReactNode {
    const { t } = useTranslation();
    const { state, addOutlet } = useDialog();
    const id = useId();
    useEffect(() => addOutlet(id), [addOutlet, id]);

    const { questions, outlets } = useObservable(state);
    const [question] = questions;
    if (!question || outlets.at(-1) !== id) return null;

    const { title, message, choices, cancel = t('cancel'), answer } = question;
    return (
        <Overlay place="centre" title={title} onClose={() => answer()}>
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
                <Button
                    label={cancel}
                    // With nothing harmless to choose, backing out is the main way on.
                    kind={choices.every(({ kind }) => kind === 'danger') ? 'primary' : 'secondary'}
                    onPress={answer}
                />
            </Column>
        </Overlay>
    );
}
