import account from './en/account.json';
import agenda from './en/agenda.json';
import alerts from './en/alerts.json';
import allergies from './en/allergies.json';
import auth from './en/auth.json';
import careLinks from './en/care-links.json';
import common from './en/common.json';
import folder from './en/folder.json';
import help from './en/help.json';
import labels from './en/labels.json';
import measurements from './en/measurements.json';
import medicineCard from './en/medicine-card.json';
import medicineImport from './en/medicine-import.json';
import medicineReview from './en/medicine-review.json';
import medicines from './en/medicines.json';
import messages from './en/messages.json';
import onboarding from './en/onboarding.json';
import patients from './en/patients.json';
import pillBox from './en/pill-box.json';
import questionnaires from './en/questionnaires.json';
import reminders from './en/reminders.json';
import sync from './en/sync.json';
import training from './en/training.json';
import treatment from './en/treatment.json';

/** One namespace for each area. */
export const english = {
    account,
    agenda,
    alerts,
    allergies,
    auth,
    'care-links': careLinks,
    common,
    folder,
    help,
    labels,
    measurements,
    'medicine-card': medicineCard,
    'medicine-import': medicineImport,
    'medicine-review': medicineReview,
    medicines,
    messages,
    onboarding,
    patients,
    'pill-box': pillBox,
    questionnaires,
    reminders,
    sync,
    training,
    treatment,
} as const;
