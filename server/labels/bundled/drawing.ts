import type { LabelFile } from './labelFile';
import { FORM_SHAPES, PILL_COLORS, PILL_SHAPES } from './shapes';

const LINE = 'stroke="#4D5256" stroke-width="2" stroke-linejoin="round" stroke-linecap="round"';
const CAPSULE_END = 'M0-34H54a34 34 0 0 1 0 68H0Z';
const SHADE = '#C5CCD2';
const UNKNOWN_COLOR = '#E1E6EA';

const outlined = (path: string, fill: string): string =>
    `<path d="${path}" fill="${fill}" ${LINE}/>`;

function pill({ shape, colors, imprint }: NonNullable<LabelFile['look']>): string[] {
    const [main = 'white', second = main] = colors;
    const room = shape === 'round' || shape === 'triangle' ? 124 : 180;
    const size = Math.min(24, Math.floor(room / imprint.length));
    return [
        `<path d="${PILL_SHAPES[shape]}" fill="${SHADE}" transform="translate(3 6)"/>`,
        outlined(PILL_SHAPES[shape], PILL_COLORS[main]),
        shape === 'capsule'
            ? `<path d="${CAPSULE_END}" fill="${PILL_COLORS[second]}" stroke="${SHADE}"/>`
            : '',
        outlined(PILL_SHAPES[shape], 'none'),
        `<text y="${Math.round(size / 3)}" font-size="${size}" font-family="Helvetica, Arial, sans-serif" font-weight="bold" text-anchor="middle" fill="#3A3D40">${imprint}</text>`,
    ];
}

/** An SVG of the pill on record, or a plain grey outline of the form where there is none. */
export function draw({ look, forms: [form] }: Pick<LabelFile, 'look' | 'forms'>): string {
    return [
        '<svg xmlns="http://www.w3.org/2000/svg" width="660" height="480" viewBox="-110 -80 220 160">',
        ...(look ? pill(look) : [outlined(FORM_SHAPES[form], UNKNOWN_COLOR)]),
        '</svg>',
    ].join('');
}
