import { defineText } from '../define-text';

export const busText = defineText({ en: {}, ja: {} });
