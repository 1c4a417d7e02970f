export { AddSeveralScreen as default } from 'src/components/medicine-import/AddSeveralScreen';
