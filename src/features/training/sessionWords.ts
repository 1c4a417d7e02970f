import type { TrainingConcern } from 'domain/safety/training';
import { SECOND } from 'domain/time/units';
import {
    isPartlyMeasured,
    measuredSeconds,
    sessionMinutes,
    sessionSeconds,
} from 'domain/training/duration';
import { highestRate } from 'domain/training/episodes';
import type { SessionFields, StartCaution } from 'domain/training/records';
import { formatDuration, formatFacts, formatList, formatPercent } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

import { activityTitle } from './planWords';

const t = i18n.getFixedT(null, 'training');

/** 20 seconds, or 4 minutes */
export function lengthWords(seconds: number): string {
    const isShort = seconds < 120 && seconds !== 60;
    return isShort ? t('words.seconds', { count: seconds }) : formatDuration(seconds * SECOND);
}

/** Walk, 40 minutes */
export function sessionTitle(session: SessionFields): string {
    return activityTitle(session.activity, sessionMinutes(session));
}

/** Heart rate for 20 seconds of 40 minutes */
export function coverageWords(session: SessionFields): string {
    const total = sessionSeconds(session);
    const measured = Math.min(total, measuredSeconds(session));
    return t('words.coverage', { measured: lengthWords(measured), total: lengthWords(total) });
}

/** What has to be said beside the heart-rate figures, wherever they are shown. */
function caveatWords(session: SessionFields): string {
    const { stuckSeconds } = session;
    return formatFacts(
        session.state === 'running' && t('words.unfinished'),
        isPartlyMeasured(session) && coverageWords(session),
        stuckSeconds ? t('words.stuck', { length: lengthWords(stuckSeconds) }) : null,
    );
}

/** A maximum that lasted less than this may be the strap's fault, so its length is given. */
const BRIEF_PEAK_SECONDS = 10;

export function briefPeakWords(session: SessionFields): string | null {
    const { peakSeconds, maxBpm } = session;
    if (!peakSeconds || highestRate(session) !== maxBpm) return null;
    return peakSeconds < BRIEF_PEAK_SECONDS ? lengthWords(peakSeconds) : null;
}

function factsOf(
    session: SessionFields,
): Record<'average' | 'highest' | 'inZone' | 'effort', string | false> {
    const { avgBpm, timeInZonePct, effort, samples } = session;
    const maxBpm = highestRate(session);
    const length = briefPeakWords(session);
    return {
        average:
            avgBpm === null
                ? !samples.length && !session.episodes?.length && t('words.noHeartRate')
                : t('words.average', { bpm: avgBpm }),
        highest:
            maxBpm !== null &&
            t(length ? 'words.briefHighest' : 'words.highest', { bpm: maxBpm, length }),
        inZone: timeInZonePct !== null && t('words.inZone', { percent: timeInZonePct }),
        effort: effort !== null && t('words.effort', { effort }),
    };
}

/** Average 98 bpm · Highest 124 · 71% in zone · Effort 4 of 10 */
export function sessionDetail(session: SessionFields): string {
    const { average, highest, inZone, effort } = factsOf(session);
    return formatFacts(average, highest, inZone, caveatWords(session), effort);
}

/** Average 98 bpm · Highest 124 */
export function rateWords(session: SessionFields): string {
    const { average, highest } = factsOf(session);
    return formatFacts(average, highest);
}

/** Average 98 bpm · 71% in zone · Effort 4 of 10 */
export function sessionBrief(session: SessionFields): string {
    const { average, inZone, effort } = factsOf(session);
    return formatFacts(average, inZone, caveatWords(session), effort);
}

/** a resting heart rate of 108 and chest pain in the last 24 hours */
function cautionWords(cautions: StartCaution[]): string {
    return formatList(cautions.map((caution) => t(`caution.${caution.kind}`, caution)));
}

/** A reading may be better in five minutes. Recent chest pain or an episode will not. */
export function cautionAdvice(cautions: StartCaution[]): string {
    const needsCall = cautions.some(({ kind }) =>
        ['nitrate', 'chest-pain', 'episode'].includes(kind),
    );
    return t(needsCall ? 'caution.callFirst' : 'caution.measureAgain', {
        cautions: cautionWords(cautions),
    });
}

/** "Very fast heart rate for 4 minutes, up to 185", or "Dizzy or faint" */
export function concernWords(concern: TrainingConcern): string {
    switch (concern.kind) {
        case 'training-episode': {
            const { episode, times, seconds, bpm } = concern;
            const words = t(`episode.summary.${episode}`, { length: lengthWords(seconds), bpm });
            return times > 1 ? t('episode.several', { words, times }) : words;
        }
        case 'training-symptoms':
            return formatFacts(...concern.symptoms.map((symptom) => t(`symptom.${symptom}`)));
        case 'training-above-zone':
            return t('words.aboveZone', { minutes: concern.minutes });
        case 'training-effort':
            return concern.effort === null ? t('words.couldNotTalk') : t('words.effort', concern);
        case 'training-caution':
            return t('words.startedDespite', { cautions: cautionWords(concern.cautions) });
    }
}

/** The columns in which a professional compares sessions, on screen and in the PDF. */
export const SESSION_COLUMNS = ['done', 'inZone', 'effort', 'symptoms', 'episodes'] as const;

export function sessionCells(
    session: SessionFields,
    concerns: TrainingConcern[],
): Record<(typeof SESSION_COLUMNS)[number], string> {
    const { activity, plannedMinutes: planned, mainInZonePct, stopBpm, effort } = session;
    const minutes = sessionMinutes(session);
    const worded = (...kinds: TrainingConcern['kind'][]): string =>
        formatFacts(...concerns.filter(({ kind }) => kinds.includes(kind)).map(concernWords));
    const share = mainInZonePct !== null && formatPercent(mainInZonePct);
    return {
        done: planned
            ? t('table.ofPlan', { activity: t(`activity.${activity}`), minutes, planned })
            : sessionTitle(session),
        inZone: formatFacts(stopBpm ? t('table.byEffort') : share, caveatWords(session)),
        effort: formatFacts(
            effort !== null && t('feedback.reported.outOf', { effort }),
            session.talkTest === 'none' && t('words.couldNotTalk'),
        ),
        symptoms: worded('training-symptoms', 'training-caution'),
        episodes: worded('training-episode', 'training-above-zone'),
    };
}
