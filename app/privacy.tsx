export { StoredDataScreen as default } from 'src/components/account/StoredDataScreen';
