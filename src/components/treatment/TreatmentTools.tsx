import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AllergiesLink } from 'src/components/allergies/AllergiesLink';
import { Button, Inline, makeStyles } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

/** What goes with the list as a whole. It stays low, so that the chest-pain spray stays in view. */
export function TreatmentTools({ hasMedicines }: { hasMedicines: boolean }): ReactNode {
    const { t } = useTranslation('treatment');
    const styles = useStyles();
    const { viewer } = useFolder();
    const router = useFolderRouter();
    return (
        <Inline wrap style={styles.tools}>
            <Button
                kind="pill"
                icon="id-card-outline"
                label={t('card')}
                onPress={() => router.push('/medicines/card')}
            />
            {hasMedicines && (
                <Button
                    kind="pill"
                    icon="grid-outline"
                    label={t('pillBox')}
                    onPress={() => router.push('/medicines/pill-box')}
                />
            )}
            {/* A professional has the allergies above every page. */}
            {viewer.role === 'patient' && (
                <View style={styles.allergies}>
                    <AllergiesLink lines={2} />
                </View>
            )}
        </Inline>
    );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
    tools: { maxWidth: '100%' },
    allergies: {
        minHeight: size.tile,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingHorizontal: space.lg,
        borderRadius: size.tile / 2,
        backgroundColor: colors.row,
    },
}));
