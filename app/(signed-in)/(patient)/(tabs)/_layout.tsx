export { MainTabs as default } from 'src/components/navigation/MainTabs';
