export { NewReadingScreen as default } from 'src/components/measurements/NewReadingScreen';
