import type { ReactNode } from 'react';

import { setsSchedule } from 'domain/medicines/crossedChanges';
import type { RegimenChange } from 'domain/medicines/records';
import { Column, makeStyles, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { changeWords, differencesIn, reasonWords } from 'src/features/medicines/changeWords';
import { capitalised, strengthAndDosingWords } from 'src/features/medicines/scheduleWords';
import { useNow } from 'src/features/records/useNow';
import { formatDateTime } from 'src/locales/format';

import { Fact } from '../Fact';

interface Props {
    change: RegimenChange;
    /** Stands above the rest, such as a chip. */
    badge?: ReactNode;
    children?: ReactNode;
}

/** What one person asked for, to stand beside what another did. */
export function ChangeVersion({ change, badge, children }: Props): ReactNode {
    const styles = useStyles();
    const { zone } = useFolder();
    const authorName = useAuthorName();
    const now = useNow();
    const dosing = capitalised(strengthAndDosingWords(change.regimen.dosing));
    const reason = reasonWords(change);
    const heading = changeWords(change, authorName(change.createdBy));
    return (
        <Column gap="sm" role="group" aria-label={heading} style={styles.version}>
            {badge}
            <Column gap="none">
                <Text variant="label">{heading}</Text>
                <Text variant="caption">{formatDateTime(change.from, zone, now)}</Text>
            </Column>
            {setsSchedule(change) && <Text color="ink">{dosing}</Text>}
            {differencesIn(change)
                .filter(({ after }) => after !== dosing)
                .map(({ aspect, after }) => (
                    <Fact key={aspect} label={aspect} value={after} />
                ))}
            {reason ? <Text>{reason}</Text> : null}
            {children}
        </Column>
    );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
    version: {
        flexGrow: 1,
        padding: space.md,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.row,
    },
}));
