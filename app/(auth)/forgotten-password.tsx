export { ForgottenPasswordScreen as default } from 'src/components/auth/ForgottenPasswordScreen';
