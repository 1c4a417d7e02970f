export { NotFoundScreen as default } from 'src/components/ui/NotFoundScreen';
