export { AgendaScreen as default } from 'src/components/agenda/AgendaScreen';
