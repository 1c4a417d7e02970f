export { RegisterScreen as default } from 'src/components/auth/RegisterScreen';
