export { SummaryRangeScreen as default } from 'src/components/folder/SummaryRangeScreen';
