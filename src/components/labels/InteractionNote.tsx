import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicineCheck } from 'domain/labels/checkMedicines';
import { bySeriousness } from 'domain/labels/interactions';
import { Row, Section, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { formatList } from 'src/locales/format';

import { LEVEL_LOOKS } from './levelLooks';

interface Props {
    checks: Map<string, MedicineCheck> | undefined;
}

/** Explains the chips of a list of medicines: each pair that needs care, once, with its reason. */
export function InteractionNote({ checks = new Map() }: Props): ReactNode {
    const { t } = useTranslation('labels');
    const { viewer } = useFolder();
    const all = [...checks].flatMap(([id, { clashes }]) =>
        clashes.map((clash) => ({ ...clash, id })),
    );
    if (!all.length) return null;

    const names = new Map(all.map(({ other }) => [other.id, other.name]));
    const pairs = all.filter(({ id, other, level }) => id < other.id && level !== 'expected');
    const advice = (
        <Text variant="caption">
            {t('doNotStop')} {t('informationOnly')}
        </Text>
    );
    if (!pairs.length) return advice;
    return (
        <Section title={t('section.interactions')}>
            {advice}
            {pairs.sort(bySeriousness).map(({ id, other, level, reason, quotedFrom: title }) => (
                <Row
                    key={id + other.id}
                    {...LEVEL_LOOKS[level]}
                    title={formatList([names.get(id) ?? '', other.name].sort())}
                    detail={`${t(`banner.${viewer.role}.${level}`)}. ${title ? t('quote', { title, reason }) : reason}`}
                />
            ))}
        </Section>
    );
}
