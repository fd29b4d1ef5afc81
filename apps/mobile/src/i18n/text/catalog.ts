import { defineText } from '../define-text';

export const catalogText = defineText({ en: {}, ja: {} });
