import { dequal } from 'dequal';

import { derivedId } from 'domain/records/derivedId';
import { type Detection, isGraver, type Severity } from 'domain/safety/detection';

import type { Finding, Retraction, Review } from './alert';

/** All that the rules now find about one topic, which may be nothing. */
export interface Assessment {
    /** A record's id, or the name of something that is followed over time. */
    topic: string;
    /** The topic's alerts that ended before this were not looked at, and stay as they are. */
    since?: string;
    detections: Detection<Finding>[];
    /** The record was deleted, and not just corrected. */
    deleted?: boolean;
    /** Evidence that has turned out false. Even an urgent alert goes with it. */
    disproved?: string[];
}

export interface KeptAlert {
    id: string;
    topic: string;
    recordId: string;
    severity: Severity;
    since: string;
    at: string;
    evidence: string[];
    finding: Finding;
    revision: number;
    /** When it was raised, or last came back. `null` for one from before that was kept. */
    raisedAt: string | null;
    retracted: Retraction | null;
    reviews: Review[];
    /** Reviews from before it came back. They stand again if what brought it back proves false. */
    overtaken: (Review & Pick<KeptAlert, 'severity' | 'evidence'>)[];
}

type Claim = Pick<KeptAlert, 'severity' | 'evidence' | 'finding'>;

interface AlertIndex {
    withId: (id: string) => KeptAlert | undefined;
    /** Those that hold one of this alert's facts, or did when they were reviewed. */
    relatedTo: (alert: Claim) => KeptAlert[];
}

/** A topic can have thousands of alerts, which is too many to compare each with each. */
function indexOf(alerts: KeptAlert[]): AlertIndex {
    const byId = new Map(alerts.map((alert) => [alert.id, alert]));
    const byFact = new Map<string, Set<KeptAlert>>();
    for (const alert of alerts) {
        for (const fact of [alert, ...alert.overtaken].flatMap(({ evidence }) => evidence)) {
            byFact.set(fact, (byFact.get(fact) ?? new Set<KeptAlert>()).add(alert));
        }
    }
    return {
        withId: (id) => byId.get(id),
        relatedTo: ({ evidence }) => [
            ...new Set(evidence.flatMap((fact) => [...(byFact.get(fact) ?? [])])),
        ],
    };
}

/** Whether `others` between them say all that `alert` says, at least as gravely. */
function isCovered({ severity, evidence, finding }: Claim, others: Claim[]): boolean {
    const told = new Set(
        others
            .filter((one) => one.finding.kind === finding.kind && !isGraver(severity, one.severity))
            .flatMap((one) => one.evidence),
    );
    return evidence.every((fact) => told.has(fact));
}

/** A review stands for as long as the alert holds nothing that its reviewer has not seen. */
function reviewsOf(alert: Claim, kept: KeptAlert[]): Pick<KeptAlert, 'reviews' | 'overtaken'> {
    const related = kept
        .filter(({ finding }) => finding.kind === alert.finding.kind)
        .flatMap(({ severity, evidence, reviews, overtaken }) => [
            ...overtaken,
            ...reviews.map((review) => ({ ...review, severity, evidence })),
        ])
        .filter(({ evidence }) => evidence.some((fact) => alert.evidence.includes(fact)));
    const stands = ({ professionalId }: Review): boolean => {
        const own = related.filter((review) => review.professionalId === professionalId);
        return isCovered(
            alert,
            own.map((review) => ({ ...alert, ...review })),
        );
    };
    const standing = new Map(
        related.filter(stands).map(({ professionalId, at }) => [professionalId, at]),
    );
    const overtaken = related.filter((review) => !stands(review));
    return {
        reviews: [...standing].map(([professionalId, at]) => ({ professionalId, at })),
        overtaken: overtaken.filter(
            (review) => overtaken.find((one) => dequal(one, review)) === review,
        ),
    };
}

function raise(
    { key, since, evidence, ...detection }: Detection<Finding>,
    topic: string,
    kept: AlertIndex,
    now: Date,
): KeptAlert {
    const id = derivedId(key);
    const alert = {
        ...detection,
        id,
        topic,
        since: since ?? detection.at,
        evidence: evidence ?? [id],
    };
    const former = kept.withId(id);
    const { revision, raisedAt } =
        former && isCovered(alert, [former])
            ? former
            : { revision: (former?.revision ?? 0) + 1, raisedAt: now.toISOString() };
    const reviews = reviewsOf(alert, kept.relatedTo(alert));
    return { ...alert, revision, raisedAt, retracted: null, ...reviews };
}

/**
 * The alerts that a topic should have after an assessment, given those that it had. One whose cause
 * has gone goes too, unless it is urgent: that stays, marked, since someone may still need to ask.
 */
export function reconcile(kept: KeptAlert[], assessment: Assessment, now: Date): KeptAlert[] {
    const before = indexOf(kept);
    const raised = assessment.detections.map((one) => raise(one, assessment.topic, before, now));
    const after = indexOf(raised);
    const disproved = new Set(assessment.disproved);
    const retracted = kept
        .filter((alert) => alert.severity === 'urgent' && !isCovered(alert, after.relatedTo(alert)))
        .filter(({ evidence }) => !evidence.some((fact) => disproved.has(fact)))
        .flatMap((alert): KeptAlert[] => {
            const successor = after.withId(alert.id);
            if (successor?.severity === 'urgent') return [];
            const id = successor
                ? derivedId(alert.id, 'retracted', String(alert.revision))
                : alert.id;
            const how = assessment.deleted ? 'deleted' : (alert.retracted ?? 'corrected');
            return [{ ...alert, id, retracted: how }];
        });
    return [...raised, ...retracted];
}
