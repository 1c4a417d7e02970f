import { useTranslation } from 'react-i18next';

import { questionnaireOf } from 'domain/questionnaires/catalogue';
import type { Change, Entry } from 'domain/records/registry';
import { occurrenceTitle } from 'src/features/agenda/words';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { regimenSentence } from 'src/features/medicines/scheduleWords';
import { useSessionWords } from 'src/features/training/useSessionWords';
import { formatDate, formatFacts } from 'src/locales/format';

/** What a write says, so that its author can recognise it and enter it again. */
export function useWriteContent(): (write: Change) => string | undefined {
    const { t } = useTranslation('sync');
    const reading = useReadingWords();
    const session = useSessionWords();

    return (write) => {
        if (write.record.deleted) return t('refused.removal');
        const { type, record } = write as Entry;
        switch (type) {
            case 'messages':
                return record.body;
            case 'medicines':
                return formatFacts(record.name, record.reason);
            case 'regimens':
                return regimenSentence(record.regimen, record.from.slice(0, 10));
            case 'recommendations':
                return record.text;
            case 'allergies':
                return formatFacts(record.substance, record.reaction);
            case 'tasks':
                return formatFacts(record.title, record.notes);
            case 'occurrences':
                return formatFacts(occurrenceTitle(record), formatDate(record.date), record.note);
            case 'measurements':
                return formatFacts(reading.name(record), reading.value(record));
            case 'training-sessions':
                return formatFacts(session.title(record), session.detail(record), record.note);
            case 'assignments':
            case 'answers':
                return questionnaireOf(record).title;
            default:
                return undefined;
        }
    };
}
