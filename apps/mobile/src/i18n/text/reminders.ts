import { defineText } from '../define-text';

export const remindersText = defineText({ en: {}, ja: {} });
