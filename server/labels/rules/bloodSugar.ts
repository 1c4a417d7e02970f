import { caution, expected, type Rule } from './rule';

export const bloodSugarRules: Rule[] = [
    caution(
        ['insulins', 'sulfonylurea'],
        ['diabetes-medicine'],
        'Together they make low blood sugar more likely. Test more often after any change, and around exercise.',
    ),
    caution(
        ['insulins', 'sulfonylurea'],
        ['beta-blocker'],
        'A beta-blocker can hide the shaking and racing pulse that warn of low blood sugar. Sweating still shows.',
    ),
    caution(
        ['insulins', 'sulfonylurea'],
        ['quinolone', 'clarithromycin', 'fluconazole', 'miconazole', 'sulfamethoxazole', 'fibrate'],
        'Blood sugar can fall too low. Test it more often, and carry something sweet.',
    ),
    caution(
        ['insulins'],
        ['nicotine', 'varenicline'],
        'Stopping smoking can lower your need for insulin. Test your blood sugar more often.',
    ),
    caution(
        ['diabetes-medicine'],
        ['corticosteroid', 'decongestant'],
        'Steroids and decongestants raise blood sugar. If you have diabetes, test it more often.',
    ),
    caution(
        ['metformin'],
        ['ranolazine'],
        'The level of metformin rises, so the prescriber may limit it.',
    ),
    expected(
        ['diabetes-medicine'],
        ['antihypertensive', 'aspirin', 'levothyroxine'],
        'Blood sugar can shift a little. If you have diabetes, test it more often after a change.',
    ),
];
