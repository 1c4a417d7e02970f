export { PillBoxScreen as default } from 'src/components/pill-box/PillBoxScreen';
