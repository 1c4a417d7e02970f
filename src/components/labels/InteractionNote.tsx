import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicineCheck } from 'domain/labels/checkMedicines';
import { bySeriousness } from 'domain/labels/interactions';
import { Card, Chip, Column, Row, Section, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { formatList } from 'src/locales/format';

import { LEVEL_LOOKS } from './levelLooks';
import { useCheckWords } from './useCheckWords';

interface Props {
    checks: Map<string, MedicineCheck> | undefined;
}

/** Explains the chips of a list of medicines, each once. All its usual combinations are one chip. */
export function InteractionNote({ checks = new Map() }: Props): ReactNode {
    const { t } = useTranslation('labels');
    const { role } = useFolder().viewer;
    const words = useCheckWords();
    const all = [...checks.values()];
    const gaps = [...checks].filter(([, { understood }]) => understood !== 'whole');
    const usual = all.filter(({ clashes }) => clashes.some(({ level }) => level === 'expected'));
    const findings = [...checks].flatMap(([id, { name, warnings, clashes }]) => [
        ...clashes
            .filter(({ level, other }) => level !== 'expected' && (other.isOver ?? id < other.id))
            .map((clash) => ({
                ...clash,
                key: id + clash.other.id,
                title: formatList([name, words.otherName(clash)].sort()),
                heading: t(`banner.${role}.${clash.level}`),
            })),
        ...warnings.map((warning) => ({
            ...warning,
            key: id + warning.kind,
            title: name,
            heading: t(`own.${warning.kind}.${warning.level}`),
        })),
    ]);

    const closing = usual.length + findings.length > 0 && (
        <Column gap="sm">
            {usual.length > 0 && (
                <Card>
                    <Chip {...LEVEL_LOOKS.expected} label={t('usual.chip')} />
                    <Text variant="caption">{t('usual.detail')}</Text>
                </Card>
            )}
            <Text variant="caption">{t('informationOnly')}</Text>
        </Column>
    );
    if (!findings.length && !gaps.length) return closing;
    return (
        <Section title={t('section.interactions')}>
            {role === 'patient' && (
                <Text variant="label">
                    {t(findings.some(({ advice }) => advice) ? 'keepTaking' : 'doNotStop')}
                </Text>
            )}
            {findings.sort(bySeriousness).map((finding) => (
                <Row
                    key={finding.key}
                    {...LEVEL_LOOKS[finding.level]}
                    title={finding.title}
                    detail={`${finding.heading}. ${words.reason(finding)}`}
                >
                    {role === 'patient' && finding.advice ? (
                        <Text variant="label">{finding.advice}</Text>
                    ) : null}
                </Row>
            ))}
            {gaps.map(([id, check]) => (
                <Row
                    key={id}
                    {...LEVEL_LOOKS.unchecked}
                    title={t('gap.title', { name: check.name })}
                    detail={`${words.gap(check)} ${t(`gap.advice.${role}`)}`}
                />
            ))}
            {closing}
        </Section>
    );
}
