import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelPicture } from 'domain/labels/label';
import { typedStrength } from 'domain/labels/query';
import { Button, Card, Grid, Sheet, Tappable, Text } from 'src/components/ui';
import { useKeptPictures } from 'src/features/labels/useKeptPictures';

import { CaptionedPicture } from './CaptionedPicture';

const SHOWN_AT_FIRST = 2;

interface Props {
    title: string;
    pictures: LabelPicture[];
    strength?: string;
}

export function LabelPictures({ title, pictures, strength = '' }: Props): ReactNode {
    const { t } = useTranslation('labels');
    const [all, setAll] = useState(false);
    const [enlargedUrl, enlarge] = useState<string>();

    const fit = ({ caption }: LabelPicture): number => (typedStrength(strength, [caption]) ? 1 : 0);
    const kept = useKeptPictures(pictures).sort((one, other) => fit(other) - fit(one));
    const enlarged = kept.find(({ url }) => url === enlargedUrl);
    const reminder = <Text variant="caption">{t('pictures.mayDiffer')}</Text>;
    return (
        <Card title={t('pictures.title')}>
            <Grid minWidth={130} maxColumns={Math.min(kept.length, SHOWN_AT_FIRST)}>
                {(all ? kept : kept.slice(0, SHOWN_AT_FIRST)).map((picture) => (
                    <Tappable key={picture.url} onPress={() => enlarge(picture.url)}>
                        <CaptionedPicture title={title} picture={picture} />
                    </Tappable>
                ))}
            </Grid>
            {reminder}
            {kept.length > SHOWN_AT_FIRST && (
                <Button
                    kind="link"
                    label={all ? t('pictures.fewer') : t('pictures.all', { total: kept.length })}
                    aria-expanded={all}
                    onPress={() => setAll(!all)}
                />
            )}
            {enlarged && (
                <Sheet title={title} onClose={() => enlarge(undefined)}>
                    <CaptionedPicture title={title} picture={enlarged} large />
                    {reminder}
                </Sheet>
            )}
        </Card>
    );
}
