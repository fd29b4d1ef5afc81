import { defineText } from '../define-text';

export const lmsText = defineText({ en: {}, ja: {} });
