import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { detectInSession } from 'domain/safety/training';
import { findEpisodes } from 'domain/training/episodes';

import { startWithStrap, wait, ZONE } from './gym';

const folder = process.env.REFERENCE_DATA && join(process.env.REFERENCE_DATA, 'heart-rate');
const withData = folder ? test : test.skip;
const traces = folder
    ? readdirSync(join(folder, 'traces')).filter((name) => name.endsWith('.csv'))
    : ['a recording'];

const GENTLE_ZONE = { low: 75, high: 105 };

/** `stopAt` is the second of the recording by whose end the patient was first told to stop. */
async function replay(file, zone) {
    const rows = parse(readFileSync(join(folder, file), 'utf8'), {
        header: true,
        dynamicTyping: true,
    }).data;
    const readings = rows.filter(({ bpm }) => typeof bpm === 'number');

    const gym = await startWithStrap({ zone });
    let second = 0;
    let stopAt;
    for (const { t, bpm } of readings) {
        if (t > second) await wait(t - second);
        // After a long dropout, the patient taps "Try again".
        if (gym.session().status === 'stranded') await gym.send({ type: 'connect' });
        await gym.beat(bpm);
        second = t + 1;
        if (gym.workoutRuntime.signals.includes('stop')) stopAt ??= second;
    }
    return { readings, stopAt, saved: await gym.finish() };
}

withData.each(traces)('%s replays to its own figures', async (file) => {
    const { readings, saved } = await replay(`traces/${file}`, ZONE);
    const rates = readings.map(({ bpm }) => bpm).filter((bpm) => bpm >= 30 && bpm <= 220);
    const inZone = rates.filter((bpm) => bpm >= ZONE.low && bpm <= ZONE.high).length;
    expect(saved).toMatchObject({
        maxBpm: Math.max(...rates),
        avgBpm: Math.round(rates.reduce((sum, bpm) => sum + bpm) / rates.length),
        secondsInZone: inZone,
        timeInZonePct: Math.round((100 * inZone) / rates.length),
    });
});

// The flutter is annotated from 400 s. In the heart block the rate first falls at 92 s.
withData.each([
    ['flutter-sudden-afdb08378', 400, 'fast', 'warning'],
    ['heart-block-mitdb231', 92, 'slow', 'urgent'],
])('%s is cued within 75 s, and is one alert', async (name, onset, episode, severity) => {
    const { readings, stopAt, saved } = await replay(`rhythms/${name}.csv`, GENTLE_ZONE);
    expect(stopAt - onset).toBeGreaterThan(0);
    expect(stopAt - onset).toBeLessThanOrEqual(75);
    expect(detectInSession(saved)).toMatchObject([{ severity, finding: { episode } }]);
    expect(saved.episodes).toEqual(findEpisodes(readings, GENTLE_ZONE));
});

withData.each([
    'rhythms/stress-test-stdb308',
    'traces/walk-easy',
    'traces/strength-light',
    'traces/cycle-dropouts',
])('%s gives no episode', async (name) => {
    const { stopAt, saved } = await replay(`${name}.csv`, GENTLE_ZONE);
    expect([stopAt, saved.episodes]).toEqual([undefined, []]);
});
