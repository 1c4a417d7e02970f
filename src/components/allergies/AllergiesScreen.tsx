import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Allergy } from 'domain/allergies/allergies';
import { isKnownAllergen } from 'domain/labels/allergens';
import { currentState } from 'domain/medicines/plan';
import { isActive } from 'domain/medicines/schedule';
import { localDate } from 'domain/time/zone';
import {
    Button,
    Column,
    EmptyState,
    Loaded,
    Row,
    Screen,
    Text,
    useCommand,
} from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAllergies, useAllergyChanges } from 'src/features/allergies/useAllergies';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { useIdentify } from 'src/features/labels/useIdentify';
import { useMedicinePlans } from 'src/features/medicines/useMedicinePlans';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatDate, formatFacts } from 'src/locales/format';

import { AllergySheet } from './AllergySheet';
import { AllergyWarnings } from './AllergyWarnings';

function AllergyRow({ allergy, onPress }: { allergy: Allergy; onPress: () => void }): ReactNode {
    const { t } = useTranslation('allergies');
    const { zone } = useFolder();
    const nameOf = useAuthorName();
    const identify = useIdentify();
    const { substance, kind, reaction, updatedBy, updatedAt } = allergy;
    const date = formatDate(localDate(updatedAt, zone), 'medium');
    return (
        <Row
            icon="warning-outline"
            tone="warning"
            title={substance}
            detail={formatFacts(t(`kind.${kind}`), reaction)}
            onPress={onPress}
        >
            <Text variant="caption">{t('recorded', { name: nameOf(updatedBy), date })}</Text>
            {identify && !isKnownAllergen(substance, identify) && (
                <Text variant="caption" color="warning">
                    {t('nameOnly')}
                </Text>
            )}
        </Row>
    );
}

/** The medicines on the list that an allergy speaks against. */
function Conflicts(): ReactNode {
    const now = useNow();
    return useMedicinePlans()
        .data?.filter((plan) => isActive(currentState(plan, now)))
        .map(({ medicine }) => (
            <AllergyWarnings key={medicine.id} medicine={medicine} stage="listed" />
        ));
}

export function AllergiesScreen(): ReactNode {
    const { t } = useTranslation('allergies');
    const { viewer } = useFolder();
    const router = useFolderRouter();
    const list = useAllergies();
    const declareNone = useCommand(useAllergyChanges().declareNoneKnown);
    const [sheet, setSheet] = useState<{ allergy?: Allergy }>();

    return (
        <Screen
            title={t('title')}
            onBack={() => router.back('/treatment')}
            footer={
                <>
                    {list.data?.status === 'unrecorded' && (
                        <Button
                            kind="secondary"
                            label={t('noneKnown')}
                            busy={declareNone.busy}
                            onPress={declareNone.run}
                        />
                    )}
                    <Button icon="add" label={t('add')} onPress={() => setSheet({})} />
                </>
            }
        >
            <Loaded query={list}>
                {({ status, allergies }) => (
                    <>
                        {status === 'unrecorded' && (
                            <EmptyState
                                icon="help-circle-outline"
                                {...t(`unrecorded.${viewer.role}`, { returnObjects: true })}
                            />
                        )}
                        {status === 'noneKnown' && (
                            <EmptyState
                                icon="checkmark-circle-outline"
                                title={t('noneKnown')}
                                message={t('noneKnownAdvice')}
                            />
                        )}
                        {status === 'some' && (
                            <>
                                <Conflicts />
                                <Column gap="sm">
                                    {allergies.map((allergy) => (
                                        <AllergyRow
                                            key={allergy.id}
                                            allergy={allergy}
                                            onPress={() => setSheet({ allergy })}
                                        />
                                    ))}
                                </Column>
                                <Text variant="caption">{t('limits')}</Text>
                            </>
                        )}
                        {sheet && (
                            <AllergySheet
                                {...sheet}
                                listed={allergies}
                                onClose={() => setSheet(undefined)}
                            />
                        )}
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
