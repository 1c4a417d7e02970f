export { FolderReadsScreen as default } from 'src/components/folder-reads/FolderReadsScreen';
