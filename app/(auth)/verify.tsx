export { VerifyScreen as default } from 'src/components/auth/VerifyScreen';
