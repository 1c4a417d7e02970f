export { OverviewScreen as default } from 'src/components/patients/OverviewScreen';
