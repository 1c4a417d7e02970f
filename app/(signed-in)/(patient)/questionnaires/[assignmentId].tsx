export { AssignmentScreen as default } from 'src/components/questionnaires/AssignmentScreen';
