import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAwayZone, useDeclinedZone } from 'src/features/agenda/useTravel';
import { placeOf } from 'src/features/agenda/words';
import { formatTime } from 'src/locales/format';

import { TravelSheet } from './TravelSheet';

interface Props {
    now: Date;
}

/** Away from the plan's zone: asks the patient which time to follow, and says which is shown. */
export function TravelNotice({ now }: Props): ReactNode {
    const { t } = useTranslation('agenda');
    const { viewer, zone } = useFolder();
    const awayZone = useAwayZone(now);
    const { declined, setDeclined } = useDeclinedZone();
    const [asking, setAsking] = useState<string>();

    useEffect(() => {
        // Home again. Should this fail, the next trip still shows the notice and its button.
        if (declined && !awayZone) setDeclined(null).catch(() => undefined);
    }, [awayZone, declined, setDeclined]);

    if (!awayZone || declined === undefined) return null;
    const facts = { home: placeOf(zone), there: placeOf(awayZone), time: formatTime(now, zone) };
    const note = t('travel.note', facts);
    if (viewer.role !== 'patient') return <Banner icon="earth-outline" message={note} />;

    const onPress = (): void => setAsking(awayZone);
    return (
        <>
            {declined === awayZone ? (
                <Banner
                    icon="earth-outline"
                    message={note}
                    action={{ label: t('travel.change'), onPress }}
                />
            ) : (
                <Banner
                    tone="warning"
                    icon="earth-outline"
                    title={t('travel.prompt.title')}
                    message={t('travel.prompt.message', facts)}
                    action={{ label: t('travel.prompt.action'), onPress }}
                />
            )}
            {asking && <TravelSheet zone={asking} onClose={() => setAsking(undefined)} />}
        </>
    );
}
