import { openSqlite } from 'test/support/store';

import { openStore } from '../store';

it('writes only the newest of the values that came while the disk was busy', async () => {
    const sqlite = openSqlite();
    const { values } = await openStore(sqlite, { id: 'patient', role: 'patient' }, Date.now);
    const run = jest.spyOn(sqlite, 'run');

    await Promise.all(['Y', 'Ye', null, 'Yes'].map((typed) => values.set('draft', typed)));
    expect(run).toHaveBeenCalledTimes(1);
    expect(await values.get('draft')).toBe('Yes');

    run.mockRejectedValueOnce(new Error('database or disk is full'));
    const outcomes = await Promise.allSettled(
        ['N', 'No'].map((typed) => values.set('draft', typed)),
    );
    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(await values.get('draft')).toBe('No');
});
