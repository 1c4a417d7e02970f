import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isMeasurementKind } from 'domain/measurements/readings';
import type { Measurement } from 'domain/measurements/records';
import { useReading } from 'src/features/measurements/useReadings';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { Loaded, NotFoundScreen, Screen } from '../ui';

interface Props {
    children: (reading: Measurement) => ReactNode;
}

/** Hands a screen the reading that its address names, and stands in for it until there is one. */
export function AddressedReading({ children }: Props): ReactNode {
    const { t } = useTranslation('measurements');
    const { kind, readingId } = useLocalSearchParams<{ kind: string; readingId: string }>();
    const router = useFolderRouter();
    const reading = useReading(readingId);

    if (reading.data) return children(reading.data);
    if (reading.data === null || !isMeasurementKind(kind)) return <NotFoundScreen />;
    return (
        <Screen title={t(`kinds.${kind}`)} onBack={() => router.back('/health')}>
            <Loaded query={reading}>{() => null}</Loaded>
        </Screen>
    );
}
