export { SummaryScreen as default } from 'src/components/training/SummaryScreen';
