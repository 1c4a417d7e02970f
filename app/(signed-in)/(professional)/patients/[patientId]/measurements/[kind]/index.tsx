export { TrendScreen as default } from 'src/components/measurements/TrendScreen';
