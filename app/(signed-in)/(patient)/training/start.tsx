export { TrainingScreen as default } from 'src/components/training/TrainingScreen';
