import { MINUTE } from 'domain/time/units';
import type { Change, Comparison, TrainingWeek } from 'domain/training/progress';
import type { WalkTest } from 'domain/training/records';
import { formatDuration, formatFacts } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

const t = i18n.getFixedT(null, 'training');

/** 45 of 60 minutes */
export function weekMinutesWords({ minutes, planned }: TrainingWeek): string {
    return planned.minutes
        ? t('progress.ofPlan', { minutes, planned: planned.minutes })
        : t('progress.minutes', { count: minutes });
}

/** 3 of 4 sessions */
export function weekSessionsWords({ sessions, planned }: TrainingWeek): string {
    return planned.sessions
        ? t('progress.sessionsOfPlan', { done: sessions, count: planned.sessions })
        : t('progress.sessionCount', { count: sessions });
}

/** Explains a total that is more than the week's sessions add up to. */
export function typedMinutesWords({ typedMinutes: count }: TrainingWeek): string | null {
    return count ? t('progress.typed', { count }) : null;
}

export function weekWords(week: TrainingWeek): string {
    return formatFacts(weekSessionsWords(week), weekMinutesWords(week), typedMinutesWords(week));
}

const rounded = ({ first, latest }: Change): Record<'first' | 'latest', number> => ({
    first: Math.round(first),
    latest: Math.round(latest),
});

/** One sentence, which says what the figures say even when that is no better. */
export function comparisonWords({ minutes, effort }: Comparison): string {
    const length = t(`trend.length.${minutes.direction}`, {
        ...rounded(minutes),
        latest: formatDuration(minutes.latest * MINUTE),
    });
    if (!effort) return t('trend.lengthOnly', { length });
    return t(`trend.felt.${effort.direction}`, { length, ...rounded(effort) });
}

/** Six-minute walk: 340 m */
export function walkTestWords({ metres }: WalkTest): string {
    return t('walkTest.result', { metres });
}

/** How a result differs from the first. The first itself has nothing to say. */
export function walkTestChange(test: WalkTest, [first]: WalkTest[]): string | undefined {
    if (!first || first === test) return undefined;
    const metres = test.metres - first.metres;
    if (metres === 0) return t('walkTest.same');
    return t(metres > 0 ? 'walkTest.further' : 'walkTest.less', { metres: Math.abs(metres) });
}
