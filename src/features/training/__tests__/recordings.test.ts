import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { startWithStrap, wait, ZONE } from './gym';

const folder = process.env.REFERENCE_DATA && join(process.env.REFERENCE_DATA, 'heart-rate/traces');
const files = folder
    ? readdirSync(folder).filter((name) => name.endsWith('.csv'))
    : ['a recording'];

(folder ? test : test.skip).each(files)('%s replays to its own figures', async (file) => {
    const rows = parse(readFileSync(join(folder, file), 'utf8'), {
        header: true,
        dynamicTyping: true,
    }).data;
    const readings = rows.filter(({ bpm }) => typeof bpm === 'number');

    const gym = await startWithStrap();
    let second = 0;
    for (const { t, bpm } of readings) {
        if (t > second) await wait(t - second);
        // After a long dropout, the patient taps "Try again".
        if (gym.session().status === 'stranded') await gym.send({ type: 'connect' });
        await gym.beat(bpm);
        second = t + 1;
    }

    const rates = readings.map(({ bpm }) => bpm).filter((bpm) => bpm >= 30 && bpm <= 220);
    const inZone = rates.filter((bpm) => bpm >= ZONE.low && bpm <= ZONE.high).length;
    expect(await gym.finish()).toMatchObject({
        maxBpm: Math.max(...rates),
        avgBpm: Math.round(rates.reduce((sum, bpm) => sum + bpm) / rates.length),
        secondsInZone: inZone,
        timeInZonePct: Math.round((100 * inZone) / rates.length),
    });
});
