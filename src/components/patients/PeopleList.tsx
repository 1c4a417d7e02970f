import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Column, makeStyles, useCommand } from 'src/components/ui';

interface Props<Person> {
    people: Person[];
    idOf: (person: Person) => string;
    row: (person: Person) => ReactElement;
    /** Makes it a table: this stays above the rows, which have only a line between them. */
    head?: ReactElement;
    empty: ReactElement;
    onRefresh: () => Promise<unknown>;
}

/** Draws only the rows near the window, of what may be hundreds. Pulling it down refreshes it. */
export function PeopleList<Person>({
    people,
    idOf,
    row,
    head,
    empty,
    onRefresh,
}: Props<Person>): ReactNode {
    const styles = useStyles();
    const refresh = useCommand(onRefresh);
    return (
        <Column grow style={styles.list}>
            <FlatList
                data={people}
                keyExtractor={idOf}
                renderItem={({ item }) => row(item)}
                ListHeaderComponent={people.length ? head : undefined}
                stickyHeaderIndices={head && people.length ? [0] : undefined}
                initialNumToRender={head ? 20 : 10}
                ListEmptyComponent={empty}
                refreshing={refresh.busy}
                onRefresh={refresh.run}
                keyboardShouldPersistTaps="handled"
                windowSize={7}
                contentContainerStyle={[styles.rows, head && styles.table]}
            />
        </Column>
    );
}

const useStyles = makeStyles(({ space }) => ({
    // The list clips what is outside it, so a row's focus ring needs room inside.
    list: { marginHorizontal: -space.sm },
    rows: { gap: space.sm, padding: space.sm, paddingBottom: space.lg },
    table: { gap: 1, paddingTop: space.none },
}));
