export { UnwellScreen as default } from 'src/components/training/UnwellScreen';
