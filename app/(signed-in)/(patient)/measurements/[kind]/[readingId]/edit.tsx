export { CorrectReadingScreen as default } from 'src/components/measurements/CorrectReadingScreen';
