import { formatList } from 'src/locales/format';
import { i18n } from 'src/locales/i18n';

type Optional = string | false | null | undefined;

/** What a nurse is told of one finding. */
export interface Wording {
    /** Enough to act on, in one line: "Ticagrelor skipped twice: ran out". */
    label: string;
    /** Further lines, for the patient's Overview. Those that are absent are left out. */
    facts?: Optional[];
}

export function withReasons(what: string, reasons: Optional[]): string {
    const reason = formatList(reasons.flatMap((one) => one || []));
    return reason ? i18n.t('withReason', { ns: 'alerts', what, reason }) : what;
}
