export { SessionSummaryScreen as default } from 'src/components/training/SessionSummaryScreen';
