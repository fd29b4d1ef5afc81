export { LmsLinkScreen as default } from '../features/lms/lms-link-screen';
