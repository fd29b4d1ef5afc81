// The British locale has the 24-hour clock that the rest of the app uses.
export const PICKER_LOCALES = { ja: 'ja-JP', en: 'en-GB' };
