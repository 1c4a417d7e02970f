export { ProgressScreen as default } from 'src/components/training/ProgressScreen';
