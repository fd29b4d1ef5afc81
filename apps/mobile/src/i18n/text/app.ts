import { defineText } from '../define-text';

export const appText = defineText({ en: {}, ja: {} });
