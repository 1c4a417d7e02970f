import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallClinicButton } from 'src/components/help/CallButton';
import { PrintButton } from 'src/components/print/PrintButton';
import { Banner, Card, Column, Loaded, makeStyles, Screen, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { cardGroups, type CardLine, type MedicineCard } from 'src/features/medicine-card/cardWords';
import { useMedicineCard } from 'src/features/medicine-card/useMedicineCard';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { cardPage } from './cardPage';

function Line({ line }: { line: CardLine }): ReactNode {
    const { t } = useTranslation('medicine-card');
    const styles = useStyles();
    const { title, status, schedule, instructions, outlook, reason, lastTaken } = line;
    const details = [instructions, ...outlook, reason && t('reason', { reason })].filter(Boolean);
    return (
        <View role="listitem" style={styles.line}>
            <Text variant="strong">{title}</Text>
            {status ? (
                <Text variant="label" color="warning">
                    {status}
                </Text>
            ) : null}
            <Text>{schedule}</Text>
            {details.length > 0 && <Text variant="caption">{details.join('\n')}</Text>}
            <Text variant="label" color="body">
                {lastTaken ? t('lastTaken', { taken: lastTaken }) : t('neverTaken')}
            </Text>
        </View>
    );
}

function Contents({ card }: { card: MedicineCard }): ReactNode {
    const { t } = useTranslation('medicine-card');
    return (
        <>
            <Card>
                <Column gap="xs">
                    {card.name ? <Text variant="heading">{card.name}</Text> : null}
                    <Text>{card.about.join('\n')}</Text>
                </Column>
                <Banner tone={card.hasAllergies ? 'warning' : 'neutral'} title={card.allergies} />
                <CallClinicButton kind="secondary" />
            </Card>
            {cardGroups(card).map(({ title, lines }) => (
                <Card
                    key={title}
                    tab={
                        lines[0]?.isClotMedicine
                            ? { label: title, icon: 'water-outline' }
                            : { label: title, tone: 'neutral' }
                    }
                >
                    <Column role="list" aria-label={title} gap="sm">
                        {lines.map((line) => (
                            <Line key={line.id} line={line} />
                        ))}
                    </Column>
                </Card>
            ))}
            {!card.medicines.length && <Text>{t('empty')}</Text>}
            <Text variant="caption">{card.made}</Text>
        </>
    );
}

/** What a stranger who treats the patient needs to know, and nothing else from the folder. */
export function MedicineCardScreen(): ReactNode {
    const { t } = useTranslation('medicine-card');
    const { viewer } = useFolder();
    const router = useFolderRouter();
    const read = useMedicineCard();
    const { data } = read;
    return (
        <Screen
            title={t(`title.${viewer.role}`)}
            onBack={() => router.back('/treatment')}
            footer={
                <PrintButton
                    prepare={
                        data && ((documents) => documents.prepare(cardPage(data), t('print.name')))
                    }
                />
            }
        >
            <Loaded query={read}>{(card) => <Contents card={card} />}</Loaded>
        </Screen>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    line: { gap: 2, padding: space.md, borderRadius: radius.control, backgroundColor: colors.row },
}));
