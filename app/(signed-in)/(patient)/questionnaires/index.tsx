export { QuestionnairesScreen as default } from 'src/components/questionnaires/QuestionnairesScreen';
