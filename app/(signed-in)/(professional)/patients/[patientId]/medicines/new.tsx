export { AddMedicineScreen as default } from 'src/components/medicines/AddMedicineScreen';
