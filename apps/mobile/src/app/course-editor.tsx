export { CourseEditorScreen as default } from '../features/course/editor/course-editor-screen';
