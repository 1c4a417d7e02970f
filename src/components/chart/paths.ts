import type { ChartPoint } from './chartData';

const short = (pixels: number): number => Math.round(pixels * 10) / 10;

const at = ({ x, y }: ChartPoint): string => `${short(x)} ${short(y)}`;

export function polyline(points: ChartPoint[]): string {
    return `M${points.map(at).join('L')}`;
}

export function rectangle(corner: ChartPoint, opposite: ChartPoint): string {
    return `M${at(corner)}H${short(opposite.x)}V${short(opposite.y)}H${short(corner.x)}Z`;
}

export function disc({ x, y }: ChartPoint, radius: number): string {
    const half = (across: number): string => `a${radius} ${radius} 0 1 0 ${across} 0`;
    return `M${at({ x: x - radius, y })}${half(2 * radius)}${half(-2 * radius)}Z`;
}

export function square({ x, y }: ChartPoint, radius: number): string {
    return rectangle({ x: x - radius, y: y - radius }, { x: x + radius, y: y + radius });
}
