import { planFields } from 'domain/training/planFields';
import { templateProgramme } from 'domain/training/programme';

import { planForm, planFormValues } from '../planForm';

const TODAY = '2027-01-07';
const blank = planFormValues(null, TODAY);
const refusedAt = (typed) =>
    planForm
        .safeParse({ ...blank, ...typed })
        .error?.issues.map(({ path }) => path.join('.'))
        .sort();

test('a new plan is the template, starting today', () => {
    const { programme } = planForm.parse(blank);
    expect(programme.startDate).toBe(TODAY);
    expect(programme.stages.map(({ phaseMinutes }) => phaseMinutes)).toEqual(
        templateProgramme(TODAY).stages.map(({ phaseMinutes }) => phaseMinutes),
    );
});

test('a plan with one fixed session opens as one, and is saved as it was', () => {
    const plan = planFields.parse({ zoneLow: 90, zoneHigh: 120, weekdays: [2, 4], time: '18:00' });
    const saved = planForm.parse(planFormValues(plan, TODAY));
    expect(saved).toMatchObject(plan);
    expect(saved.programme).toBeUndefined();
});

test('four bad fields give four messages', () => {
    const phaseMinutes = { warmUp: '', main: '500', coolDown: '2,5' };
    expect(
        refusedAt({ hasProgramme: false, zoneLow: '120', zoneHigh: '90', phaseMinutes }),
    ).toEqual(['phaseMinutes.coolDown', 'phaseMinutes.main', 'phaseMinutes.warmUp', 'zoneHigh']);
});

test('mistakes in the plan, its stages and its second activity are all found at once', () => {
    const [first, second] = blank.programme.stages;
    const stages = [
        { ...first, days: 'ten', zoneLow: '80' },
        { ...second, intervals: { count: '12', work: '30', rest: '1' } },
    ];
    expect(
        refusedAt({
            zoneHigh: '120',
            time: '',
            programme: { startDate: '', stages },
            hasSecondActivity: true,
            secondActivity: { ...blank.secondActivity, time: '' },
        }),
    ).toEqual(
        expect.arrayContaining([
            'programme.stages.0.days',
            'programme.stages.0.zoneHigh',
            'programme.stages.1.intervals.count',
            'programme.startDate',
            'secondActivity.time',
            'time',
            'zoneLow',
        ]),
    );
});

test('a part that is switched off is not checked, and guiding by effort needs its rate', () => {
    const hidden = { zoneLow: 'x', phaseMinutes: { warmUp: '', main: '', coolDown: '' } };
    expect(refusedAt({ ...hidden, byEffort: true })).toEqual(['stopBpm']);
    expect(planForm.parse({ ...blank, ...hidden, byEffort: true, stopBpm: ' 130 ' })).toMatchObject(
        {
            stopBpm: 130,
            zoneLow: null,
        },
    );
});
