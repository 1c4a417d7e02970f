/** Gravest first. */
export const SEVERITIES = ['urgent', 'warning', 'notice'] as const;

export type Severity = (typeof SEVERITIES)[number];

export function isGraver(one: Severity, other: Severity): boolean {
    return SEVERITIES.indexOf(one) < SEVERITIES.indexOf(other);
}

/** Something that a rule has noticed. The server keeps each one as an alert for the care team. */
export interface Detection<Finding extends { kind: string }> {
    /** Names it, in the same way each time that the rule runs. */
    key: string;
    severity: Severity;
    /** When it happened. For a condition that lasts, its latest sign. */
    at: string;
    /** For a condition that lasts, its first sign. */
    since?: string;
    /** The record that it leads to. */
    recordId: string;
    /** Names the facts behind it, if a further one should bring a reviewed alert back. */
    evidence?: string[];
    /** Codes, figures and the patient's own words. The screens word it. */
    finding: Finding;
}
