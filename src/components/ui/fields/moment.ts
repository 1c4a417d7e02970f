import type { ControlProps } from './control';

/** A date is `YYYY-MM-DD` and a time `HH:mm`. Empty text is none. */
export interface MomentProps extends ControlProps<string> {
    mode: 'date' | 'time';
    /** The first and last dates on offer. The schema still has to check them. */
    min?: string;
    max?: string;
}
