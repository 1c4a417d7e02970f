import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Grid, makeStyles, Text } from 'src/components/ui';
import type { Difference } from 'src/features/medicines/changeWords';

interface Props {
    differences: Difference[];
}

/** Old beside new. */
export function Differences({ differences }: Props): ReactNode {
    const { t } = useTranslation('medicines');
    const styles = useStyles();
    return differences.map(({ aspect, before, after }) => (
        <Column key={aspect} gap="xs">
            <Text variant="label">{aspect}</Text>
            <Grid minWidth={130} gap="sm">
                <Column gap="none" style={[styles.side, styles.before]}>
                    <Text variant="caption">{t('changes.before')}</Text>
                    <Text variant="caption" color="body">
                        {before}
                    </Text>
                </Column>
                <Column gap="none" style={[styles.side, styles.after]}>
                    <Text variant="caption" color="link">
                        {t('changes.after')}
                    </Text>
                    <Text variant="label">{after}</Text>
                </Column>
            </Grid>
        </Column>
    ));
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    side: { flexGrow: 1, padding: space.md, borderRadius: radius.control },
    before: { backgroundColor: colors.page },
    after: { backgroundColor: colors.linkTint },
}));
