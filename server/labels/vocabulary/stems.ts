import type { Stem } from 'domain/labels/vocabulary';

import { withWiderClasses } from '../rules/classes';

function stems(isEnough: boolean, classByEnding: Record<string, string>): Stem[] {
    return Object.entries(classByEnding).map(([ending, name]) => ({
        ending,
        classes: withWiderClasses([name]),
        isEnough,
    }));
}

/** Each ending is spelled as `levelled` leaves it: -dipine and -dipino are both `dipin`. */
export const STEMS = [
    ...stems(true, {
        pril: 'ace-inhibitor',
        prilat: 'ace-inhibitor',
        sartan: 'arb',
        tiacid: 'thiazide',
        afil: 'pde5-inhibitor',
        coxib: 'heart-risk-nsaid',
        oxicam: 'nsaid',
        profen: 'nsaid',
        gliflocin: 'sglt2-inhibitor',
        gliptin: 'gliptin',
    }),
    // "Sinvastatin" is a statin, but simvastatin has warnings that the other statins lack.
    ...stems(false, {
        vastatin: 'statin',
        olol: 'beta-blocker',
        dipin: 'dihydropyridine',
        fenac: 'nsaid',
        xaban: 'direct-anticoagulant',
        gatran: 'direct-anticoagulant',
        parin: 'heparins',
        grel: 'p2y12-inhibitor',
        grelor: 'p2y12-inhibitor',
        floxacin: 'quinolone',
        tromicin: 'macrolide',
        cilin: 'penicillin',
        acepam: 'benzodiazepine',
    }),
];
