export interface ChartPoint {
    x: number;
    y: number;
}

export interface ChartLine {
    /** In order of `x`. */
    points: ChartPoint[];
    /** The line breaks between points that lie further apart than this. */
    maxGap?: number;
    /** A recording, not separate readings: only a point that stands alone is marked. */
    continuous?: boolean;
}

export interface ChartLabel {
    x: number;
    text: string;
}

/** What a chart shows, in the data's own units. */
export interface ChartData {
    /** The ends of the horizontal axis. */
    span: { from: number; to: number };
    /** One or two. The second differs in weight and marks, as well as in colour. */
    lines?: ChartLine[];
    /** Each is one unit of `x` wide, and rises from zero. */
    bars?: ChartPoint[];
    /** A shaded range of `y`, such as a training zone. */
    band?: { low: number; high: number };
    /** Shaded stretches of `x`, such as episodes of a fast heart rate. */
    highlights?: { from: number; to: number }[];
    /** A dashed level, such as the planned minutes. */
    target?: number;
    /** Dashed uprights at these values of `x`. */
    dividers?: number[];
    /** Under the axis. One that would run into its neighbour is left out. */
    labels?: ChartLabel[];
    /** The least range of `y` to show, so that a small wobble does not look like a cliff. */
    minSpread?: number;
}
