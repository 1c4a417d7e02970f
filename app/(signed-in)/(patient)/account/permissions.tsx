export { PermissionsScreen as default } from 'src/components/account/PermissionsScreen';
