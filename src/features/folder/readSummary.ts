import type { Profile } from 'domain/account/records';
import type { Task } from 'domain/agenda/task';
import type { AllergyList } from 'domain/allergies/allergies';
import { type DateRange, instantsOf } from 'domain/folder/dateRange';
import { type MedicineSummary, summariseMedicines } from 'domain/folder/summary';
import type { Measurement } from 'domain/measurements/records';
import type { Answers } from 'domain/questionnaires/records';
import type { TrainingPlan } from 'domain/training/planFields';
import type { TrainingSession, WalkTest } from 'domain/training/records';
import type { OpenFolder } from 'src/context/folder';

import { readOccurrences } from '../agenda/readOccurrences';
import { readAllergies } from '../allergies/readAllergies';
import { readMedicinePlans } from '../medicines/useMedicinePlans';
import { readPlan, readPlanTasks } from '../training/usePlan';

/** Everything in a printed summary. Lists are oldest first. */
export interface Summary {
    profile: Profile;
    range: DateRange;
    madeAt: Date;
    /** As they are known now, whatever the range. */
    allergies: AllergyList;
    medicines: MedicineSummary[];
    readings: Measurement[];
    sessions: TrainingSession[];
    trainingPlan: TrainingPlan | null;
    trainingTasks: Task[];
    /** Those from before the range too, since a result is read against the first. */
    walkTests: WalkTest[];
    answers: Answers[];
}

export async function readSummary(
    { profile, records, zone }: OpenFolder,
    range: DateRange,
    now: Date,
): Promise<Summary> {
    const period = instantsOf(range, zone);
    const plan = { medicines: await readMedicinePlans(records), tasks: [], zone };
    const [doses, readings, sessions, answers, allergies, trainingPlan, walkTests] =
        await Promise.all([
            readOccurrences(records, plan, range.first, range.last),
            records.list('measurements', period),
            records.list('training-sessions', period),
            records.list('answers', period),
            readAllergies(records),
            readPlan(records),
            records.list('walk-tests', { to: period.to }),
        ]);
    const medicines = summariseMedicines(plan.medicines, doses, period, now);
    return {
        profile,
        range,
        madeAt: now,
        allergies,
        medicines,
        readings,
        sessions,
        trainingPlan,
        trainingTasks: await readPlanTasks(records),
        walkTests,
        answers,
    };
}
