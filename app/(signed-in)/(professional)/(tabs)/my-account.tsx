export { AccountTab as default } from 'src/components/account/AccountScreen';
