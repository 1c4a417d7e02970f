import { avoid, caution, type Rule } from './rule';

export const brainRules: Rule[] = [
    avoid(
        ['opioid'],
        ['benzodiazepine'],
        'Together they can cause deep sleepiness and can stop your breathing.',
    ),
    avoid(
        ['ssri', 'snri'],
        ['ssri', 'snri', "St John's wort"],
        'Together they can cause a dangerous serotonin reaction, with agitation, fever and twitching.',
    ),
    caution(
        ['serotonergic'],
        ['serotonergic'],
        'Both raise serotonin. Get help for agitation, sweating, fever or twitching.',
    ),
    caution(
        ['opioid', 'sedative'],
        ['opioid', 'sedative'],
        'Together they add to drowsiness and the risk of falls, and can slow your breathing.',
    ),
    caution(
        ['bupropion'],
        ['tramadol', 'tricyclic', 'ssri', 'snri'],
        'Together they make side effects, including seizures, more likely.',
    ),
    caution(
        ['varenicline'],
        ['nicotine'],
        'Together they cause more nausea, headache and dizziness.',
    ),
];
