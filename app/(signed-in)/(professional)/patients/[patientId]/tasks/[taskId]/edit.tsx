export { TaskEditorScreen as default } from 'src/components/agenda/TaskEditorScreen';
