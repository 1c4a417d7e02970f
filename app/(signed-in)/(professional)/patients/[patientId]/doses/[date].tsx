export { DoseScreen as default } from 'src/components/agenda/DoseScreen';
