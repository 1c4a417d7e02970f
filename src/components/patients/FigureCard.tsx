import type { ReactNode } from 'react';

import { Card, Column, Icon, type IconName, IconTile, Inline, Text } from 'src/components/ui';
import { useLargeText } from 'src/components/ui/useWindow';
import type { FolderPath } from 'src/features/navigation/path';
import { useFolderRouter } from 'src/features/records/useFolderRouter';

interface Props {
    icon: IconName;
    title: string;
    caption: string;
    /** Without one, the caption says that there is nothing to show. */
    figure?: string;
    lines?: string[];
    path: FolderPath;
}

export function FigureCard({ icon, title, caption, figure, lines = [], path }: Props): ReactNode {
    const router = useFolderRouter();
    const cramped = useLargeText();
    return (
        <Card grow onPress={() => router.push(path)}>
            <Inline gap="md">
                {!cramped && <IconTile icon={icon} />}
                <Column grow gap="none">
                    <Text variant="strong">{title}</Text>
                    <Text variant="caption">{caption}</Text>
                </Column>
                {!cramped && <Icon name="chevron-forward" size="small" color="body" />}
            </Inline>
            {figure ? (
                <Column gap="xs">
                    <Text variant="figure">{figure}</Text>
                    {lines.map((line, place) => (
                        <Text key={place} variant="caption" color="body">
                            {line}
                        </Text>
                    ))}
                </Column>
            ) : null}
        </Card>
    );
}
