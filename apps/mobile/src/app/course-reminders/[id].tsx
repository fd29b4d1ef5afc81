export { CourseRemindersScreen as default } from '../../features/course/reminders/course-reminders-screen';
