export { MedicineScreen as default } from 'src/components/medicines/MedicineScreen';
