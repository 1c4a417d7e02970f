import { type ComponentProps, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Banner, goBack, Screen, useTextScale } from 'src/components/ui';
import { useObservable } from 'src/context/useObservable';
import { useHadUrgentEpisode, useTrainer, useTraining } from 'src/features/training/useTrainer';

import { Instruments } from './Instruments';
import { SessionControls } from './SessionControls';

/** From this text size on the controls are too tall for a footer, and go under the heart rate. */
const STACKING_TEXT_SCALE = 1.3;

export function LiveScreen({
    status,
    onFinish,
}: ComponentProps<typeof SessionControls>): ReactNode {
    const { t } = useTranslation('training');
    const atRisk = useObservable(useTrainer().atRisk);
    const shouldEnd = useHadUrgentEpisode() && status === 'paused';
    const controlsScroll = useTextScale() >= STACKING_TEXT_SCALE;
    const controls = <SessionControls status={status} onFinish={onFinish} />;

    // What the patient must read next is at the top, wherever they had scrolled to.
    const scrollRef = useRef<ScrollView>(null);
    const episode = useTraining(({ session }) => session?.unanswered);
    useEffect(() => {
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [episode, status]);

    return (
        <Screen
            title={t('title')}
            onBack={() => goBack('/')}
            help
            plain
            scrollRef={scrollRef}
            footer={!controlsScroll && controls}
        >
            {status !== 'running' && !shouldEnd && (
                <Banner
                    tone={status === 'paused' ? 'info' : 'warning'}
                    title={t(`live.status.${status}`)}
                    message={t(`live.explain.${status}`)}
                />
            )}
            {atRisk && <Banner tone="warning" {...t('live.atRisk', { returnObjects: true })} />}
            <Instruments>{controlsScroll && controls}</Instruments>
        </Screen>
    );
}
