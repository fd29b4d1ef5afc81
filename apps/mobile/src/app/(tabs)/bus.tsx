export { BusScreen as default } from '../../features/bus/bus-screen';
