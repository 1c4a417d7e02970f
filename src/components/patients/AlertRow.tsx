import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from 'domain/patients/alert';
import { Button, Icon, makeStyles, Row, useIsWide } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { alertPath } from 'src/features/patients/alertPath';
import { useAlertWords } from 'src/features/patients/useAlertWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

import { lookOf } from './alertLook';

interface Props {
    alert: Alert;
    now: Date;
    onReview: () => void;
}

export function AlertRow({ alert, now, onReview }: Props): ReactNode {
    const { t } = useTranslation('patients');
    const styles = useStyles();
    const { zone } = useFolder();
    const router = useFolderRouter();
    const words = useAlertWords();
    const wide = useIsWide();
    const title = words.label(alert);

    const review = (
        <Button
            kind={wide ? 'secondary' : 'link'}
            compact
            icon="checkmark"
            label={t('overview.review')}
            aria-label={t('overview.reviewOne', { alert: title })}
            onPress={onReview}
        />
    );
    return (
        <View style={styles.alert}>
            <Row
                {...lookOf(alert)}
                title={title}
                detail={words.detail(alert, zone, now)}
                trailing={wide && <Icon name="chevron-forward" size="small" color="body" />}
                action={wide && review}
                onPress={() => router.push(alertPath(alert))}
            />
            {!wide && <View style={styles.below}>{review}</View>}
        </View>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    alert: { borderRadius: radius.control, backgroundColor: colors.row },
    below: { marginHorizontal: space.md, borderTopWidth: 1, borderColor: colors.page },
}));
