export { CompletedAssignmentsScreen as default } from '../features/assignments/completed-assignments-screen';
