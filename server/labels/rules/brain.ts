import { avoid, caution, type Rule } from './rule';

export const brainRules: Rule[] = [
    avoid(
        ['opioid'],
        ['benzodiazepine'],
        'Together they can cause deep sleepiness and can stop your breathing.',
    ),
    avoid(
        ['maoi'],
        ['serotonergic', 'bupropion', 'maoi', 'triptan'],
        'Together, or within two weeks of each other, they can cause a fatal reaction, with fever, twitching and very high blood pressure.',
        { gapHours: 14 * 24 },
    ),
    avoid(
        ['naltrexone'],
        ['opioid'],
        'Naltrexone blocks the painkiller, and can bring on sudden withdrawal.',
    ),
    avoid(
        ['tizanidine', 'agomelatine', 'ramelteon'],
        ['cyp1a2-inhibitor'],
        'One makes the other build up many times over, which can cause deep sleepiness or very low blood pressure.',
    ),
    avoid(
        ['ssri', 'snri'],
        ['ssri', 'snri', "St John's wort"],
        'Together they can cause a dangerous serotonin reaction, with agitation, fever and twitching.',
    ),
    avoid(
        ['oxycodone'],
        ['strong-cyp3a-inhibitor'],
        'Oxycodone builds up in the body, and can slow or stop your breathing.',
    ),
    avoid(
        ['duloxetine'],
        ['cyp1a2-inhibitor'],
        'Duloxetine can build up to several times its usual level. Get help for agitation, fever or twitching.',
    ),
    caution(
        ['serotonergic'],
        ['serotonergic', 'triptan'],
        'Both raise serotonin. Get help for agitation, sweating, fever or twitching.',
    ),
    caution(
        ['ssri', 'snri'],
        ['opioid'],
        'Rarely, they cause a serotonin reaction together. Get help for agitation, sweating, fever or twitching.',
    ),
    caution(
        ['diazepam', 'oxycodone', 'zolpidem'],
        ['strong-cyp3a-inhibitor', 'moderate-cyp3a-inhibitor'],
        'The medicine that makes you drowsy can build up and last longer. Take care over falls and driving, and get help for slow breathing.',
    ),
    caution(
        ['diazepam'],
        ['cyp2c19-inhibitor', 'sertraline'],
        'Diazepam can last longer, and leave you drowsy the next day.',
    ),
    caution(
        ['opioid', 'sedative'],
        ['opioid', 'sedative'],
        'Together they add to drowsiness and the risk of falls, and can slow your breathing.',
    ),
    caution(
        ['bupropion'],
        ['tramadol', 'tricyclic', 'ssri', 'snri', 'antipsychotic', 'stimulant', 'xanthine'],
        'Together they make side effects, including seizures, more likely.',
    ),
    caution(
        ['codeine', 'tramadol'],
        ['cyp2d6-inhibitor'],
        'The painkiller may work less well. Ask for advice instead of taking more.',
    ),
    caution(
        ['varenicline'],
        ['nicotine', 'bupropion'],
        'Two aids to stopping smoking can cause more nausea, headache and dizziness than one.',
    ),
];
