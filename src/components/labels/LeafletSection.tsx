import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from 'src/components/ui';

/** Enough for a whole section of our own summaries. An official label's can run to pages. */
const LETTERS_AT_FIRST = 900;

function opening(paragraphs: string[]): string[] {
    let letters = 0;
    return paragraphs.filter(({ length }) => {
        const fits = letters < LETTERS_AT_FIRST;
        letters += length;
        return fits;
    });
}

/** Official labels divide a section with short lines that are neither sentences nor list items. */
const isSubheading = (paragraph: string): boolean => /^[A-Z][^.|]{0,90}$/.test(paragraph);

interface Props {
    title: string;
    paragraphs: string[];
}

export function LeafletSection({ title, paragraphs }: Props): ReactNode {
    const { t } = useTranslation('labels');
    const [whole, setWhole] = useState(false);
    const first = opening(paragraphs);
    const action = t(whole ? 'leaflet.less' : 'leaflet.more');
    return (
        <Card title={title}>
            {(whole ? paragraphs : first).map((paragraph, index) => (
                <Text key={index} variant={isSubheading(paragraph) ? 'label' : 'body'}>
                    {paragraph}
                </Text>
            ))}
            {first.length < paragraphs.length && (
                <Button
                    kind="link"
                    label={action}
                    aria-label={`${action}: ${title}`}
                    aria-expanded={whole}
                    onPress={() => setWhole(!whole)}
                />
            )}
        </Card>
    );
}
