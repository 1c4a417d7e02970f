export { MonitorScreen as default } from 'src/components/training/MonitorScreen';
