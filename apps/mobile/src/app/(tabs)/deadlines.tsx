export { DeadlinesScreen as default } from '../../features/assignments/deadlines-screen';
