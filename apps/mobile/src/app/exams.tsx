export { ExamsScreen as default } from '../features/exams/exams-screen';
