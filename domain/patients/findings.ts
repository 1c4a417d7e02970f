import type { Reading } from 'domain/measurements/readings';
import type { Measurement } from 'domain/measurements/records';
import { questionnaireOf } from 'domain/questionnaires/catalogue';
import type { Answers } from 'domain/questionnaires/records';
import { answersDetection, type AnswersFinding } from 'domain/safety/answers';
import type { Detection } from 'domain/safety/detection';
import { readingConcern, type ReadingFlag } from 'domain/safety/readings';

/** Alerts from before the optional fields were added have none of them. */
export interface ReadingFinding {
    kind: 'urgent-reading' | 'high-reading' | 'low-reading';
    reading: Reading;
    flags?: ReadingFlag[];
}

/** The same holds here. */
export interface QuestionnaireFinding extends Partial<Omit<AnswersFinding, 'kind'>> {
    kind: 'urgent-answer' | AnswersFinding['kind'];
    title: string;
}

export function detectInReading(measurement: Measurement): Detection<ReadingFinding>[] {
    const concern = readingConcern(measurement);
    if (!concern) return [];
    const { severity, flags } = concern;
    const direction = flags[0].startsWith('high') ? 'high' : 'low';
    const kind = severity === 'urgent' ? 'urgent-reading' : (`${direction}-reading` as const);
    const reading = { kind: measurement.kind, values: measurement.values } as Reading;
    return [
        {
            // With other figures it is another alert, which nobody has reviewed.
            key: `${measurement.id}/${JSON.stringify({ kind, reading })}`,
            severity,
            at: measurement.takenAt,
            recordId: measurement.id,
            finding: { kind, reading, flags },
        },
    ];
}

export function detectInAnswers(sheet: Answers): Detection<QuestionnaireFinding>[] {
    const { finding, ...detection } = answersDetection(sheet);
    const kind = detection.severity === 'urgent' ? 'urgent-answer' : finding.kind;
    const { title } = questionnaireOf(sheet);
    return [
        {
            ...detection,
            evidence: [kind, ...finding.reasons],
            finding: { ...finding, kind, title },
        },
    ];
}
