import { COMMA, WEIGHT } from './quantities';
import { type Phrase, phrase, type Term } from './terms';
import { SOME_TIME } from './timePhrases';

/** Only these make up a reason. Free text could hide an instruction: "for pain, double if bad". */
const CONDITION_WORDS = [
    'high|low|mild|moderate|severe|acute|chronic|muscle|joint|back|nerve|leg|ankle|your|the',
    'chest|pains?|tightness|angina|heart|failure|rate|rhythm|attack|stent|blood|pressure|bp|clots?',
    'hypertension|htn|cholesterol|hyperlipida?emia|cad|acs|chf|af|afib|atrial|fibrillation',
    'thinner|antiplatelet|anticoagulant|post|mi|n?stemi|pci|ihd|lvsd|hfref|lipids|prophylaxis',
    'secondary|stroke|prevention|protection|stomach|gastroprotection|reflux|gerd|heartburn|acid',
    'indigestion|diabetes|sugar|thyroid|gout|infection|uti|fluid|water|retention|swelling|o?edema',
    'sleep|insomnia|anxiety|depression|mood|nausea|vomiting|sickness|constipation|diarrho?ea|cough',
    'fever|headaches?|migraine|dizziness|itching|allerg(?:y|ies)|asthma|copd|wheez(?:e|ing)|relief',
    'breathlessness|shortness of breath|sob|spasms?|cramps|palpitations|inflammation|arthritis',
    'el|la|del?|dolor|toracico|pecho|cabeza|fiebre|tension|arterial|colesterol|corazon|estomago',
    'azucar|insomnio|dormir|ansiedad|nauseas|estrenimiento|tos|disnea|ahogo|infeccion',
    '(?:brust|kopf)?schmerz(?:en)?|pectoris|brustenge|atemnot|luftnot|fieber|ubelkeit|husten',
    'blut(?:hoch)?druck|cholesterin|herz|magen(?:schutz)?|verstopfung|schlafstorungen|das|den',
].join('|');

const CONDITION_WORD = `(?:${CONDITION_WORDS})(?![a-z])`;
const CONDITION = `(${CONDITION_WORD}(?:(?: (?:or|and|o|y|oder|und) |[ /])${CONDITION_WORD}){0,5})`;

const WHEN_NEEDED =
    '(?:prn|(?:only )?(?:as|when|if) (?:needed|required|necessary)|si (?:lo )?(?:precisa|necesita)|si es necesario|a demanda|(?:bei|nach) bedarf|b\\. ?bed(?:arf)?)';

const IN_CASE_OF = '(?:if(?: you (?:have|get))?|in case of|si(?: tiene)?|en caso de|bei)';

/** Only before one of these does "if" mean when needed. "Bei Bluthochdruck" is a daily tablet's reason. */
const SYMPTOM =
    '((?:chest )?pain|angina|fever|nauseas?|dolor(?: toracico| de pecho)?|fiebre|(?:brust|kopf)?schmerz(?:en)?|brustenge|atemnot|luftnot|fieber|ubelkeit)';

/** The end of `typed`, which has the reason with its capitals and accents. */
function reason([words = '']: (string | undefined)[], typed: string): Term {
    return { kind: 'reason', typed: typed.slice(-words.length) };
}

/** How to take it. These are kept, in the words that were typed. */
const NOTES = [
    `${SOME_TIME}(?:with or (?:just )?after|with or without|with|after|before) (?:food|a meal)|on an empty stomach`,
    '(?:gp|doctor|clinic) to (?:up-?)?titrate(?: as tolerated)?|(?<=daily |day |night |morning )as directed',
    'with (?:a (?:full )?glass of |plenty of )?water|swallow(?:ed)? whole|do not (?:crush|chew)(?: or (?:crush|chew))?',
    'do not stop(?: taking(?: (?:it|this medicine))?)?(?: unless (?:your doctor tells you to(?: stop)?|advised)| without (?:medical|cardiology) advice)?',
    'avoid (?:grapefruit(?: juice)?|alcohol)|rinse (?:your )?mouth after use|shake well|at the same time(?= e(?:ach|very) day)',
    'chew(?:ed)?(?: and swallow)?|(?:dissolved?|dispersed?|mixed)(?: (?:in|with) water)?|in water',
    'under (?:the |your )?(?:tongue|skin)|into the (?:skin|lungs)|sublingual(?:ly)?|s/?l|subcutaneous(?:ly)?|sub-?(?:cut|q)|s/?c|sq',
    'inhaled|by inhalation|topically|transdermal(?:ly)?|(?:in|into|to) (?:each|both|(?:the )?(?:left|right|affected)) (?:eye|ear|nostril|area)s?',
    'con (?:comida|alimentos|agua)|en ayunas|(?:debajo de|bajo) la lengua|(?:por )?(?:via )?(?:sublingual|subcutanea)',
    '(?:zum|(?:vor|nach|mit) dem) essen|nuchtern|unzerkaut|mit wasser|unter die zunge|subkutan',
];

/** Words that change nothing, whatever else is said. */
const FILLERS = [
    'take|give|use|inhale|inject|apply|place|instill?|insert|spray|(?:to be )?(?:taken|used)|sig|directions|dose',
    'by mouth|by oral route|oral(?:ly)?|po|from today',
    '(?:qty|quantity|disp(?:ense)?|refills?):? #?\\d+(?: (?:tablet|capsule)s?)?|\\d+ refills?',
    'new(?:ly started)?|unchanged|no change|as before|started (?:in hospital|this admission)|nuevo|neu',
    `\\((?:dose )?(?:increased|reduced|decreased)(?: from ${WEIGHT})?\\)|dose (?:increased|reduced)$`,
    'tomar|tome|tomara|aplicar|inyectar|(?:por )?via oral|vo',
    '(?:ein)?nehmen(?: sie)?|je(?:weils)?',
    COMMA,
    '[;:.()|"“”-]',
];

export const OTHER_PHRASES: Phrase[] = [
    phrase(WHEN_NEEDED, [{ kind: 'asNeeded' }]),
    ...[`${WHEN_NEEDED} ${CONDITION}`, `${IN_CASE_OF} ${SYMPTOM}`].map((wording) =>
        phrase(wording, (...match) => [{ kind: 'asNeeded' }, reason(...match)]),
    ),
    phrase(`(?:for|para|por|gegen|fur|wegen) ${CONDITION}`, (...match) => [reason(...match)]),
    phrase(
        `to (?:help )?(?:prevent|lower|reduce|protect|treat|control|relieve|thin) ${CONDITION}`,
        (_, typed) => [{ kind: 'reason', typed }],
    ),
    // "1 at night - cholesterol", "1 daily (blood pressure)"
    phrase(`(?<=- |\\()${CONDITION}(?=[).]*$)`, (...match) => [reason(...match)]),
    phrase(NOTES, (_, typed) => [{ kind: 'note', typed }]),
    phrase('and|y|und|[&+]', [{ kind: 'and' }]),
    phrase(FILLERS, []),
];
