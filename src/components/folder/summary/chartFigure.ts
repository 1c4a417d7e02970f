import { type Content, type Html, html } from 'src/components/print/html';
import { lightColors as colors } from 'designs/colors';
import type { ChartData } from 'src/components/chart/chartData';
import { chartPaints } from 'src/components/chart/chartPaints';
import { CHART_LAYERS, type ChartLayer, layOutChart } from 'src/components/chart/layOutChart';
import { disc, square } from 'src/components/chart/paths';
import type { KeyLine } from 'src/components/measurements/plotReadings';

const SIZE = { width: 680, height: 190, fontSize: 12 };
const PAINTS = chartPaints(colors);

function path(layer: ChartLayer, d: string): Content {
    const { fill, stroke = 'none', strokeWidth = 0, strokeDasharray = 'none' } = PAINTS[layer];
    const line = html`stroke="${stroke}" stroke-width="${strokeWidth}"`;
    return (
        d && html`<path d="${d}" fill="${fill}" ${line} stroke-dasharray="${strokeDasharray}" />`
    );
}

const CENTRE = { x: 12, y: 5 };
const STROKE = 'M0 5H24';
const BOX = 'M1 1H23V9H1Z';

const SIGNS = {
    marks: [path('line', STROKE), path('marks', disc(CENTRE, 3))],
    secondMarks: [path('secondLine', STROKE), path('secondMarks', square(CENTRE, 3))],
    band: [path('band', BOX), path('grid', BOX)],
};

function keyEntry({ sign, text }: KeyLine): Html {
    const drawing = sign && html`<svg width="24" height="10">${SIGNS[sign]}</svg>`;
    return html`<span>${drawing}${text}</span>`;
}

export function chartFigure(
    title: string,
    { data, key }: { data: ChartData; key: KeyLine[] },
): Html {
    const size = data.bars ? { ...SIZE, height: 130 } : SIZE;
    const { paths, texts } = layOutChart(data, size);
    const labels = texts.map(
        ({ x, y, anchor, text }) =>
            html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
    );
    return html`<figure>
        <h3>${title}</h3>
        <svg aria-hidden="true" viewBox="0 0 ${size.width} ${size.height}" stroke-linejoin="round">
            ${CHART_LAYERS.map((layer) => path(layer, paths[layer]))}
            <g font-size="${size.fontSize}" fill="${colors.muted}">${labels}</g>
        </svg>
        <figcaption>${key.map(keyEntry)}</figcaption>
    </figure>`;
}
