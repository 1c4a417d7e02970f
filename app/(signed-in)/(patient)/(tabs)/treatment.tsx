export { TreatmentScreen as default } from 'src/components/medicines/TreatmentScreen';
