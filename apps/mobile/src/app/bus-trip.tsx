export { TripScreen as default } from '../features/bus/trip-screen';
