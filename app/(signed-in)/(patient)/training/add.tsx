export { AddSessionScreen as default } from 'src/components/training/AddSessionScreen';
