// The Android implementations. Metro reads os-services.ios.ts for iOS, so neither bundle holds the
// other system's interface libraries.
export { AndroidDateTimePicker as DateTimePicker } from './src/platform/date-time-picker/phone-android-picker';
export { createAndroidWidget as createWidget } from './src/platform/widget/phone-android-widget';
