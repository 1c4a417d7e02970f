import { type ColorName, darkColors, lightColors, tones } from '../colors';

function luminance(hex: string) {
    const [red, green, blue] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair: [string, string]) {
    const levels = pair.map((hex) => luminance(hex) + 0.05);
    return Math.max(...levels) / Math.min(...levels);
}

type Pair = [ColorName, ColorName];

const GROUNDS = ['page', 'card', 'row'] as const;
const INKS = ['ink', 'body', 'muted', 'brand', 'link', 'success', 'warning', 'danger'] as const;

const TEXT: Pair[] = [
    ...INKS.flatMap((ink) => [...GROUNDS, 'corner' as const].map((ground): Pair => [ink, ground])),
    ...Object.values(tones).map(({ ink, fill }): Pair => [ink, fill]),
    ['muted', 'linkTint'],
    ['onInk', 'ink'],
    ['onInk', 'body'],
    ['onInk', 'brand'],
    ['onZoneBelow', 'zoneBelow'],
    ['onZoneIn', 'zoneIn'],
    ['onZoneAbove', 'zoneAbove'],
];

describe.each([
    ['light', lightColors],
    ['dark', darkColors],
])('in the %s', (_, colors) => {
    const below = (least: number, pairs: Pair[]) =>
        pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < least);

    test('text has a contrast of 4.5 on whatever it is written on', () => {
        expect(below(4.5, TEXT)).toEqual([]);
    });

    test('a control’s border has a contrast of 3', () => {
        expect(
            below(
                3,
                GROUNDS.map((ground) => ['border', ground]),
            ),
        ).toEqual([]);
    });
});
