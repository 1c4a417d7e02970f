export { ChooseKindScreen as default } from 'src/components/measurements/ChooseKindScreen';
