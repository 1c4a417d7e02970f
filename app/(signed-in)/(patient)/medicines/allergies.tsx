export { AllergiesScreen as default } from 'src/components/allergies/AllergiesScreen';
