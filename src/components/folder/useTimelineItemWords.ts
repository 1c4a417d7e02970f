import { useTranslation } from 'react-i18next';

import { isDrug, statusAt } from 'domain/agenda/status';
import type { TimelineItem } from 'domain/folder/timeline';
import type { Medicine } from 'domain/medicines/records';
import { questionnaireOf } from 'domain/questionnaires/catalogue';
import { outcomeOf } from 'domain/questionnaires/outcome';
import { indexOf } from 'domain/records/registry';
import { sessionConcerns } from 'domain/safety/training';
import { dosesPath, occurrencePath } from 'src/features/agenda/paths';
import {
    departureWords,
    occurrenceTitle,
    repeatWords,
    statusLabel,
} from 'src/features/agenda/words';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { readingPath } from 'src/features/measurements/readingPath';
import { useReadingWords } from 'src/features/measurements/useReadingWords';
import { changeWords, deletedWords, reasonWords } from 'src/features/medicines/changeWords';
import type { Path } from 'src/features/navigation/path';
import { taskTitle } from 'src/features/training/planWords';
import { walkTestWords } from 'src/features/training/progressWords';
import { concernWords, sessionDetail, sessionTitle } from 'src/features/training/sessionWords';
import { formatFacts, formatList } from 'src/locales/format';

import { STATUS_LOOKS } from '../agenda/looks';
import { KIND_ICONS } from '../measurements/kindIcons';
import type { IconName, Tone } from '../ui';

interface TimelineItemWords {
    icon: IconName;
    tone?: Tone;
    title: string;
    /** Follows the time. */
    fact?: string | null;
    /** On a line of its own, such as somebody's own words. */
    text?: string | null;
    path?: Path;
}

function outcomeWords({
    record,
    alongWith,
}: TimelineItem & { type: 'occurrences' }): TimelineItemWords {
    const status = statusAt(record, new Date(record.dueAt));
    return {
        ...STATUS_LOOKS[status],
        title: formatList([record, ...alongWith].map(occurrenceTitle).sort()),
        fact: statusLabel(status, isDrug(record)),
        text: formatFacts(...[record, ...alongWith].map(departureWords), record.note),
        path: alongWith.length ? dosesPath([record, ...alongWith]) : occurrencePath(record),
    };
}

export function useTimelineItemWords(
    medicines: Medicine[],
): (one: TimelineItem) => TimelineItemWords {
    const { t } = useTranslation(['folder', 'allergies', 'questionnaires']);
    const nameOf = useAuthorName();
    const readings = useReadingWords();

    const ofMedicine = (medicineId: string, fact: string, text?: string): TimelineItemWords => ({
        icon: 'medkit-outline',
        title: medicines.find(({ id }) => id === medicineId)?.name ?? t('line.medicine'),
        fact,
        text,
        path: `/medicines/${medicineId}`,
    });

    return (item) => {
        const { type, record } = item;
        const by = (what: string, author = record.createdBy): string =>
            t('line.by', { what, name: nameOf(author) });

        switch (type) {
            case 'occurrences':
                return outcomeWords(item);
            case 'measurements':
                return {
                    icon: KIND_ICONS[record.kind],
                    title: readings.name(record),
                    fact: readings.value(record),
                    text: record.kind === 'diet' ? record.values.note : null,
                    path: readingPath(record),
                };
            case 'tasks':
                return {
                    icon: 'calendar-outline',
                    title: taskTitle(record.title),
                    fact: by(t('line.task')),
                    text: repeatWords(record),
                    path: record.sourceId ? '/training' : `/tasks/${record.id}/edit`,
                };
            case 'regimens': {
                const change = changeWords(record, nameOf(record.createdBy));
                const words = ofMedicine(record.medicineId, change, reasonWords(record));
                return record.deletedName
                    ? {
                          ...words,
                          title: record.deletedName,
                          text: formatFacts(words.text, deletedWords(record.regimen)),
                          path: `/medicines/${record.medicineId}`,
                      }
                    : words;
            }
            case 'recommendations':
                return ofMedicine(record.medicineId, by(t('line.recommendation')), record.text);
            case 'supplies':
                return ofMedicine(record.id, by(t('line.supply')));
            case 'medicine-photos':
                return ofMedicine(record.id, by(t('line.photo')));
            case 'medicine-reviews':
                return {
                    icon: 'checkmark-done-outline',
                    title: t('line.medicineReview'),
                    fact: by(t('line.reviewed')),
                    path: '/treatment',
                };
            case 'allergies':
                return {
                    icon: 'warning-outline',
                    title: record.substance
                        ? formatFacts(t(`allergies:kind.${record.kind}`), record.substance)
                        : t('allergies:noneKnown'),
                    fact: by(t('line.recorded')),
                    text: record.reaction,
                    path: '/medicines/allergies',
                };
            case 'training-sessions':
                return {
                    icon: 'walk-outline',
                    title: sessionTitle(record),
                    fact: sessionDetail(record),
                    text: formatFacts(...sessionConcerns(record).map(concernWords)),
                    path: `/training/sessions/${record.id}`,
                };
            case 'training-plans':
                return {
                    icon: 'walk-outline',
                    title: t('line.trainingPlan'),
                    fact: by(t('line.planSet'), record.updatedBy),
                    path: '/training',
                };
            case 'walk-tests':
                return {
                    icon: 'footsteps-outline',
                    title: walkTestWords(record),
                    fact: by(t('line.recorded')),
                    text: record.note,
                    path: '/training',
                };
            case 'assignments':
                return {
                    icon: 'clipboard-outline',
                    title: questionnaireOf(record).title,
                    fact: by(t('line.assignment')),
                    path: `/questionnaires/${record.id}`,
                };
            case 'answers': {
                const { title, score } = outcomeOf(record);
                const fact = score ? t('questionnaires:score', { ...score }) : t('line.answered');
                return {
                    icon: 'clipboard-outline',
                    title,
                    fact,
                    path: `/questionnaires/${record.id}`,
                };
            }
            case 'messages':
                return {
                    icon: 'chatbubble-outline',
                    title: t('line.message', { name: nameOf(record.senderId) }),
                    text: record.body,
                    path: `/threads/${indexOf(item).groupKey}`,
                };
            case 'care-links':
                return {
                    icon: 'people-outline',
                    title: record.professionalName,
                    fact: t(`line.link.${record.status}`),
                };
            case 'profiles':
                return { icon: 'folder-open-outline', title: t('line.profile') };
        }
    };
}
