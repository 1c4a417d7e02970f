export { SignedOutOnly as default } from 'src/components/navigation/SignedOutOnly';
