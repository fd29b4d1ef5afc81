export { ImportCoursesScreen as default } from '../features/catalog/import-courses/import-courses-screen';
