export { HealthScreen as default } from 'src/components/measurements/HealthScreen';
