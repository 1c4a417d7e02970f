import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicineCheck } from 'domain/labels/checkMedicines';
import { bySeriousness, type Finding } from 'domain/labels/interactions';
import { distinct } from 'domain/labels/words';
import { Banner, Column, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { formatList } from 'src/locales/format';

import { FindingsBanner } from './FindingsBanner';
import { LEVEL_LOOKS } from './levelLooks';
import { useCheckWords } from './useCheckWords';

interface Props {
    check: MedicineCheck | undefined;
}

/** All of a medicine's warnings with their reasons, and what the check could not cover. */
export function InteractionWarnings({ check }: Props): ReactNode {
    const { t } = useTranslation('labels');
    const { viewer } = useFolder();
    const words = useCheckWords();
    if (!check) return null;

    const { understood, checkedAs, notCheckedWith, warnings, clashes } = check;
    const gap = understood !== 'whole' && (
        <Banner
            {...LEVEL_LOOKS.unchecked}
            title={t(`unchecked.${understood}`)}
            message={`${words.gap(check)} ${t(`gap.advice.${viewer.role}`)}`}
        />
    );
    const findings: Finding[] = [...clashes, ...warnings].sort(bySeriousness);
    if (understood === 'none' || (!findings.length && !notCheckedWith.length)) return gap;

    // One piece of advice for the whole medicine, so that no two banners can disagree.
    const advice = findings.find((finding) => finding.advice)?.advice ?? t('doNotStop');
    return (
        <Column gap="sm">
            {distinct(findings.map(({ level }) => level)).map((level, index) => (
                <FindingsBanner
                    key={level}
                    level={level}
                    warnings={warnings.filter((warning) => warning.level === level)}
                    clashes={clashes.filter((clash) => clash.level === level)}
                    advice={index === 0 && viewer.role === 'patient' ? advice : undefined}
                />
            ))}
            {gap}
            {notCheckedWith.length > 0 && (
                <Text variant="caption">
                    {t('notCheckedWith', { names: formatList(notCheckedWith) })}
                </Text>
            )}
            <Text variant="caption">
                {checkedAs.length > 0 && `${t('checkedAs', { names: formatList(checkedAs) })} `}
                {t('informationOnly')}
            </Text>
        </Column>
    );
}
