export { MedicineCardScreen as default } from 'src/components/medicine-card/MedicineCardScreen';
