export { TaskScreen as default } from 'src/components/agenda/TaskScreen';
