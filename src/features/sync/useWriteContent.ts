import { useTranslation } from 'react-i18next';

import { questionnaireOf } from 'domain/questionnaires/catalogue';
import type { Change, Entry } from 'domain/records/registry';
import { occurrenceTitle } from 'src/features/agenda/words';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { regimenSentence } from 'src/features/medicines/scheduleWords';
import { taskTitle } from 'src/features/training/planWords';
import { walkTestWords } from 'src/features/training/progressWords';
import { sessionDetail, sessionTitle } from 'src/features/training/sessionWords';
import { formatDate, formatFacts } from 'src/locales/format';

/** What a write says, so that its author can recognise it and enter it again. */
export function useWriteContent(): (write: Change) => string | undefined {
    const { t } = useTranslation('sync');
    const reading = useReadingWords();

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
                return formatFacts(taskTitle(record.title), record.notes);
            case 'occurrences':
                return formatFacts(occurrenceTitle(record), formatDate(record.date), record.note);
            case 'measurements':
                return formatFacts(reading.name(record), reading.value(record));
            case 'training-sessions':
                return formatFacts(sessionTitle(record), sessionDetail(record), record.note);
            case 'walk-tests':
                return formatFacts(walkTestWords(record), formatDate(record.date), record.note);
            case 'assignments':
            case 'answers':
                return questionnaireOf(record).title;
            default:
                return undefined;
        }
    };
}
