export { HomeRedirect as default } from 'src/components/navigation/HomeRedirect';
