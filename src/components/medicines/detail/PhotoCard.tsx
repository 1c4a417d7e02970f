import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import type { Medicine } from 'domain/medicines/records';
import { Button, Card, Grid, makeStyles, Text, useCommand, useDialog } from 'src/components/ui';
import { useDevice } from 'src/context/device';
import { useFolder } from 'src/context/folder';
import { useMedicinePhoto, useSetMedicinePhoto } from 'src/features/medicines/useMedicinePhoto';
import type { PhotoSource } from 'src/services/photos/photos';

import { useWhiteBackground } from './useWhiteBackground';

interface Props {
    medicine: Medicine;
}

export function PhotoCard({ medicine }: Props): ReactNode {
    const { t } = useTranslation(['medicines', 'common']);
    const styles = useStyles();
    const { photos } = useDevice();
    const { viewer } = useFolder();
    const dialog = useDialog();
    const photo = useMedicinePhoto(medicine.id);
    const setPhoto = useSetMedicinePhoto(medicine.id);
    const white = useWhiteBackground();

    const choose = useCommand(async (source: PhotoSource) => {
        const chosen = await photos.choose(source, white.draw);
        if (typeof chosen === 'object') {
            await setPhoto(chosen);
        } else if (chosen === 'unreadable') {
            await dialog.tell(t('photo.unreadable', { returnObjects: true }));
        } else if (chosen === 'denied') {
            const agreed = await dialog.confirm(t('photo.denied', { returnObjects: true }));
            if (agreed) await Linking.openSettings();
        }
    });
    const discard = useCommand(async () => {
        const question = { ...t('photo.discard', { returnObjects: true }), danger: true };
        if (await dialog.confirm(question)) await setPhoto(null);
    });

    const isPatient = viewer.role === 'patient';
    if (!photo && !isPatient) return null;
    return (
        <Card
            title={t(`photo.title.${viewer.role}`)}
            aside={
                photo && isPatient ? (
                    <Button compact kind="link" label={t('photo.remove')} onPress={discard.run} />
                ) : null
            }
        >
            {white.canvas ? (
                <View style={[styles.photo, styles.canvas]}>{white.canvas}</View>
            ) : photo ? (
                <Image
                    source={photo}
                    accessibilityLabel={t('photo.alt', { name: medicine.name })}
                    contentFit="contain"
                    // The database is encrypted, and the picture cache on disk is not.
                    cachePolicy="memory"
                    style={styles.photo}
                />
            ) : (
                <Text variant="caption">{t(`photo.invitation.${medicine.kind}`)}</Text>
            )}
            {isPatient && (
                <Grid minWidth={190} gap="sm">
                    <Button
                        kind="secondary"
                        icon="camera-outline"
                        label={t('photo.camera')}
                        onPress={() => choose.run('camera')}
                    />
                    <Button
                        kind="secondary"
                        icon="images-outline"
                        label={t('photo.library')}
                        onPress={() => choose.run('library')}
                    />
                </Grid>
            )}
        </Card>
    );
}

const useStyles = makeStyles(({ colors, radius }) => ({
    photo: {
        width: '100%',
        aspectRatio: 4 / 3,
        borderRadius: radius.control,
        backgroundColor: colors.row,
    },
    canvas: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
}));
