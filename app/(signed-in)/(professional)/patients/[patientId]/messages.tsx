export { PatientThreadScreen as default } from 'src/components/messages/PatientThreadScreen';
