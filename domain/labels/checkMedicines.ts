import type { Dosing } from 'domain/medicines/regimen';

import { dailyAmount } from './dailyAmount';
import {
    type DescribedMedicine,
    howUnderstood,
    identifyMedicine,
    type LabelSource,
    readMedicine,
    type Understood,
} from './identify';
import {
    bySeriousness,
    type CheckableLabel,
    type Finding,
    findingFor,
    warningsBetween,
} from './interactions';
import type { LabelWarning } from './label';
import { spareStrengths } from './names/unexplained';
import { ownWarnings } from './ownWarnings';
import { type OwnWarning, subjectsOf } from './vocabulary';
import { distinct } from './words';

/** An id and a name are enough. `medicinesToCheck` adds what the dose and time rules go by. */
export interface NamedMedicine extends DescribedMedicine {
    id: string;
    /** Today's, and those still to come. */
    dosings?: Dosing[];
    /** From now to its first dose, if that is still ahead. */
    startsInHours?: number;
    /** From now to its last dose, if it has one. Negative when that is past. */
    endsInHours?: number;
    /** Stopped or finished. It gets no check, and counts only for rules that need a gap. */
    isOver?: true;
}

export interface Clash extends Finding {
    other: Pick<NamedMedicine, 'id' | 'name' | 'isOver'>;
}

export interface MedicineCheck {
    name: string;
    understood: Understood;
    /** The titles of what it was checked as. Empty unless the whole name was understood. */
    checkedAs: string[];
    /** The same for a name that was understood in part. */
    partlyCheckedAs: string[];
    /** What was not understood, as it was typed. */
    unknownWords: string[];
    /** The titles of all that its name can mean, when that is more than one thing. */
    couldBe: string[];
    /** The names of the other medicines that were not wholly understood. */
    notCheckedWith: string[];
    /** About this medicine by itself; the worst come first. */
    warnings: OwnWarning[];
    /** One for each other medicine that it interacts with; the worst come first. */
    clashes: Clash[];
}

interface Checked extends NamedMedicine {
    found: CheckableLabel[];
    check: MedicineCheck;
}

/** Whether two medicines have the same ingredients. Gives nothing if either is unknown. */
export function haveSameIngredients(
    one: DescribedMedicine,
    other: DescribedMedicine,
    source: LabelSource,
): boolean | undefined {
    const [ours, theirs] = [one, other].map((medicine) =>
        identifyMedicine(medicine, source).ingredients.sort().join(),
    );
    return ours && theirs ? ours === theirs : undefined;
}

function checkAlone(medicine: NamedMedicine, source: LabelSource): Checked {
    const reading = readMedicine(medicine, source);
    const { found, couldBe } = reading;
    const { dosings = [] } = medicine;
    const unknownWords = distinct([
        ...reading.unknownWords,
        ...dosings.flatMap(({ strength }) => spareStrengths(strength, found)),
    ]);
    const understood = howUnderstood({ found, unknownWords, couldBe });
    const titles = found.map(({ title }) => title);
    const check: MedicineCheck = {
        name: medicine.name,
        understood,
        checkedAs: understood === 'whole' ? titles : [],
        partlyCheckedAs: understood === 'part' ? titles : [],
        unknownWords,
        couldBe,
        notCheckedWith: [],
        warnings: ownWarnings(found.flatMap(subjectsOf), dosings, source.ownRules),
        clashes: [],
    };
    return { ...medicine, found, check };
}

/** An amount is within its limit only when all of it is known, and no other entry adds to it. */
function atItsDose(warning: LabelWarning, pair: Checked[], all: Checked[]): LabelWarning {
    if (!warning.limit) return warning;
    const { ingredient, mostMg, over, within } = warning.limit;
    const holders = all.filter(
        ({ found, isOver }) => !isOver && found.some((one) => one.ingredients.includes(ingredient)),
    );
    const amounts = holders
        .filter((holder) => pair.includes(holder))
        .map((holder) => dailyAmount(ingredient, holder));
    if (amounts.some(({ mg }) => mg > mostMg)) return { ...warning, ...over };
    return holders.length === 1 && amounts[0]?.isAll ? { ...warning, ...within } : warning;
}

/** From the last dose of one to the next of the other. Negative while they overlap. */
function hoursApart(one: Checked, other: Checked): number {
    const after = ({ endsInHours = Infinity }: Checked, { startsInHours = 0 }: Checked): number =>
        startsInHours - endsInHours;
    return Math.max(after(one, other), after(other, one));
}

function worstBetween(one: Checked, other: Checked, all: Checked[]): Finding | undefined {
    let worst: Finding | undefined;
    for (const ours of one.found) {
        for (const theirs of other.found) {
            const warnings = warningsBetween(ours, theirs);
            const gap = warnings.find(({ gapHours }) => gapHours)?.gapHours;
            const areApart = gap ? hoursApart(one, other) >= gap : (one.isOver ?? other.isOver);
            if (areApart) continue;
            const dosed = warnings.map((warning) => atItsDose(warning, [one, other], all));
            const finding = findingFor(ours, theirs, dosed);
            if (finding && (!worst || bySeriousness(finding, worst) < 0)) worst = finding;
        }
    }
    // The known part of a medicine is enough to warn, but never to reassure.
    const areKnown = one.check.understood === 'whole' && other.check.understood === 'whole';
    return worst?.level !== 'expected' || areKnown ? worst : undefined;
}

function note({ check }: Checked, other: Checked, finding: Finding | undefined): void {
    const { id, name, isOver } = other;
    if (finding) check.clashes.push({ ...finding, other: { id, name, isOver } });
    if (other.check.understood !== 'whole' && !isOver) check.notCheckedWith.push(name);
}

/** Checks medicines that are taken together, and gives each one's result by its id. */
export function checkMedicines(
    medicines: NamedMedicine[],
    source: LabelSource,
): Map<string, MedicineCheck> {
    // By name, so that the same one of several equal clashes always comes first.
    const all = [...medicines]
        .sort((one, other) => one.name.localeCompare(other.name))
        .map((medicine) => checkAlone(medicine, source));
    for (const [at, one] of all.entries()) {
        for (const other of all.slice(at + 1)) {
            const finding = worstBetween(one, other, all);
            note(one, other, finding);
            note(other, one, finding);
        }
        one.check.clashes.sort(bySeriousness);
    }
    return new Map(all.filter(({ isOver }) => !isOver).map(({ id, check }) => [id, check]));
}
