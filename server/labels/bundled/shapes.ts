import type { Form } from '../forms';

export const PILL_COLORS = {
    blue: '#9CC3F0',
    brown: '#CDA07C',
    green: '#A9D8B0',
    orange: '#F7BE8A',
    pink: '#F5BFCB',
    purple: '#C9B0E3',
    red: '#E58F87',
    turquoise: '#8FD9D4',
    white: '#FAFAF7',
    yellow: '#F6E08A',
};

/** SVG paths around the origin, within 200 by 120. */
export const PILL_SHAPES = {
    capsule: 'M-54-34H54a34 34 0 0 1 0 68H-54a34 34 0 0 1 0-68Z',
    diamond: 'M-76-12-14-50q14-8 28 0L76-12q14 12 0 24L14 50q-14 8-28 0L-76 12q-14-12 0-24Z',
    hexagon: 'M-84 0-48-44H48L84 0 48 44H-48Z',
    oval: 'M-84 0C-84-60 84-60 84 0S-84 60-84 0Z',
    round: 'M-56 0a56 56 0 1 0 112 0a56 56 0 1 0-112 0Z',
    tear: 'M82 0C82-20 20-48-22-48a48 48 0 0 0 0 96C20 48 82 20 82 0Z',
    triangle: 'M-14-58q14-14 28 0L62 24q8 22-16 24H-46q-24-2-16-24Z',
};

const BOTTLE =
    'M-16-58h32v18h-32ZM-12-40h24v8q22 6 22 26V50q0 8-8 8h-52q-8 0-8-8V-6q0-20 22-26ZM-34 4h68M-34 38h68';
const TUBE = 'M-84-32 48-20l12 10v20L48 20-84 32ZM60-14h24v28H60ZM-72-31v62';

/** What is drawn where no particular pill is on record. */
export const FORM_SHAPES: Record<Form, string> = {
    tablet: `${PILL_SHAPES.round}M0-40V40`,
    capsule: `${PILL_SHAPES.capsule}M0-34V34`,
    injection: 'M-78-15H52v30H-78ZM52-9h16V9H52ZM68 0h26M-92-9h14V9h-14ZM-14-6h46V6h-46Z',
    spray: 'M-13-58h26v26h-26ZM-24-32h48V50q0 8-8 8h-32q-8 0-8-8ZM24-48l26-10M24-45h30M24-42l26 10',
    inhaler: 'M-28-60H4v18h-32ZM-36-42h48V18h38V56H-20q-16 0-16-16Z',
    patch: 'M-36-52h72q16 0 16 16v72q0 16-16 16h-72q-16 0-16-16v-72q0-16 16-16ZM-30-30h60v60h-60Z',
    cream: TUBE,
    gel: TUBE,
    drops: BOTTLE,
    gum: 'M-42-34h84q10 0 10 10v48q0 10-10 10h-84q-10 0-10-10v-48q0-10 10-10Z',
    lozenge: PILL_SHAPES.oval,
    suppository: 'M-64-18 14-24Q56-22 70 0 56 22 14 24L-64 18Z',
    liquid: BOTTLE,
    powder: 'M-42-56h84V56h-84ZM-42-42h84M-42 42h84',
};
