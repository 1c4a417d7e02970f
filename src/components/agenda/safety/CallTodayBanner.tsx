import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallToday } from 'domain/agenda/doseSafety';
import { CallClinicButton } from 'src/components/help/CallButton';
import { Banner } from 'src/components/ui';
import { formatList } from 'src/locales/format';

const CAUSES = ['ran-out', 'side-effects', 'in-a-row'] as const;

/** Whom to call about doses that were missed or skipped, and why it matters. */
export function CallTodayBanner({ calls }: { calls: CallToday[] }): ReactNode {
    const { t } = useTranslation('agenda');
    if (!calls.length) return null;

    function sentence(key: (typeof CAUSES)[number] | 'clot', some: CallToday[]): string[] {
        const names = formatList(some.map(({ dose }) => dose.title));
        return some.length ? [t(`callToday.${key}`, { names, count: some.length })] : [];
    }
    const causeOf = ({ dose, reason }: CallToday) =>
        reason === 'clot-doses-in-a-row' ? 'in-a-row' : dose.skipReason;
    const sentences = [
        ...CAUSES.flatMap((cause) =>
            sentence(
                cause,
                calls.filter((call) => causeOf(call) === cause),
            ),
        ),
        ...sentence(
            'clot',
            calls.filter(({ reason }) => reason !== 'dose-skipped'),
        ),
    ];
    return (
        <Banner
            tone="warning"
            icon="call-outline"
            title={t('callToday.title')}
            message={sentences.join(' ')}
        >
            <CallClinicButton />
        </Banner>
    );
}
