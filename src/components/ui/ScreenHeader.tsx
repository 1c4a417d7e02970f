import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from './Column';
import { IconButton } from './IconButton';
import { Inline } from './Inline';
import { ScreenExtrasContext } from './screenExtras';
import { Text } from './Text';
import { makeStyles } from './theme';
import { useLargeText, useTextScale } from './useWindow';

export interface HeaderProps {
    title: string;
    /** Stands above everything else, such as the app's name. */
    masthead?: ReactNode;
    /** A short line above the title. */
    eyebrow?: string;
    subtitle?: string;
    onBack?: () => void;
    /** Offers Get help, if the reader is a patient. */
    help?: boolean;
    actions?: ReactNode;
    /** Leaves out the notices that other screens show under their title. */
    plain?: boolean;
}

/** With less room than this beside them, the buttons move below the title. */
const TITLE_WIDTH = 136;

export function ScreenHeader(props: HeaderProps): ReactNode {
    const { title, masthead, eyebrow, subtitle, onBack, help, actions, plain } = props;
    const { t } = useTranslation();
    const styles = useStyles();
    const { notice, helpButton } = use(ScreenExtrasContext);
    const cramped = useLargeText();
    const flexBasis = TITLE_WIDTH * useTextScale();
    return (
        <Column gap="sm" style={styles.header}>
            {masthead ? <View style={styles.masthead}>{masthead}</View> : null}
            <Inline wrap>
                <Inline gap="none" style={[styles.lead, { flexBasis }]}>
                    {onBack && (
                        <View style={styles.back}>
                            <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />
                        </View>
                    )}
                    <Column grow gap="none">
                        {eyebrow ? <Text variant="caption">{eyebrow}</Text> : null}
                        <Text
                            variant={cramped ? 'heading' : 'title'}
                            aria-level={1}
                            numberOfLines={4}
                        >
                            {title}
                        </Text>
                        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
                    </Column>
                </Inline>
                {actions || (help && helpButton) ? (
                    <Inline wrap style={styles.actions}>
                        {actions}
                        {help && helpButton}
                    </Inline>
                ) : null}
            </Inline>
            {!plain && notice}
        </Column>
    );
}

const useStyles = makeStyles(({ size, space }) => ({
    header: { paddingTop: space.gutter, paddingBottom: space.sm },
    masthead: { paddingTop: space.md, paddingBottom: space.xl },
    lead: { flexGrow: 1, flexShrink: 1, minHeight: size.control },
    back: { marginLeft: -space.md },
    // Unless these can shrink too, a phone squeezes the title rather than wrap.
    actions: { maxWidth: '100%', flexShrink: 1 },
}));
