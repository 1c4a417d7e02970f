export { FolderScreen as default } from 'src/components/folder/FolderScreen';
