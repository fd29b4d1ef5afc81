export { IosDateTimePicker as DateTimePicker } from './src/platform/date-time-picker/phone-ios-picker';
export { createIosWidget as createWidget } from './src/platform/widget/phone-ios-widget';
