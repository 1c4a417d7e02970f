import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from 'domain/patients/alert';
import { localDate } from 'domain/time/zone';
import { Button, Chip, type IconName, makeStyles, Row, Text, useIsWide } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { dayWords } from 'src/features/medicines/scheduleWords';
import { alertPath } from 'src/features/patients/alertPath';
import { useAlertWords } from 'src/features/patients/useAlertWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { formatDateTime, formatFacts } from 'src/locales/format';

import { lookOf } from './alertLook';

interface Props {
    alert: Alert;
    now: Date;
    /** A reviewed alert has no colour, so that those still waiting stand out. */
    quiet?: boolean;
    action: { label: string; icon: IconName; onPress: () => void };
}

export function AlertRow({ alert, now, quiet, action }: Props): ReactNode {
    const { t } = useTranslation('alerts');
    const styles = useStyles();
    const { zone } = useFolder();
    const router = useFolderRouter();
    const wide = useIsWide();
    const nameOf = useAuthorName();

    const today = localDate(now, zone);
    const { label, facts = [] } = useAlertWords()(alert);
    const firstDay = localDate(alert.since, zone);
    const when = formatFacts(
        t(`severity.${alert.severity}`),
        formatDateTime(alert.at, zone, now),
        firstDay < localDate(alert.at, zone) && t('since', { day: dayWords(firstDay, today) }),
    );
    const path = alertPath(alert);
    const { icon, tone } = lookOf(alert);

    const button = (
        <Button
            kind={wide && !quiet ? 'secondary' : 'link'}
            compact
            {...action}
            aria-label={t('review.named', { action: action.label, alert: label })}
        />
    );
    return (
        <View style={styles.alert}>
            <Row
                icon={icon}
                tone={quiet ? 'neutral' : tone}
                title={label}
                action={wide && button}
                onPress={path ? () => router.push(path) : undefined}
            >
                {facts.filter(Boolean).map((fact, place) => (
                    <Text key={place} variant="caption" color="ink">
                        {fact}
                    </Text>
                ))}
                <Text variant="caption">{when}</Text>
                {alert.reviews.map(({ professionalId, at }) => (
                    <Text key={professionalId} variant="caption" color="success">
                        {formatFacts(
                            t('review.by', { name: nameOf(professionalId) }),
                            at && formatDateTime(at, zone, now),
                        )}
                    </Text>
                ))}
                {alert.retracted && (
                    <Chip icon="arrow-undo-outline" label={t(`retracted.${alert.retracted}`)} />
                )}
            </Row>
            {!wide && <View style={styles.below}>{button}</View>}
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    alert: { borderRadius: radius.control, backgroundColor: colors.row },
    below: { marginHorizontal: space.md, borderTopWidth: 1, borderColor: colors.page },
}));
