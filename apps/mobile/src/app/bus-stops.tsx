export { StopPickerScreen as default } from '../features/bus/stop-picker-screen';
