export { PatientsScreen as default } from 'src/components/patients/PatientsScreen';
