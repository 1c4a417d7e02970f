export { RestScreen as default } from 'src/components/training/RestScreen';
