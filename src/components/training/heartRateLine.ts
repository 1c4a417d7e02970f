import { SECONDS_PER_STORED_SAMPLE, type SessionFields } from 'domain/training/records';
import type { Sample } from 'domain/training/samples';
import type { ChartData, ChartLine } from 'src/components/chart/chartData';

/** Takes thinned samples. The line breaks wherever one is missing. */
export function heartRateLine(samples: Sample[]): ChartLine {
    return {
        points: samples.map(({ t, bpm }) => ({ x: t, y: bpm })),
        maxGap: SECONDS_PER_STORED_SAMPLE,
        continuous: true,
    };
}

/** The zone as a band, or the rate at which to stop as a dashed line. */
export function limitMarks({
    zone,
    stopBpm,
}: Pick<SessionFields, 'zone' | 'stopBpm'>): Pick<ChartData, 'band' | 'target'> {
    return stopBpm ? { target: stopBpm } : { band: zone ?? undefined };
}
