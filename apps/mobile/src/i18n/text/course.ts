import { defineText } from '../define-text';

export const courseText = defineText({ en: {}, ja: {} });
