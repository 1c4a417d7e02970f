import { SECONDS_PER_STORED_SAMPLE } from 'domain/training/records';
import type { Sample } from 'domain/training/samples';
import type { ChartLine } from 'src/components/chart/chartData';

/** Takes thinned samples. The line breaks wherever one is missing. */
export function heartRateLine(samples: Sample[]): ChartLine {
    return {
        points: samples.map(({ t, bpm }) => ({ x: t, y: bpm })),
        maxGap: SECONDS_PER_STORED_SAMPLE,
    };
}
