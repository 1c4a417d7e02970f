export { ReadingScreen as default } from 'src/components/measurements/ReadingScreen';
