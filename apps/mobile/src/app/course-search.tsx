export { CourseSearchScreen as default } from '../features/catalog/search/course-search-screen';
