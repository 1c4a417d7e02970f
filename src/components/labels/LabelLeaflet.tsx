import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupsOf } from 'domain/labels/groups';
import { RequestFailure } from 'src/api/requestFailure';
import { Banner, Button, Section, Spinner, Text, useCommand } from 'src/components/ui';
import { useMedicineInfo } from 'src/features/labels/useMedicineInfo';

import { LabelPictures } from './LabelPictures';
import { LeafletSection } from './LeafletSection';

const SECTIONS = ['uses', 'missedDose', 'precautions', 'sideEffects', 'interactions'] as const;

interface Props {
    labelSetId: string;
    strength?: string;
}

export function LabelLeaflet({ labelSetId, strength }: Props): ReactNode {
    const { t } = useTranslation(['labels', 'common']);
    const { data: label, error, isFetched, refetch } = useMedicineInfo(labelSetId);
    const browse = useCommand((url: string) => openBrowserAsync(url));

    if (!isFetched) return <Spinner />;
    if (!label) {
        const retry = { label: t('common:retry'), onPress: () => void refetch() };
        const why =
            error instanceof RequestFailure && error.status === 404
                ? { message: t('leaflet.none') }
                : { message: t('leaflet.notFetched'), action: retry };
        return <Banner tone="neutral" title={t('unavailable')} {...why} />;
    }

    const { title, subtitle, origin, sections, pictures, officialUrl } = label;
    const isForErections = groupsOf(label.classes).includes('erection');
    return (
        <Section title={t('leaflet.title', { title })}>
            <Text variant="caption">
                {t(`leaflet.${origin}`, { subtitle })} {isForErections ? '' : t('doNotStop')}
            </Text>
            {pictures.length > 0 && <LabelPictures {...{ title, pictures, strength }} />}
            {SECTIONS.filter((name) => sections[name]?.length).map((name) => (
                <LeafletSection
                    key={name}
                    title={t(`section.${name}`)}
                    paragraphs={sections[name] ?? []}
                />
            ))}
            {officialUrl ? (
                <Button
                    kind="link"
                    icon="open-outline"
                    label={t('leaflet.official')}
                    onPress={() => browse.run(officialUrl)}
                />
            ) : null}
        </Section>
    );
}
