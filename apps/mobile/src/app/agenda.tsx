export { AgendaScreen as default } from '../features/timetable/agenda/agenda-screen';
