export { EditMedicineScreen as default } from 'src/components/medicines/EditMedicineScreen';
