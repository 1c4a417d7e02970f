import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState, makeStyles, Spinner } from 'src/components/ui';
import { Page } from 'src/components/ui/Page';

interface Props extends ComponentProps<typeof EmptyState> {
    children?: ReactNode;
}

function CentredPage({ children }: { children: ReactNode }): ReactNode {
    return (
        <SafeAreaProvider>
            <Page>
                <ScrollView contentContainerStyle={useStyles().centre}>{children}</ScrollView>
            </Page>
        </SafeAreaProvider>
    );
}

/** Stands in for screens that cannot open, and says what to do. It needs no navigator. */
export function StopPage({ children, ...state }: Props): ReactNode {
    return (
        <CentredPage>
            <EmptyState {...state} />
            {children}
        </CentredPage>
    );
}

export function WaitPage(): ReactNode {
    return (
        <CentredPage>
            <Spinner />
        </CentredPage>
    );
}

const useStyles = makeStyles(({ space }) => ({
    centre: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
}));
