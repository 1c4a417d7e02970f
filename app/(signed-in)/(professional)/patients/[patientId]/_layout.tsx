export { PatientPages as default } from 'src/components/navigation/PatientPages';
