import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type RecentSigns, startCautions } from 'domain/safety/training';
import { restingBpm } from 'domain/training/link';
import type { SessionSetup } from 'domain/training/liveSession';
import { CallClinicButton } from 'src/components/help/CallButton';
import { Banner, Button, useCommand, useDialog } from 'src/components/ui';
import { useNow } from 'src/features/records/useNow';
import { cautionAdvice } from 'src/features/training/sessionWords';
import { useTrainer, useTraining } from 'src/features/training/useTrainer';

interface Props {
    setup: Omit<SessionSetup, 'id'>;
    signs: RecentSigns;
}

export function CautionBanner({ signs }: Pick<Props, 'signs'>): ReactNode {
    const { t } = useTranslation('training');
    const resting = useTraining(({ link }) => restingBpm(link));
    const cautions = startCautions(signs, resting, useNow());
    if (!cautions.length) return null;
    return (
        <Banner tone="warning" title={t('caution.title')} message={cautionAdvice(cautions)}>
            <CallClinicButton />
        </Banner>
    );
}

/** Asks one question. With a reason to rest it leads with "no", but the patient may still go on. */
export function StartButton({ setup, signs }: Props): ReactNode {
    const { t } = useTranslation('training');
    const { state, send } = useTrainer();
    const dialog = useDialog();

    const start = useCommand(async () => {
        const resting = restingBpm(state.current().link);
        const cautions = startCautions(signs, resting, new Date());
        const yes = { value: true, label: t('before.yes') };
        const no = { value: false, label: t(cautions.length ? 'caution.rest' : 'before.no') };
        const [first, second] = cautions.length ? [no, yes] : [yes, no];
        const goesOn = await dialog.choose({
            title: t(cautions.length ? 'caution.question' : 'before.question'),
            message: cautions.length
                ? t('caution.warning', { advice: cautionAdvice(cautions) })
                : t('before.hint'),
            choices: [
                { ...first, kind: 'primary' },
                { ...second, kind: 'secondary' },
            ],
            cancel: null,
        });
        // Someone who rests to measure again stays here, with the strap connected.
        if (goesOn === false && !cautions.length) router.replace('/training/rest');
        if (!goesOn) return;
        send({
            type: 'start',
            setup: { ...setup, id: randomUUID(), restingBpm: resting, cautions },
        });
    });
    return <Button icon="play" label={t('before.start')} onPress={start.run} />;
}
