export { SummaryScreen as default } from 'src/components/folder/SummaryScreen';
