export { HomeStopPickerScreen as default } from '../features/bus/stop-picker-screen';
