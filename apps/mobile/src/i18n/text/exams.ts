import { defineText } from '../define-text';

export const examsText = defineText({ en: {}, ja: {} });
