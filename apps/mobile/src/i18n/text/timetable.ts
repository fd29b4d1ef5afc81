import { defineText } from '../define-text';

export const timetableText = defineText({ en: {}, ja: {} });
