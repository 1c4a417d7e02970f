import type { Colors } from 'designs/colors';

import type { ChartLayer } from './layOutChart';

interface Paint {
    fill: string;
    stroke?: string;
    strokeWidth?: number;
    strokeDasharray?: string;
}

export function chartPaints(colors: Colors): Record<ChartLayer, Paint> {
    return {
        band: { fill: colors.successTint },
        highlights: { fill: colors.warningTint, stroke: colors.warning, strokeWidth: 1 },
        grid: { fill: 'none', stroke: colors.line, strokeWidth: 0.75 },
        bars: { fill: colors.brand },
        guides: { fill: 'none', stroke: colors.border, strokeWidth: 1.25, strokeDasharray: '4 4' },
        secondLine: { fill: 'none', stroke: colors.link, strokeWidth: 1.25 },
        secondMarks: { fill: colors.card, stroke: colors.link, strokeWidth: 1.25 },
        line: { fill: 'none', stroke: colors.brand, strokeWidth: 2 },
        marks: { fill: colors.brand },
    };
}
