import { avoid, caution, expected, type Rule } from './rule';

/** Those that can take blood sugar too low by themselves. */
const LOWER_SUGAR = ['insulins', 'sulfonylurea', 'glinide'];

const SUGAR_FALLS =
    'Together they make low blood sugar more likely. Test more often after any change, and around exercise.';

export const bloodSugarRules: Rule[] = [
    avoid(
        ['sulfonylurea'],
        ['sulfonylurea', 'miconazole'],
        'Blood sugar can fall dangerously low, and stay low for hours.',
    ),
    avoid(
        ['repaglinide'],
        ['clopidogrel', 'gemfibrozil'],
        'Repaglinide builds up several times over, and blood sugar can fall dangerously low.',
    ),
    caution(
        ['insulins'],
        ['insulins'],
        'A long-acting and a mealtime insulin are often paired, but two of one kind are not. Check the pen each time, since a mix-up can drop your sugar too low.',
    ),
    caution(
        LOWER_SUGAR,
        ['sulfonylurea', 'sglt2-inhibitor', 'glp1-agonist', 'gliptin', 'ginseng'],
        SUGAR_FALLS,
    ),
    caution(
        LOWER_SUGAR,
        ['beta-blocker'],
        'A beta-blocker can hide the shaking and racing pulse that warn of low blood sugar. Sweating still shows.',
    ),
    caution(
        LOWER_SUGAR,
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
    expected(LOWER_SUGAR, ['diabetes-medicine'], SUGAR_FALLS),
    expected(
        ['diabetes-medicine'],
        ['antihypertensive', 'aspirin', 'levothyroxine'],
        'Blood sugar can shift a little. If you have diabetes, test it more often after a change.',
    ),
];
