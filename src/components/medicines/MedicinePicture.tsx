import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { iconSize } from 'designs/space';
import { type Form, isForm } from 'domain/medicines/forms';
import type { Medicine } from 'domain/medicines/records';
import { IconTile, Tile, useTheme } from 'src/components/ui';
import { useMedicinePhoto } from 'src/features/medicines/useMedicinePhoto';

// Seen from the side, because a circle with a score line reads as "forbidden".
const TABLET = 'M3 10a9 5 0 1 0 18 0a9 5 0 1 0-18 0v4a9 5 0 0 0 18 0v-4M9 11.5l6-3';
const DROP = 'M12 3c4 4.6 6.5 8 6.5 11.5a6.5 6.5 0 0 1-13 0C5.5 11 8 7.6 12 3z';
const TUBE = 'M6 3h12l-2.5 14h-7zM6.6 6h10.8M9.5 17v4h5v-4';

/** Outlines on a 24-point grid. Ionicons has no tablet, capsule or inhaler. */
const OUTLINES: Partial<Record<Form, string>> = {
    tablet: TABLET,
    lozenge: TABLET,
    capsule: 'M4.5 12.5l8-8a4.95 4.95 0 0 1 7 7l-8 8a4.95 4.95 0 0 1-7-7zM8.5 8.5l7 7',
    spray: 'M5 21V12l2-3h5l2 3v9zM7.5 9V4h4v5M15 5.5h.01M18 3.5h.01M18 7.5h.01M21 5.5h.01',
    inhaler: 'M5 7l7-1.5l2 9.5h6v6H8zM6 6.5l-.6-3l4.8-1l.7 3M16.5 15v6',
    liquid: 'M8.5 3h7v3h-7zM9.5 6L6 10v11h12V10l-3.5-4M6 14h12',
    drops: DROP,
    injection: 'M6 14l8-8l4 4l-8 8H6zM6 18l-3 3M12.5 4.5l7 7M16 8l3-3M17 3l4 4M9.5 10.5l2 2',
    patch: 'M8 4h8a4 4 0 0 1 4 4v8a4 4 0 0 1-4 4H8a4 4 0 0 1-4-4V8a4 4 0 0 1 4-4zM9 9h6v6H9z',
    cream: TUBE,
    gel: TUBE,
    powder: 'M6 3h12v18H6zM6 6.5h12M6 17.5h12',
};

interface Props {
    medicineId: string;
    kind: Medicine['kind'];
    form: string;
}

/**
 * The patient's own photo, or else a plain sign of the form. A stock picture never stands here:
 * beside a dose, a pill that looks unlike theirs could make them take the wrong one.
 */
export function MedicinePicture({ medicineId, kind, form }: Props): ReactNode {
    const { colors } = useTheme();
    const photo = useMedicinePhoto(medicineId);
    if (photo)
        return (
            <Tile>
                <Image
                    source={photo}
                    accessibilityLabel=""
                    cachePolicy="memory"
                    style={StyleSheet.absoluteFill}
                />
            </Tile>
        );

    const outline = isForm(form) && OUTLINES[form];
    if (!outline) return <IconTile icon={kind === 'drug' ? 'medkit-outline' : 'bandage-outline'} />;
    return (
        <Tile>
            <Svg width={iconSize.large} height={iconSize.large} viewBox="0 0 24 24">
                <Path
                    d={outline}
                    fill="none"
                    stroke={colors.brand}
                    strokeWidth={1.6}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </Tile>
    );
}
